import type { Chart, Subject } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { Badge, type PickerOption } from '@/components/ui';
import { labelOf, pathOf } from './subject-tree';

/** What posts to a subject: the type that holds it, or its control role. */
export function SubjectUse({ chart, subject: { id, control } }: { chart: Chart; subject: Subject }) {
  const { t } = useTranslation();
  const holder = chart.holderOf(id);
  if (control) return <Badge icon="landmark" label={t('chart.control.badge')} />;
  if (chart.paidFrom.includes(id)) return <Badge icon="landmark" label={t('chart.subject.bankAccount')} />;
  if (!holder) return null;
  const { name, icon, colour, archived } = holder;
  return (
    <Badge
      icon={icon}
      tone={archived ? 'muted' : colour}
      label={archived ? t('chart.archivedName', { name }) : name}
      numberOfLines={1}
      className="max-w-32"
    />
  );
}

export const optionOf = (chart: Chart, subject: Subject): PickerOption => ({
  value: subject.id,
  label: labelOf(subject),
  subtitle: pathOf(chart, subject),
  keywords: chart.holderOf(subject.id)?.name,
  badge: <SubjectUse chart={chart} subject={subject} />,
});
