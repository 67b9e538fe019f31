import type { Screens } from '../screen';

const as = 'accountant';
const path = '/reports?period=lastQuarter';

export const reports: Screens = {
  reports: { as, path },
  'reports-departments': { as, path: `${path}&by=department` },
  'reports-table': { as, path: `${path}&by=person&view=table` },
  'reports-period': {
    as,
    path: '/reports?period=all',
    prepare: async ({ press, t }) => {
      await press(t('reports.periods.all'));
      await press(t('reports.periods.custom'));
    },
  },
  'reports-basis': { as, path, prepare: ({ press, t }) => press(t('reports.basis.chip')) },
  'reports-export': { as, path, prepare: ({ press, t }) => press(t('reports.export.title')) },
  'reports-lines': { as, path: '/reports/lines?period=all&include=vendor' },
  'reports-budgets': { as, path: '/reports?report=budgets' },
  'reports-budget-table': { as, path: '/reports?report=budgets&by=project&view=table' },
  'reports-vendors': { as: 'cashier', path: '/reports?report=vendors&period=all' },
  'reports-trips': { as, path: '/reports?report=trips&period=all' },
  'reports-fares': { as, path: '/reports/lines?report=fares&period=all' },
  'reports-over-standard': { as: 'leader', path: '/reports?report=over_standard&period=all&include=approved,pending' },
  'reports-empty': { as: 'cashier', path },
};
