import Big from 'big.js';
import type { ExpenseType } from '../chart/contract';
import type { Flag } from '../documents/flags';
import { rateFlagOf } from '../rates/price';
import { isOutsideTrip } from '../travel-requests/trip-claims';
import type { ExpenseLine } from './contract';
import { INVOICE_FLAGS } from './invoice-checks';

/** What is known of an expense besides itself. */
interface Setting {
  type: (Pick<ExpenseType, 'entry' | 'icon'> & { receiptAbove: string | number | null }) | undefined;
  trip: { start: string | null; end: string | null } | null | undefined;
}

/** The flags that one expense can raise on its claim. */
export const LINE_FLAGS: Partial<Record<Flag, (line: ExpenseLine, setting: Setting) => boolean>> = {
  ...Object.fromEntries(INVOICE_FLAGS.map((flag) => [flag, (line: ExpenseLine) => line.invoiceFlags.includes(flag)])),
  over_standard: ({ overStandard }) => overStandard,
  cut_before: ({ cut, amount, currency }) =>
    cut != null && (cut.to === null || currency !== cut.currency || Big(amount).gt(cut.to)),
  stale_rate: (line) => rateFlagOf(line) === 'stale_rate',
  card_amount: (line) => rateFlagOf(line) === 'card_amount',
  // A type with a threshold has settled the matter: above it a receipt is required, and below it none is wanted.
  missing_receipt: ({ receipts, amount }, { type }) =>
    receipts.length === 0 && !amount.startsWith('-') && type?.entry !== 'quantity' && type?.receiptAbove === null,
  outside_trip_dates: (line, { type, trip }) => isOutsideTrip(line, type, trip),
};
