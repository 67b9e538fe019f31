import { documentIn, type Screens } from '../screen';

const as = 'accountant';
const reviewed = documentIn('inbox', 'Nanjing distributor visit');

export const journal: Screens = {
  journal: { as, path: '/journal' },
  'journal-voucher': { as, path: '/journal', prepare: ({ page }) => page.getByText(/CL-/).first().click() },
  'journal-totals': { as, path: '/journal', prepare: ({ press, t }) => press(t('journal.bySubject')) },
  'journal-export': {
    as,
    path: '/journal',
    prepare: ({ page, t }) => page.getByRole('button', { name: t('journal.export.title'), exact: true }).click(),
  },
  'journal-batches': { as, path: '/journal?tab=batches' },
  'journal-closing': { as, path: '/journal?tab=closing' },
  review: {
    as,
    path: reviewed,
    prepare: ({ page, t }) => page.getByText(t('journal.credit')).scrollIntoViewIfNeeded(),
  },
  'review-recode': {
    as,
    path: reviewed,
    async prepare({ press, t }) {
      await press('Jinling Riverside');
      await press(t('review.recode'));
    },
  },
};
