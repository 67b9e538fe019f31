import type { Screens } from '../screen';

const path = '/settings/fares';

export const fareSources: Screens = {
  'fare-sources': { as: 'admin', path },
  'fare-policy': { as: 'admin', path, prepare: ({ press, t }) => press(t('common.edit')) },
  'fare-source-check': {
    as: 'admin',
    path,
    async prepare({ page, press, t }) {
      await press('Sample fares');
      await press(t('fareSources.check.run'));
      await page.getByRole('dialog').getByRole('status').filter({ hasText: /\d/ }).waitFor();
    },
  },
  'fare-sheet': { as: 'admin', path: '/settings/fare-sheet' },
  'fare-sheet-fare': { as: 'admin', path: '/settings/fare-sheet', prepare: ({ press }) => press('CA1501') },
  'fare-sheet-import': { as: 'admin', path: '/settings/import-fares' },
};
