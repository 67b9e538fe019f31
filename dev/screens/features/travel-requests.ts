import { documentIn, type Screens, type Stage } from '../screen';

const draft = documentIn('drafts', 'Beijing metrology forum', '/travel-requests');

async function compare({ page, press, t }: Stage) {
  await press(t('trips.chooseFlight'));
  await page.getByRole('button', { name: t('compare.filter.title') }).waitFor();
  await press('CA1501');
}

const inCompare = (key: string) => async (stage: Stage) => {
  await compare(stage);
  await stage.press(stage.t(key));
};

export const travelRequests: Screens = {
  'trip-new': { as: 'employee', path: '/travel-requests/new' },
  'trip-edit': { as: 'employee', path: draft },
  'trip-flights': { as: 'employee', path: draft, prepare: compare },
  'trip-flights-chosen': {
    as: 'employee',
    path: async (person) => `/flights?trip=${(await draft(person)).split('/').at(-1)}&leg=0`,
  },
  'trip-flights-filter': { as: 'employee', path: draft, prepare: inCompare('compare.filter.title') },
  'trip-flights-quote': { as: 'employee', path: draft, prepare: inCompare('compare.quote.add') },
  'trip-to-approve': {
    as: 'leader',
    path: documentIn('inbox', 'Chengdu waterworks handover'),
    prepare: ({ press, t }) => press(t('compare.review.check')),
  },
  'trip-multi-city': { as: 'leader', path: documentIn('inbox', 'Supplier audits') },
  'trip-claim': { as: 'accountant', path: documentIn('inbox', 'Shenzhen sensor trials') },
  'trip-approved': {
    as: 'employee',
    path: documentIn('mine', 'Shenzhen sensor trials'),
    prepare: ({ press }) => press('TR-'),
  },
};
