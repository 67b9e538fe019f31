import Big from 'big.js';
import type { Refusal } from '../refusals';
import type { ExpenseType } from './contract';

/** A plain type: an amount, with no limit and no requirement. */
export const TYPE_DEFAULTS: Omit<ExpenseType, 'id' | 'name' | 'subjectId' | 'order'> = {
  icon: 'receipt',
  colour: 'accent',
  hint: '',
  entry: 'amount',
  unit: '',
  unitRate: null,
  perItemLimit: null,
  perDayLimit: null,
  gradeLimits: {},
  personLimits: {},
  receiptAbove: null,
  invoiceNoAbove: null,
  departmentIds: [],
  taxDeductible: false,
  customFields: [],
  archived: false,
};

export const spansDays = (type: Pick<ExpenseType, 'entry'> | undefined) =>
  type?.entry === 'nights' || type?.entry === 'days';

// Finer than a cent, since mileage rates such as 0.655 are common.
const RATE_DIGITS = 4;
const MAX_RATE = 1e9;

export function refusalOfUnit({
  entry,
  unit,
  unitRate,
  archived,
}: Pick<ExpenseType, 'entry' | 'unit' | 'unitRate' | 'archived'>): Refusal | undefined {
  if (entry !== 'quantity' || (archived && unitRate === null)) return undefined;
  const rate = Big(unitRate ?? 0);
  if (rate.lte(0) || rate.gt(MAX_RATE) || !rate.round(RATE_DIGITS).eq(rate))
    return { code: 'unit_rate_invalid', field: 'unitRate' };
  return unit ? undefined : { code: 'unit_required', field: 'unit' };
}
