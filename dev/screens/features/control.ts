import { documentIn, type Screens, type Stage } from '../screen';

const splitDraft = { as: 'colleague', path: documentIn('drafts', 'Calibration workshop', '/claims') } as const;
const tab =
  (key: string) =>
  ({ page, t }: Stage) =>
    page.getByRole('tab', { name: t(key) }).click();
const budgets = ({ page, t }: Stage) => page.getByText(t('budgets.thisOne')).first().scrollIntoViewIfNeeded();

export const control: Screens = {
  'allocation-draft': { ...splitDraft, prepare: budgets },
  'allocation-editor': { ...splitDraft, prepare: ({ press, t }) => press(t('allocation.edit')) },
  'allocation-per-line': {
    as: 'accountant',
    path: documentIn('all', 'Hefei supplier audit'),
    async prepare(stage) {
      await stage.press(stage.t('allocation.edit'));
      await tab('allocation.perLine')(stage);
    },
  },
  'allocation-shared-bill': {
    as: 'employee',
    path: '/expenses/new',
    async prepare({ page, press, t }) {
      await page.getByRole('textbox', { name: t('lines.amount'), exact: true }).fill('540');
      await press(t('allocation.shared.open'));
      await press(t('allocation.shared.with'));
      for (const name of ['Ana Silva', 'Jun Park']) await page.getByRole('checkbox', { name }).click();
      await press(t('common.done'));
      await press(t('allocation.shared.allocate'));
    },
  },
  'budget-warning': { as: 'leader', path: documentIn('inbox', 'Hefei supplier audit'), prepare: budgets },
  'budget-over': { as: 'salesLeader', path: documentIn('inbox', 'Guangzhou expo set-up') },
  budgets: { as: 'admin', path: '/settings/budgets' },
  'budgets-import': { as: 'accountant', path: '/settings/import-budget-used' },
  standards: { as: 'admin', path: '/settings/standards' },
  'standards-limit': { as: 'admin', path: '/settings/standards', prepare: ({ press }) => press('Hotel, Manager') },
  'standards-grade': {
    as: 'admin',
    path: '/settings/standards',
    prepare: ({ page }) => page.getByText('Manager').click(),
  },
  'standards-mine': { as: 'leader', path: '/policy', prepare: tab('standards.mine') },
  'policy-sheet': { as: 'admin', path: '/expenses/new', prepare: ({ press, t }) => press(t('policy.short')) },
  'policy-earlier': { as: 'employee', path: async () => '/policy/1' },
  'policy-editor': { as: 'admin', path: '/settings/policy' },
  'policy-versions': { as: 'admin', path: '/settings/policy', prepare: tab('policy.tabs.versions') },
};
