import type { Person } from '@defray/server/testing';
import { documentIn, type Screens, type Stage } from '../screen';

const as = 'accountant';
const pairs = '/settings/chart';
const subjects = `${pairs}?tab=subjects`;

const typeNamed = (name: string) => async (person: Person) =>
  `${pairs}/types/${(await person.listExpenseTypes()).items.find((type) => type.name === name)?.id}`;
const teamMeals = typeNamed('Team meals');

const tab =
  (name: string) =>
  async ({ page, t }: Stage) => {
    await page.getByRole('tablist').waitFor();
    // A wide window has the preview beside the settings, and no tab for it.
    for (const control of await page.getByRole('tab', { name: t(`chart.editor.tabs.${name}`) }).all())
      await control.click();
  };
const openSubjects = ({ press, t }: Stage) => press(`${t('chart.settings.subjectId')}:`);

const expenseOf =
  (type: string, figure: string) =>
  async ({ page, t }: Stage) => {
    await page.getByRole('textbox').first().fill(figure);
    await page.getByRole('button', { name: t('common.more'), exact: true }).click();
    await page.getByRole('searchbox').fill(type);
    await page.getByRole('radio', { name: type }).click();
  };

const CHART_FILE = `Account code,Account name,Parent
6110,Travel meals,6100
6230,Exhibitions,6200
6500,Vehicle costs,
6510,Parking and tolls,6500
6510,Fuel,6500`;

export const chart: Screens = {
  'chart-pairs': { as, path: pairs },
  'chart-subjects': { as, path: subjects },
  'chart-subject-edit': { as, path: subjects, prepare: ({ press }) => press('6130') },
  'chart-controls': { as, path: subjects, prepare: ({ press, t }) => press(t('chart.views.controls')) },
  'chart-archived': { as, path: `${pairs}?tab=archived` },
  'chart-type-new': { as, path: `${pairs}/types/new` },
  'chart-type-edit': { as, path: teamMeals },
  'chart-type-look': { as, path: teamMeals, prepare: ({ press, t }) => press(t('chart.editor.look')) },
  'chart-type-field': { as, path: teamMeals, prepare: ({ page }) => page.getByText('Occasion').first().click() },
  'chart-type-preview': { as, path: teamMeals, prepare: tab('preview') },
  'chart-type-history': { as, path: teamMeals, prepare: tab('history') },
  'chart-picker': { as, path: typeNamed('Meals'), prepare: openSubjects },
  'chart-swap': {
    as,
    path: typeNamed('Meals'),
    async prepare(stage) {
      await openSubjects(stage);
      await stage.page.getByRole('radio', { name: '6120' }).click();
      await stage.press(stage.t('common.save'));
    },
  },
  'chart-import': { as, path: `${pairs}/import?kind=subjects` },
  'chart-import-preview': {
    as,
    path: `${pairs}/import?kind=subjects`,
    async prepare({ page, press, t }) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(t('imports.pick'))]);
      await chooser.setFiles({ name: 'accounts.csv', mimeType: 'text/csv', buffer: Buffer.from(CHART_FILE) });
      await page.getByRole('tab').first().waitFor();
    },
  },
  'chart-expense-mileage': { as: 'employee', path: '/expenses/new', prepare: expenseOf('Mileage', '120') },
  'chart-expense-hotel': { as: 'employee', path: '/expenses/new', prepare: expenseOf('Hotel', '1800') },
  'chart-custom-values': {
    as: 'leader',
    path: documentIn('inbox', 'Jiaxing site test'),
    prepare: ({ press }) => press('Canal Kitchen'),
  },
};
