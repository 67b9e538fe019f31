import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useTimeZoneOptions } from '@/features/companies/time-zones';
import { useFormat } from '@/lib/format';
import { useRoute } from '@/lib/query';
import { useCompany } from '@/lib/session';
import { useRefreshOnReturn } from '@/lib/use-refresh-on-return';

type Counted =
  | 'members'
  | 'invitations'
  | 'departments'
  | 'projects'
  | 'budgets'
  | 'types'
  | 'subjects'
  | 'limitedTypes'
  | 'grades'
  | 'claimSteps'
  | 'standIns'
  | 'payingAccounts'
  | 'sheetFares'
  | 'deals';

/** How each setting stands now, by its address. An entry with no state here shows its hint. */
export function useStates(): Record<string, string> {
  const { t } = useTranslation();
  const format = useFormat();
  const company = useCompany();
  const [zone] = useTimeZoneOptions(company.timeZone);
  const overview = useRoute('getOverview', {}, { staleTime: 0 }).data;
  const failedDeliveries = useRoute(
    'listFailedDeliveries',
    { query: { limit: 1 } },
    { enabled: company.roles.includes('admin'), staleTime: 0 },
  ).data;
  useRefreshOnReturn('getOverview');
  useRefreshOnReturn('listFailedDeliveries');
  if (!overview) return {};

  const { policyVersion: version, latestRateDate, closedThrough, outstanding, crm } = overview;
  const noneYet = t('settings.states.noneYet');
  const mailState = t(overview.server.sendsMail ? 'settings.states.mail' : 'settings.states.noMail');
  const counts = (...names: Counted[]) =>
    compact(names.map((name) => overview[name] && t(`settings.states.${name}`, { count: overview[name] }))).join(' · ');

  return {
    '/settings/members': counts('members'),
    '/settings/invite': counts('invitations'),
    '/settings/departments': counts('departments'),
    '/settings/projects': counts('projects') || noneYet,
    '/settings/chart': counts('types', 'subjects'),
    '/settings/standards': counts('limitedTypes', 'grades') || t('settings.states.noLimits'),
    '/settings/budgets': counts('budgets') || noneYet,
    '/settings/policy': version ? t('settings.states.policy', { version }) : t('settings.states.noPolicy'),
    '/settings/fares': counts('sheetFares') || t('settings.states.noFareSheet'),
    '/settings/flows': counts('claimSteps') || t('settings.states.flexible'),
    '/stand-ins': counts('standIns') || t('settings.states.nobodyAway'),
    '/settings/filing': t(company.delegatesOnly ? 'settings.states.delegatesOnly' : 'settings.states.anyoneFiles'),
    '/settings/rates': latestRateDate
      ? t('settings.states.rates', { date: format.shortDate(latestRateDate) })
      : noneYet,
    '/cashier/accounts': counts('payingAccounts') || noneYet,
    '/settings/invoices': company.legalName || company.taxId || t('settings.states.notFilledIn'),
    '/cashier?tab=advances': t('settings.states.outstanding', { amount: format.money(outstanding) }),
    '/journal': closedThrough
      ? t('settings.states.closed', { date: format.shortDate(closedThrough) })
      : t('settings.states.notClosed'),
    '/settings/company': `${company.homeCurrency} · ${zone?.label}`,
    '/settings/crm': crm
      ? t(crm.failed ? 'settings.states.crmFailed' : 'settings.states.crm', { name: t(`crm.kinds.${crm.kind}.name`) })
      : counts('deals') || t('settings.states.noCrm'),
    '/settings/deliveries': failedDeliveries?.items.length ? t('settings.states.deliveryFailed') : mailState,
  };
}
