import { type DocumentRow, maskedAccountNumber } from '@defray/core';
import type { TFunction } from 'i18next';

/** "ICBC ···· 4821", with the digits kept on the line of their dots. */
export const maskedAccount = ({ bank, last4 }: { bank: string; last4: string }) =>
  `${bank} ${maskedAccountNumber(last4).replace(' ', '\u00a0')}`.trim();

export function howPaid({ payMethod, payeeBank }: DocumentRow, t: TFunction) {
  if (payMethod === 'cash') return t('documents.payment.cash');
  return payeeBank ? maskedAccount(payeeBank) : t('documents.payment.noAccount');
}

/** A full number in groups of four, as banks print it. */
export const groupedNumber = (number: string) => number.replace(/\w{4}(?=\w)/g, '$& ');
