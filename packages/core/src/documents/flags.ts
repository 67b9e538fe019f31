/** What a reader should know of a document before anything else, and how grave each is. They show in this order. */
export const FLAGS = {
  over_standard: 'danger',
  over_budget: 'danger',
  shared_account: 'danger',
  cut_before: 'danger',
  above_invoice: 'danger',
  other_buyer: 'warning',
  possible_duplicate: 'warning',
  other_invoice_no: 'warning',
  shared_invoice_no: 'warning',
  other_invoice_currency: 'warning',
  budget_warning: 'warning',
  overdue_advance: 'warning',
  payee_differs: 'warning',
  new_account: 'warning',
  missing_receipt: 'warning',
  above_estimate: 'warning',
  outside_trip_dates: 'warning',
  fare_outside_policy: 'warning',
  stale_rate: 'warning',
  card_amount: 'warning',
  self_reported_fare: 'info',
  resubmitted: 'info',
  lowest_fare: 'good',
} as const satisfies Record<string, 'danger' | 'warning' | 'info' | 'good'>;

export type Flag = keyof typeof FLAGS;

export const FLAG_NAMES = Object.keys(FLAGS) as Flag[];

/** The flags that call for a closer look, which good news does not. */
export const concernsAmong = (flags: readonly Flag[]) =>
  FLAG_NAMES.filter((flag) => flags.includes(flag) && FLAGS[flag] !== 'good');
