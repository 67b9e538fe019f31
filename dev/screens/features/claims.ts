import { documentIn, type Screens } from '../screen';

const toApprove = documentIn('inbox', 'Shenzhen Metro installation');

export const claims: Screens = {
  home: { as: 'employee', path: '/' },
  'home-leader': { as: 'leader', path: '/' },
  'home-accountant': { as: 'accountant', path: '/' },
  'home-admin': { as: 'admin', path: '/' },
  'home-cashier': { as: 'cashier', path: '/' },
  notifications: { as: 'leader', path: '/notifications' },
  'expense-new': { as: 'employee', path: '/expenses/new' },
  'expense-foreign': {
    as: 'employee',
    path: async (person) =>
      `/expenses/${(await person.listLines()).items.find(({ currency }) => currency === 'USD')?.id}`,
  },
  'claim-new': { as: 'leader', path: '/claims/new' },
  'claim-edit': { as: 'employee', path: documentIn('drafts', 'Hangzhou calibration', '/claims') },
  documents: { as: 'employee', path: '/documents' },
  'claim-rejected': { as: 'employee', path: documentIn('mine', 'Team dinner') },
  'claim-paid': { as: 'employee', path: documentIn('mine', 'Wuhan site survey') },
  inbox: { as: 'leader', path: '/inbox' },
  'claim-to-approve': { as: 'leader', path: toApprove },
  'claim-expense': { as: 'leader', path: toApprove, prepare: ({ press }) => press('Futian Garden Hotel') },
  'claim-reject': {
    as: 'leader',
    path: toApprove,
    prepare: ({ press, t }) => press(t('documents.actions.reject.label')),
  },
  'claim-pay': {
    as: 'cashier',
    path: documentIn('to_pay', 'Beijing standards meeting'),
    prepare: ({ press, t }) => press(t('documents.actions.pay.label')),
  },
};
