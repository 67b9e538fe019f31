import { digitalPrint, digitalXml, INVOICE, on, pdfOf, recordExpense, submitClaim } from '@defray/server/testing';
import type { Page } from '@playwright/test';
import { drawReceipt } from '../dev/receipt';
import { attach, button, expectShown, fill, press, shown } from './support/controls';
import { expect, test } from './support/test';

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const attachFile = (page: Page, name: string, buffer: Buffer) =>
  attach(page, 'Attach a file', { name, buffer, mimeType: 'application/octet-stream' });

test('an e-invoice fills its expense, and the approver reads it and is told what disagrees', async ({
  staff,
  open,
}) => {
  const { admin, employee, leader } = staff;
  const settings = await open(admin, '/settings/invoices');
  await fill(settings, 'Tax ID', '91110000MA0000003Z');
  await press(settings, 'Save');
  await expectShown(settings, 'Saved');

  const page = await open(employee, '/expenses/new');
  await press(page, 'Hotel');
  await attachFile(page, 'wrong.xml', digitalXml({ ...INVOICE, number: '1', total: '99.00' }));
  await expect(field(page, 'Amount')).toHaveValue('99.00');
  await press(page, 'Remove wrong.xml');
  await expect(field(page, 'Amount')).toHaveValue('');
  await attachFile(page, 'hotel.pdf', pdfOf([digitalPrint(INVOICE)]));
  await expectShown(page, '5 fields filled from it', 'From the e-invoice', /made out to someone else/);
  await fill(page, 'Amount', '450');
  await press(page, 'Save');
  const saved = async () => (await employee.listLines()).items;
  await expect
    .poll(saved)
    .toMatchObject([
      { amount: '450.00', taxAmount: '24.00', date: INVOICE.date, merchant: INVOICE.seller, invoiceNo: INVOICE.number },
    ]);

  const claim = await submitClaim(employee, { lineIds: (await saved()).map(({ id }) => id) });
  const review = await open(leader, `/documents/${claim.id}`);
  await expectShown(review, /The amount is above the invoice’s ¥424.00/, new RegExp(INVOICE.buyerTaxId));
  await press(review, new RegExp(`^${INVOICE.seller}`));
  await press(review, 'View hotel.pdf');
  await expectShown(review, INVOICE.item);
  await review.getByRole('tab', { name: 'Original' }).last().click();
  await expect(review.getByRole('img', { name: 'hotel.pdf' })).toBeVisible();
});

test('a photo fills only what was left empty, and offers the rest', async ({ staff, open }) => {
  const page = await open(staff.employee, '/expenses/new');
  await fill(page, 'Amount', '50');
  await attachFile(page, 'torn.pdf', Buffer.from('%PDF-1.4 cut short'));
  await expectShown(page, 'Attached, but not read: the file is damaged');
  const buffer = await drawReceipt({
    merchant: 'Corner Noodles',
    date: '2026-11-03',
    currency: 'CNY',
    items: { Noodles: '56.00' },
  });
  await attach(page, 'Choose photos', { name: 'lunch.jpg', mimeType: 'image/jpeg', buffer });
  await expect(field(page, 'Merchant')).toHaveValue('Corner Noodles', { timeout: 40_000 });
  await expect(field(page, 'Amount')).toHaveValue('50');
  await expectShown(page, 'The receipt says ¥56.00', 'Read from the receipt. Please check');
  await press(page, 'Use it');
  await expect(field(page, 'Amount')).toHaveValue('56.00');
  await expect(button(page, 'Use it')).toBeHidden();
});

test('another seller’s invoice of the same number is saved in one tap', async ({ staff, open, expectedErrors }) => {
  expectedErrors.push(/409/);
  await recordExpense(staff.leader, { invoiceNo: 'A108', merchant: 'Fjord Hotel' });
  const line = await recordExpense(staff.employee, { merchant: 'City Cabs' });
  const page = await open(staff.employee, `/expenses/${line.id}`);
  await shown(page, /^Invoice number/).click();
  await fill(page, 'Invoice number', 'A108');
  await press(page, 'Save');
  await press(page, /already been used/);
  await press(page, 'Add the seller’s name');
  await expect
    .poll(() => staff.employee.getLine(on(line)))
    .toMatchObject({ invoiceNo: 'A108 (City Cabs)', invoiceFlags: ['shared_invoice_no'] });
});
