import { documentIn, type Screens, type Stage } from '../screen';

const partlyRepaid = documentIn('all', 'Canton Fair stand');

const pressing =
  (...keys: string[]) =>
  async ({ press, t }: Stage) => {
    for (const key of keys) await press(t(key));
  };

export const cashier: Screens = {
  cashier: { as: 'cashier', path: '/cashier' },
  'cashier-selected': { as: 'cashier', path: '/cashier', prepare: pressing('cashier.selectAll') },
  'cashier-bank-file': { as: 'cashier', path: '/cashier', prepare: pressing('cashier.selectAll', 'payRuns.bankFile') },
  'cashier-run': {
    as: 'cashier',
    path: async (person) => `/pay-runs/${(await person.listPayRuns()).items[0]?.id}`,
  },
  'cashier-offset': {
    as: 'cashier',
    path: documentIn('to_pay', 'Beilun crane check'),
    prepare: pressing('documents.actions.pay.label'),
  },
  'cashier-advances': { as: 'cashier', path: '/cashier?tab=advances' },
  'cashier-advances-by-age': { as: 'accountant', path: '/cashier?tab=advances&by=age' },
  'cashier-vendors': { as: 'cashier', path: '/cashier?tab=vendors' },
  'cashier-vendor-new': { as: 'cashier', path: '/cashier?tab=vendors', prepare: pressing('vendors.record') },
  'cashier-vendor': {
    as: 'cashier',
    path: async (person) => `/direct-payments/${(await person.listDirectPayments()).items[0]?.id}`,
  },
  'cashier-history': { as: 'cashier', path: '/cashier/history' },
  'cashier-accounts': { as: 'cashier', path: '/cashier/accounts', prepare: ({ press }) => press('Bank of China') },
  'advance-new': { as: 'employee', path: '/advances/new' },
  'advance-edit': { as: 'installer', path: documentIn('drafts', '苏州驻场两周', '/advances') },
  'advance-to-approve': { as: 'leader', path: documentIn('inbox', 'Test lab deposit') },
  'advance-statement': { as: 'cashier', path: partlyRepaid },
  'advance-repayment': { as: 'cashier', path: partlyRepaid, prepare: pressing('documents.actions.repay.label') },
  'advance-on-home': { as: 'exporter', path: '/' },
  'advance-offset': {
    as: 'employee',
    path: documentIn('drafts', 'Hangzhou calibration', '/claims'),
    prepare: pressing('advances.offsets.change'),
  },
  'advance-import': { as: 'accountant', path: '/cashier/import' },
  'claim-bounced': { as: 'colleague', path: documentIn('mine', 'Sensor samples') },
};
