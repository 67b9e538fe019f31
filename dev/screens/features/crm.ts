import type { Screens } from '../screen';

const path = '/settings/crm';
const sales = 'report=sales&period=all';

export const crm: Screens = {
  crm: { as: 'admin', path },
  'crm-connect': { as: 'admin', path, prepare: ({ press, t }) => press(t('crm.link.title')) },
  'crm-import': { as: 'admin', path: '/settings/import-deals' },
  'crm-owners': { as: 'admin', path: '/settings/crm-matching' },
  'crm-accounts': { as: 'admin', path: '/settings/crm-matching?tab=accounts' },
  'crm-report': { as: 'accountant', path: `/reports?${sales}&by=customer` },
  'crm-report-table': { as: 'accountant', path: `/reports?${sales}&view=table` },
  'crm-report-own': { as: 'salesperson', path: `/reports?${sales}&by=project` },
  'crm-deals': { as: 'accountant', path: `/reports/lines?${sales}` },
};
