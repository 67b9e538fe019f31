import { extrasOf, fields } from '@defray/core';
import { xor } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, CheckboxRow, Chip, DateField, Panel, RadioRow, SectionHeader, Sheet } from '@/components/ui';
import { COMPARISONS, PERIOD_NAMES } from './periods';
import { BUDGET_PERIODS, type ReportView } from './use-report-view';

type ChoiceSheetProps = { view: ReportView; open: boolean; onClose: () => void };

/** Each choice acts at once, so the one button only closes it. */
function ChoiceSheet(
  props: Omit<ChoiceSheetProps, 'view'> & { title: string; subtitle?: string; children: ReactNode },
) {
  const { t } = useTranslation();
  return <Sheet {...props} footer={<Button label={t('common.done')} onPress={props.onClose} className="flex-1" />} />;
}

export function PeriodSheet({ view, ...frame }: ChoiceSheetProps) {
  const { t } = useTranslation();
  const { chosen, choose, period, kind, today } = view;

  function choosePeriod(name: typeof chosen.period) {
    if (name === 'custom') return choose({ period: name, from: today, to: today, ...period.current });
    // Only a department's budget has a year.
    choose({ period: name, from: undefined, to: undefined, ...(view.isBudgets && { by: 'department' }) });
    frame.onClose();
  }

  return (
    <ChoiceSheet {...frame} title={t('reports.period')}>
      <View className="flex-row flex-wrap gap-x-1.5">
        {(view.isBudgets ? BUDGET_PERIODS : PERIOD_NAMES).map((name) => (
          <Chip
            key={name}
            label={t(`reports.periods.${name}`)}
            selected={name === chosen.period}
            onPress={() => choosePeriod(name)}
          />
        ))}
      </View>
      {chosen.period === 'custom' && (
        <View className="flex-row flex-wrap gap-3">
          <DayField view={view} end="from" />
          <DayField view={view} end="to" />
        </View>
      )}
      {!kind.against && period.current && (
        <>
          <SectionHeader title={t('reports.compare.title')} />
          <Panel>
            {COMPARISONS.map((compare) => (
              <RadioRow
                key={compare}
                title={t(`reports.compare.${compare}`)}
                checked={compare === chosen.compare}
                onChange={() => choose({ compare })}
              />
            ))}
          </Panel>
        </>
      )}
    </ChoiceSheet>
  );
}

/** A browser reports a date on each key while its year is being typed. Only a usable one reaches the address. */
function DayField({ view, end }: { view: ReportView; end: 'from' | 'to' }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(view.chosen[end] ?? view.today);

  function change(date: string) {
    setTyped(date);
    if (fields.calendarDate.safeParse(date).success) view.choose({ [end]: date });
  }
  return <DateField label={t(`reports.${end}`)} value={typed} onChange={change} className="min-w-36 flex-1" />;
}

export function BasisSheet({ view: { query, kind, choose }, ...frame }: ChoiceSheetProps) {
  const { t } = useTranslation();
  const counted = extrasOf(query);
  return (
    <ChoiceSheet {...frame} title={t('reports.basis.title')} subtitle={t('reports.basis.hint')}>
      <SectionHeader title={t('reports.basis.also')} />
      <Panel>
        {kind.extras?.map((extra) => (
          <CheckboxRow
            key={extra}
            title={t(`reports.basis.${extra}`)}
            checked={counted.includes(extra)}
            onChange={() => choose({ include: xor(counted, [extra]).join() })}
          />
        ))}
      </Panel>
      <SectionHeader title={t('reports.basis.date')} />
      <Panel>
        {(['payment', 'expense'] as const).map((basis) => (
          <RadioRow
            key={basis}
            title={t(`reports.basis.${basis}`)}
            checked={basis === query.basis}
            onChange={() => choose({ basis })}
          />
        ))}
      </Panel>
    </ChoiceSheet>
  );
}
