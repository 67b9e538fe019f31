import { expect, type Page } from '@playwright/test';
import { drawReceipt } from '../../dev/receipt';
import { attach, button, expectShown, fill, pick, press, sheet } from './controls';

export interface Expense {
  amount: string;
  type: string;
  merchant: string;
}

/** Fills in and saves the open expense form, with a photo of the receipt. */
export async function enterExpense(page: Page, { amount, type, merchant }: Expense) {
  await fill(page, 'Amount', amount);
  await press(page, type);
  await fill(page, 'Merchant', merchant);
  const buffer = await drawReceipt({
    merchant,
    date: new Date().toISOString().slice(0, 10),
    currency: 'CNY',
    items: { [type]: amount },
  });
  await attach(page, 'Take a photo', { name: 'receipt.jpg', mimeType: 'image/jpeg', buffer });
  await expect(button(page, 'View receipt.jpg')).toBeVisible();
  await press(page, 'Save');
}

export async function startClaim(page: Page) {
  await press(page, 'New');
  await press(sheet(page), /^Claim/);
}

/** Records the first expense of the open claim. */
export async function addExpense(page: Page, expense: Expense) {
  await press(page, /^Add expenses/);
  await enterExpense(page, expense);
}

export const namePerson = (page: Page, part: 'Applicant' | 'Charge to' | 'Payee', name: string, search = name) =>
  pick(page, new RegExp(`${part} ·`), name, search);

/** Submits the open draft, and returns its id and its path in the app. */
export async function submit(page: Page) {
  await press(page, 'Submit');
  await expect(button(page, 'Withdraw')).toBeVisible();
  // The router updates the URL after it has rendered the screen.
  await expect(page).toHaveURL(/\/documents\/[\da-f-]{36}/);
  const id = new URL(page.url()).pathname.split('/').at(-1) ?? '';
  return { id, path: `/documents/${id}` };
}

export async function confirm(page: Page) {
  await press(page, 'Confirm');
  await expectShown(page, 'You confirmed');
}

export async function approve(page: Page) {
  await press(page, 'Approve');
  await expectShown(page, 'You approved');
}

export async function returnWithReason(page: Page, action: 'Reject' | 'Object' | 'Send back', reason: string) {
  await press(page, action);
  await fill(page, 'Reason', reason);
  await press(sheet(page), action);
  await expect(sheet(page)).toBeHidden();
}

/** Pays the open document, once the payment sheet has shown each of `details`. */
export async function pay(page: Page, ...details: (string | RegExp)[]) {
  await press(page, 'Pay');
  await expectShown(sheet(page), ...details);
  await press(page, /^Mark paid/);
  await expectShown(page, 'You paid');
}
