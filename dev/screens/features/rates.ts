import { documentIn, type Screen, type Screens } from '../screen';

const path = '/settings/rates';

const expenseIn = (currency: string, as: Screen['as']): Screen => ({
  as,
  path: '/expenses/new',
  async prepare({ page, press, t }) {
    await page.getByRole('textbox', { name: t('lines.amount'), exact: true }).fill('100');
    await press('CNY');
    await page.getByRole('searchbox').fill(currency);
    await page.getByRole('radio', { name: currency }).click();
  },
});

export const rates: Screens = {
  rates: { as: 'admin', path },
  'rates-entered': {
    as: 'accountant',
    path,
    prepare: ({ page, t }) => page.getByRole('tab', { name: t('rates.tabs.entered') }).click(),
  },
  'rates-missing': { as: 'accountant', path: '/', prepare: ({ press, t }) => press(t('rates.enterMissing')) },
  'rates-import': { as: 'accountant', path: '/settings/import-rates' },
  'rates-flags': { as: 'salesLeader', path: documentIn('inbox', 'Singapore distributor visit') },
  'rates-expense': expenseIn('USD', 'employee'),
  'rates-expense-pending': expenseIn('THB', 'accountant'),
};
