import type { AuditEntry, FarePolicy, FlowStep, Role } from '@defray/core';
import { compact } from 'es-toolkit';
import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';
import { labelOf } from '@/features/chart/subject-tree';
import { useTimeZoneOptions } from '@/features/companies/time-zones';
import { useStepText } from '@/features/flows/flow-steps';
import { useDirectory } from '@/features/members/use-directory';
import { useRoleNames } from '@/features/members/use-role-names';
import { useFareTerms } from '@/features/places/use-fare-terms';
import { rateText } from '@/features/rates/rate-text';
import { useFormat } from '@/lib/format';
import { useAll } from '@/lib/query';

/** A setting's label, and how its value reads. A field that has no row here is never shown. */
type Wording = Record<string, [label: ParseKeys, word: (value: never) => string | undefined]>;

/** One "Setting: before → after" for each thing that an entry changed, or "Setting: value" for what it created. */
export function useSettingChanges() {
  const { t } = useTranslation();
  const format = useFormat();
  const roleNames = useRoleNames();
  const stepText = useStepText();
  const zones = useTimeZoneOptions();
  const { cabinName } = useFareTerms();
  const { nameOf, departmentsById } = useDirectory();
  const grades = useAll('listGrades').data;
  const subjects = useAll('listSubjects').data;
  const department = (id: string) => departmentsById.get(id)?.name;
  const onOff = (isOn: boolean) => t(isOn ? 'audit.on' : 'audit.off');
  const step = (one: FlowStep) => compact([stepText.title(one), one.above && `(${stepText.threshold(one)})`]).join(' ');

  // For a record that is added or removed, the sentence says these.
  const naming: Wording = {
    userId: ['audit.fields.dealOwner', nameOf],
    name: ['audit.fields.name', String],
    bank: ['audit.fields.bank', String],
    last4: ['audit.fields.number', (digits: string) => `···· ${digits}`],
  };
  const settings: Wording = {
    roles: ['members.rolesTitle', (roles: Role[]) => format.list(roleNames(roles))],
    departmentId: ['members.department', department],
    leaderUserId: ['members.leader', nameOf],
    gradeId: ['members.grade', (id: string) => grades?.find((grade) => grade.id === id)?.name ?? t('audit.gone')],
    memberIds: ['members.title', (ids: string[]) => format.list(ids.map(nameOf))],
    parentId: ['audit.fields.parent', department],
    headUserId: ['audit.fields.head', nameOf],
    budgetAnnual: ['audit.fields.budgetAnnual', format.shortMoney],
    budget: ['audit.fields.budget', format.shortMoney],
    crmAccountId: ['audit.fields.crmAccount', () => t('audit.linked')],
    holder: ['audit.fields.holder', String],
    bic: ['audit.fields.bic', String],
    subjectId: ['audit.fields.subject', (id: string) => labelOf(subjects?.find((subject) => subject.id === id))],
    mode: ['flows.mode', (mode: 'fixed' | 'flexible') => t(`flows.${mode}.label`)],
    steps: ['audit.fields.steps', (steps: FlowStep[]) => steps.map(step).join(' › ')],
    startsOn: ['audit.fields.from', format.shortDate],
    endsOn: ['audit.fields.until', format.shortDate],
    rate: ['audit.fields.rate', rateText],
    rates: ['audit.fields.rates', String],
    fares: ['audit.fields.fares', String],
    cabin: ['fareSources.policy.cabin', (cabin: FarePolicy['cabin']) => cabinName(cabin)],
    marginPercent: ['fareSources.policy.margin', (percent: number) => `${percent}%`],
    enabled: ['fareSources.check.on', onOff],
    kind: ['crm.title', (kind: 'espocrm' | 'feed') => t(`crm.kinds.${kind}.name`)],
    everyHours: ['audit.fields.every', (count: number) => t('format.hours', { count })],
    written: ['audit.fields.deals', String],
    summary: ['audit.fields.summary', String],
    homeCurrency: ['companies.currency', String],
    timeZone: ['companies.timeZone', (zone: string) => zones.find(({ value }) => value === zone)?.label ?? zone],
    legalName: ['reading.details.legalName', String],
    taxId: ['reading.details.taxId', String],
    delegatesOnly: ['delegations.filing.delegatesOnly', onOff],
    confirmChargeTo: ['delegations.filing.confirmChargeTo', onOff],
    cardAmounts: ['rates.card.allow', onOff],
    closedThrough: ['audit.fields.closedThrough', format.shortDate],
  };

  return ({ type, before, after }: AuditEntry): string[] =>
    Object.entries(type === 'changed' ? { ...naming, ...settings } : settings).flatMap(([field, [label, word]]) => {
      const [was, is] = [before[field], after[field]].map((value) => (value == null ? '' : word(value as never)));
      const setting = t(label);
      if (type !== 'changed') return was || is ? t('audit.value', { setting, value: is || was }) : [];
      const none = t('common.none');
      const form = field === 'steps' || field === 'memberIds' ? 'audit.listChange' : 'chart.history.change';
      return field in after ? t(form, { setting, before: was || none, after: is || none }) : [];
    });
}
