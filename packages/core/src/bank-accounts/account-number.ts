import { countrySpecs, isValidBIC, isValidIBAN } from 'ibantools';
import type { Refusal } from '../refusals';

/** Drops the spaces, dashes and invisible marks that come along when a number is pasted. */
export const compactAccountNumber = (typed: string) =>
  typed
    .normalize('NFKC')
    .replace(/[\s.\u200b-\u2015\u202a-\u202e-]/g, '')
    .toUpperCase()
    .replace(/^IBAN:?/, '');

/** Whether a compact number is meant as an IBAN. */
export const isIban = (number: string) =>
  /^[A-Z]{2}\d{2}/.test(number) && countrySpecs[number.slice(0, 2)]?.chars !== undefined;

export function refusalOfAccountNumber(typed: string, field: string): Refusal | undefined {
  const number = compactAccountNumber(typed);
  if (!/^[A-Z\d]{4,34}$/.test(number)) return { code: 'account_number_invalid', field };
  return isIban(number) && !isValidIBAN(number) ? { code: 'iban_invalid', field } : undefined;
}

export const refusalOfBic = (bic: string): Refusal | undefined =>
  bic && !isValidBIC(bic) ? { code: 'bic_invalid', field: 'bic' } : undefined;

export const maskedAccountNumber = (last4: string) => `···· ${last4}`;
