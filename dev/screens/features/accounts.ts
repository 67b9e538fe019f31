import type { Screens } from '../screen';

export const accounts: Screens = {
  'sign-in': { path: '/sign-in' },
  'sign-up': { path: '/sign-up' },
  companies: { as: 'employee', path: '/companies' },
  'company-create': {
    as: 'employee',
    path: '/companies',
    prepare: ({ press, t }) => press(t('companies.create.title')),
  },
  'company-join': { as: 'employee', path: '/companies', prepare: ({ press, t }) => press(t('companies.join.title')) },
  'company-account': { as: 'employee', path: '/account' },
  profile: { as: 'employee', path: '/profile' },
  'not-found': { as: 'employee', path: '/nowhere' },
};
