import type { Person } from '@defray/server/testing';
import { documentIn, type Screens, type Stage } from '../screen';

const flagged = documentIn('inbox', 'Sensor supplier audit');

async function invoicedExpense(person: Person) {
  const line = (await person.listLines()).items.find(({ receipts }) => receipts[0]?.invoice);
  return `/expenses/${line?.id}`;
}

async function openPdf({ press }: Stage) {
  await press('云栖酒店');
  await press('住宿发票.pdf');
}

export const invoices: Screens = {
  'invoice-details': { as: 'admin', path: '/settings/invoices' },
  'invoice-flags': { as: 'accountant', path: flagged },
  'invoice-card': { as: 'accountant', path: flagged, prepare: openPdf },
  'invoice-page': {
    as: 'accountant',
    path: flagged,
    async prepare(stage) {
      await openPdf(stage);
      await stage.page
        .getByRole('tab', { name: stage.t('reading.views.pages') })
        .last()
        .click();
      await stage.page.getByRole('img', { name: '住宿发票.pdf' }).waitFor();
    },
  },
  'invoice-above-amount': {
    as: 'employee',
    path: invoicedExpense,
    prepare: ({ page, t }) => page.getByRole('textbox', { name: t('lines.amount'), exact: true }).fill('63.00'),
  },
};
