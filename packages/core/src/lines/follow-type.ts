import Big from 'big.js';
import type { ExpenseType } from '../chart/contract';
import { isSameField } from '../chart/custom-fields';
import { spansDays } from '../chart/expense-type';
import { minorDigits } from '../money/currency';
import type { ExpenseLine } from './contract';

type Entered = Pick<ExpenseLine, 'amount' | 'taxAmount' | 'currency' | 'quantity' | 'days' | 'customValues'>;
type Shape = Pick<ExpenseType, 'entry' | 'unit' | 'unitRate' | 'customFields'>;

export const priceOfQuantity = (quantity: string, unitRate: string, currency: string) =>
  Big(quantity).times(unitRate).toFixed(minorDigits(currency), Big.roundHalfUp);

/**
 * What a type makes of what was entered. A quantity is priced at the company's rate, and days count only where the type
 * has them. Custom values take their fields' labels, and those whose field is gone keep their own.
 */
export function followType(
  { amount, taxAmount, currency, quantity, days, customValues }: Entered,
  type: Shape | undefined,
  homeCurrency: string,
): Entered & Pick<ExpenseLine, 'unit' | 'unitRate'> {
  const described = {
    days: spansDays(type) ? days : 1,
    customValues: customValues.map((value) => ({
      ...value,
      label: type?.customFields.find((field) => isSameField(field, value))?.label ?? value.label,
    })),
  };
  if (type?.entry !== 'quantity' || type.unitRate === null || quantity === null)
    return { ...described, amount, taxAmount, currency, quantity: null, unit: '', unitRate: null };

  const { unit, unitRate } = type;
  return {
    ...described,
    unit,
    unitRate,
    quantity: Big(quantity).toFixed(),
    amount: priceOfQuantity(quantity, unitRate, homeCurrency),
    taxAmount: null,
    currency: homeCurrency,
  };
}
