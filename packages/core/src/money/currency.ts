import { data } from 'currency-codes';

// Metals, fund units and test codes are in ISO 4217, but nobody pays with them.
const NOT_MONEY = /^(XA[GU]|XB[A-D]|XP[DT]|XDR|XSU|XTS|XUA|XXX|BOV|CH[EW]|CLF|COU|MXV|USN|UY[IW])$/;

const DIGITS = new Map(data.filter(({ code }) => !NOT_MONEY.test(code)).map(({ code, digits }) => [code, digits]));

export const CURRENCIES = data
  .filter(({ code }) => DIGITS.has(code))
  .map(({ code, currency }) => ({ code, name: currency }));

export const isCurrency = (code: string) => DIGITS.has(code);

/** ISO 4217's decimal places, which differ from `Intl`'s for currencies such as IDR and IQD. */
export function minorDigits(currency: string): number {
  const digits = DIGITS.get(currency);
  if (digits === undefined) throw new RangeError(`Unknown currency ${currency}`);
  return digits;
}
