import type { ImportPreview, PreviewRow, RefusalCode, RowStatus } from '@defray/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, EmptyState, List, PickerField, Row, Text, type RowProps, type Tone } from '@/components/ui';
import { useErrorText } from '@/lib/api';
import type { Choices } from './use-import';

const TONES: Record<RowStatus, Tone> = {
  error: 'danger',
  conflict: 'danger',
  new: 'accent',
  changed: 'info',
  removed: 'warning',
  skipped: 'muted',
  unchanged: 'muted',
};

type PlannedRowProps = Pick<RowProps, 'position'> & Pick<ImportPreview, 'columns'> & { planned: PreviewRow };

function PlannedRow({
  planned: { row, status, label, detail, changes, problems },
  columns,
  position,
}: PlannedRowProps) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const inColumn = (key: string | undefined, text: string) => {
    const column = columns.find((candidate) => candidate.key === key)?.label;
    return column ? t('imports.inColumn', { column, text }) : text;
  };
  const notes = [
    detail,
    ...changes.map(({ column, before, after }) =>
      inColumn(column, `${before || t('common.none')} → ${after || t('common.none')}`),
    ),
  ].filter(Boolean);
  const remarks = problems.map((problem) => inColumn(problem.field, errorText(problem)));
  const remarkTone = TONES[status] === 'danger' ? 'danger' : 'warning';

  return (
    <Row
      position={position}
      title={label}
      subtitle={[...notes, ...remarks].map((note, index) => (
        <Text key={index} variant="secondary" tone={index < notes.length ? 'muted' : remarkTone}>
          {note}
        </Text>
      ))}
      badge={row !== null && <Badge tone={TONES[status]} label={t('imports.row', { row })} />}
    />
  );
}

type PreviewRowsProps = {
  preview: ImportPreview;
  choices: Choices;
  onChoose: (choices: Choices) => void;
  notice: ReactNode;
};

export function PreviewRows({ preview: { rows, counts, columns }, choices, onChoose, notice }: PreviewRowsProps) {
  const { t } = useTranslation();
  const has = (code: RefusalCode) => rows.some(({ problems }) => problems.some((problem) => problem.code === code));
  const unlisted = Object.values(counts).reduce((sum, count) => sum + count) - rows.length;

  const question = (name: 'dateOrder' | 'decimalMark', raisedBy: RefusalCode) =>
    (choices[name] !== undefined || has(raisedBy)) && (
      <PickerField
        label={t(`imports.${name}.question`)}
        options={Object.entries(t(`imports.${name}.answers`, { returnObjects: true })).map(([value, label]) => ({
          value,
          label,
        }))}
        value={choices[name]}
        onChange={(answer) => onChoose({ [name]: answer })}
      />
    );

  return (
    <List
      items={rows}
      tabIndex={0}
      keyOf={({ status, row, label, detail }) => [status, row, label, detail].join()}
      sectionOf={({ status }) => `${t(`imports.statuses.${status}`)} ${counts[status]}`}
      renderItem={(planned, position) => <PlannedRow {...{ planned, position, columns }} />}
      empty={<EmptyState icon="file-text" title={t('imports.nothingNew')} />}
      header={
        <>
          {notice}
          {question('dateOrder', 'cell_ambiguous_date')}
          {question('decimalMark', 'cell_ambiguous_number')}
        </>
      }
      footer={unlisted > 0 && <Text variant="secondary">{t('imports.unlisted', { count: unlisted })}</Text>}
    />
  );
}
