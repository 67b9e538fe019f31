import { documentIn, type Screens } from '../screen';

export const filingForOthers: Screens = {
  'home-assistant': { as: 'assistant', path: '/' },
  'filed-for-others': { as: 'assistant', path: '/documents?box=filed_for_others' },
  'claim-to-confirm': { as: 'employee', path: documentIn('inbox', 'Tianjin hotel') },
  'claim-people': { as: 'assistant', path: documentIn('drafts', 'Xiamen tender support', '/claims') },
  'claim-four-people': { as: 'cashier', path: documentIn('to_pay', 'Qingdao customer training') },
  'bank-accounts': { as: 'employee', path: '/profile/accounts' },
  'bank-account-new': {
    as: 'employee',
    path: '/profile/accounts',
    prepare: ({ press, t }) => press(t('bankAccounts.add')),
  },
  delegations: { as: 'assistant', path: '/profile/delegations' },
  'settings-filing': { as: 'admin', path: '/settings/filing' },
};
