import { CONTROLS, type Control } from '@defray/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, List, NoMatch, Note, PickerSheet, Row, toast } from '@/components/ui';
import { useChange } from '@/lib/query';
import { search } from '@/lib/search';
import { toastError } from '@/lib/toast-error';
import { labelOf, subjectsInUse } from './subject-tree';
import { optionOf } from './subject-use';
import type { ChartListProps } from './use-chart';

/** The subjects that take the other side of each voucher. */
export function ControlList({ chart, query, error, onRefresh }: ChartListProps) {
  const { t } = useTranslation();
  const update = useChange('updateSubject');
  const [open, setOpen] = useState<Control>();
  const inUse = chart ? subjectsInUse(chart) : [];
  const subjectOf = (control: Control) => inUse.find((subject) => subject.control === control);
  const nameOf = (control: Control) => t(`chart.control.names.${control}`);

  async function assign(control: Control, id: string) {
    if (id === subjectOf(control)?.id) return;
    const isSure = await confirm({
      title: t('chart.remap.question', { name: nameOf(control), subject: labelOf(chart?.subjects.get(id)) }),
      message: t('chart.control.effect', { subject: labelOf(subjectOf(control)) }),
      confirmLabel: t('chart.remap.confirm'),
    });
    if (!isSure) return;
    update.mutate(
      { params: { id }, body: { control } },
      {
        onSuccess: () => toast(t('common.saved')),
        onError: toastError,
      },
    );
  }

  return (
    <>
      <List
        {...{ error, onRefresh }}
        items={chart && search(CONTROLS, query, (control) => `${nameOf(control)} ${labelOf(subjectOf(control))}`)}
        keyOf={(control) => control}
        renderItem={(control, position) => (
          <Row
            position={position}
            title={nameOf(control)}
            subtitle={t(`chart.control.hints.${control}`)}
            value={subjectOf(control)?.code}
            badge={subjectOf(control)?.name}
            chevron
            onPress={() => setOpen(control)}
          />
        )}
        empty={<NoMatch query={query} />}
        footer={<Note>{t('chart.control.explanation')}</Note>}
      />
      {chart && open && (
        <PickerSheet
          open
          onClose={() => setOpen(undefined)}
          title={nameOf(open)}
          subtitle={t('chart.control.pickHint')}
          searchLabel={t('chart.search')}
          options={inUse
            .filter((subject) => subject.control === open || chart.isFree(subject))
            .map((subject) => optionOf(chart, subject))}
          value={subjectOf(open)?.id}
          onChange={(id) => assign(open, id)}
        />
      )}
    </>
  );
}
