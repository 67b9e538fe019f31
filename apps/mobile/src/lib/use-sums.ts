import { sumOf, toDecimal, toMinor } from '@defray/core';
import { useCompany } from './session';

/** Exact sums of amounts in the home currency. */
export function useSums() {
  const { homeCurrency } = useCompany();
  const minorOf = (amount: string) => toMinor(amount, homeCurrency);
  const decimalOf = (minor: number) => toDecimal(minor, homeCurrency);
  return {
    minorOf,
    decimalOf,
    sum: (amounts: readonly string[]) => decimalOf(sumOf(amounts.map(minorOf))),
    less: (amount: string, part: string) => decimalOf(minorOf(amount) - minorOf(part)),
  };
}
