import type { ImportPreview } from '@defray/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Panel, PickerSheet, Row } from '@/components/ui';

type Column = ImportPreview['columns'][number];
type ColumnMatchProps = { preview: ImportPreview; onMatch: (key: string, source: string) => void };

/** Which column of the file feeds each field, with a value from it to judge by. */
export function ColumnMatch({ preview: { columns, headings }, onMatch }: ColumnMatchProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState<Column>();
  const options = headings.map(({ text, sample }, position) => ({
    value: String(position),
    label: text || t('imports.unnamedColumn', { number: position + 1 }),
    subtitle: sample,
  }));

  return (
    <>
      <Panel>
        {columns.map((column) => {
          const source = column.source === null ? undefined : options[column.source];
          const absent = column.required ? <Badge tone="danger" label={t('imports.needed')} /> : t('imports.leftOut');
          return (
            <Row
              key={column.key}
              title={column.label}
              subtitle={source && [source.label, source.subtitle].filter(Boolean).join(' · ')}
              badge={source ? undefined : absent}
              chevron
              onPress={() => setOpen(column)}
            />
          );
        })}
      </Panel>
      {open && (
        <PickerSheet
          open
          onClose={() => setOpen(undefined)}
          title={open.label}
          subtitle={t('imports.whichColumn')}
          options={open.required ? options : [...options, { value: '', label: t('imports.leaveOut') }]}
          value={String(open.source ?? '')}
          onChange={(source) => onMatch(open.key, source)}
        />
      )}
    </>
  );
}
