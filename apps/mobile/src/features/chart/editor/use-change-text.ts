import type { Chart, PairChange } from '@defray/core';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useDirectory } from '@/features/members/use-directory';
import { useFormat } from '@/lib/format';
import { useAll } from '@/lib/query';
import { labelOf } from '../subject-tree';
import { ruleOf } from './proof-field';

type Settings = Required<Omit<PairChange['after'], 'id' | 'order' | 'archived'>>;
type Wording = { [Name in keyof Settings]: (value: Settings[Name]) => string | null };

/** A change to a type or to its subject, as one "Setting: before → after" for each thing changed. */
export function useChangeText(chart: Chart) {
  const { t } = useTranslation();
  const format = useFormat();
  const { departmentsById, nameOf } = useDirectory();
  const grades = useAll('listGrades').data;
  const money = (amount: string | null) => amount && format.shortMoney(amount);
  const yesNo = (value: boolean) => t(value ? 'chart.history.yes' : 'chart.history.no');
  const subject = (id: string | null) => labelOf(chart.subjects.get(id ?? ''));
  const proof = (threshold: string | null) =>
    ruleOf(threshold) === 'above'
      ? t('chart.history.requiredAbove', { amount: money(threshold) })
      : t(`chart.proof.${ruleOf(threshold)}`);
  const limitsOf = (holderName: (id: string) => string | undefined) => (limits: Settings['gradeLimits']) =>
    format.list(
      Object.entries(limits).flatMap(([id, { perItemLimit: item, perDayLimit: day }]) =>
        compact([
          item && t('chart.terms.item', { limit: money(item) }),
          day && t('chart.terms.day', { limit: money(day) }),
        ]).map((limit) => compact([holderName(id), limit]).join(' ')),
      ),
    );

  const wording: Wording = {
    name: String,
    code: String,
    subjectId: subject,
    parentId: subject,
    control: (control) => control && t(`chart.control.names.${control}`),
    exportUnderParent: yesNo,
    icon: (icon) => t(`chart.icons.${icon}`),
    colour: (colour) => t(`chart.colours.${colour}`),
    hint: String,
    entry: (entry) => t(`chart.entries.${entry}`),
    unitRate: (rate) => rate && format.symbol() + rate,
    unit: String,
    perItemLimit: money,
    perDayLimit: money,
    gradeLimits: limitsOf((id) => grades?.find((grade) => grade.id === id)?.name),
    personLimits: limitsOf(nameOf),
    receiptAbove: proof,
    invoiceNoAbove: proof,
    departmentIds: (ids) =>
      format.list(compact(ids.map((id) => departmentsById.get(id)?.name))) || t('chart.editor.everyone'),
    taxDeductible: yesNo,
    customFields: (fields) =>
      format.list(
        fields.map(({ label, kind, choices, required }) => {
          const traits = [
            choices.join(' / ') || t(`chart.fields.kinds.${kind}`),
            required && t('chart.fields.required'),
          ];
          return `${label} (${format.list(compact(traits))})`;
        }),
      ),
  };

  function valueText<Name extends keyof Settings>(name: Name, value: Settings[Name] | undefined) {
    return (value !== undefined && wording[name](value)) || t('common.none');
  }

  return ({ about, created, before, after }: PairChange): string[] => {
    if (created) return [t(`chart.history.created.${about}`, { name: after.name, code: after.code })];
    const changed = (Object.keys(wording) as (keyof Settings)[]).filter((name) => name in after);
    return compact([
      after.archived !== undefined && t(`chart.history.${after.archived ? 'archived' : 'restored'}.${about}`),
      ...changed.map((name) =>
        t('chart.history.change', {
          setting: t(`chart.settings.${about === 'subject' && name === 'name' ? 'subjectName' : name}`),
          before: valueText(name, before[name]),
          after: valueText(name, after[name]),
        }),
      ),
    ]);
  };
}
