import { fillIn } from './language';

/** Every reason for which Defray says no, with its HTTP status and its English text. The app translates the codes. */
export const REFUSALS = {
  malformed: [400, 'The request is not valid: {{reason}}'],
  unauthenticated: [401, 'Sign in to continue'],
  not_allowed: [403, 'You are not allowed to do this'],
  not_found: [404, 'This does not exist, or you may not see it'],
  stale_version: [409, 'Someone changed this since you opened it'],
  id_taken: [409, 'Another record already has this id'],
  too_large: [413, 'This is larger than the limit of {{limitMb}} MB'],
  idempotency_key_reused: [422, 'This idempotency key was already used for a different request'],
  rate_limited: [429, 'Too many attempts. Try again in {{minutes}} min'],
  internal: [500, 'Something went wrong on the server'],

  wrong_credentials: [401, 'The email or the password is wrong'],
  email_taken: [409, 'An account with this email already exists'],

  company_required: [400, 'Name the company in the X-Company-Id header'],
  invite_code_unknown: [404, 'No company has this invite code'],
  removed_from_company: [403, 'You were removed from this company. Ask its admin to let you back in'],
  last_admin: [422, 'The company needs at least one admin'],
  member_unknown: [422, 'This person is not a member of the company'],
  member_left: [422, '{{name}} has left the company'],
  leader_cycle: [422, 'A person cannot be their own leader, directly or through others'],
  name_taken: [409, 'This name is already in use'],
  department_unknown: [422, 'This department does not exist or is archived'],
  department_cycle: [422, 'A department cannot be placed inside itself'],
  department_in_use: [422, 'Move this department’s members and sub-departments out first'],
  department_is_default: [422, 'New members start in this department, so it can be renamed but not archived'],
  project_unknown: [422, 'This project does not exist or is no longer active'],
  delegation_to_self: [422, 'Choose someone else as the delegate'],
  delegation_in_past: [422, 'The end date has already passed'],
  delegation_required: [403, 'In this company, only a delegate of {{name}} may file for them'],

  account_number_invalid: [422, 'An account number has 4 to 34 digits or letters'],
  iban_invalid: [422, 'This IBAN does not check out. Look for a typo'],
  account_exists: [409, 'You have already saved this account'],
  account_unknown: [422, 'The payee no longer has this account. Choose another'],

  period_closed: [422, 'The books are closed through {{date}}. Choose a later date'],
  period_not_over: [422, 'Only a period that has ended can be closed'],
  nothing_to_export: [422, 'There is nothing left to export here'],
  batch_too_large: [422, 'A batch holds up to {{limit}} vouchers. Export a month at a time'],

  import_unreadable: [422, 'This file is not a table that can be read. Save it as XLSX or CSV'],
  import_old_excel: [422, 'This is an old .xls workbook, or it has a password. Save it as XLSX or CSV, without one'],
  import_too_large: [413, 'This workbook holds more than {{limitMb}} MB. Save the one sheet by itself'],
  import_too_many_rows: [413, 'A file can have up to {{limit}} rows'],
  import_no_rows: [422, 'This file has no rows under its headings'],
  import_open_quote: [422, 'A quotation mark in row {{row}} is never closed'],
  import_column_missing: [422, 'Choose the column that holds “{{column}}”'],
  import_extra_cells: [
    422,
    'This row has more cells than there are headings. Put quotes around a value with a separator',
  ],
  import_has_errors: [422, 'Nothing was imported. The first row to fix is {{row}}'],
  import_outdated: [409, 'Someone changed these records since the preview. Check it again'],
  cell_required: [422, 'This cell cannot be empty'],
  cell_too_long: [422, '“{{value}}…” is longer than {{limit}} characters'],
  cell_not_number: [422, '“{{value}}” is not a number'],
  cell_not_date: [422, '“{{value}}” is not a date. Write it like 2027-03-14'],
  cell_not_time: [422, '“{{value}}” is not a time. Write it like 08:05'],
  cell_not_choice: [422, '“{{value}}” is not one of: {{allowed}}'],
  cell_ambiguous_number: [422, 'The mark in “{{value}}” could be for decimals or for thousands'],
  cell_ambiguous_date: [422, '“{{value}}” could have the day or the month first'],

  file_empty: [422, 'This file is empty'],
  file_unknown: [422, 'A receipt has not been uploaded'],

  type_unknown: [422, 'This expense type does not exist'],
  subject_unknown: [422, 'This subject does not exist or is archived'],
  subject_code_taken: [409, 'Another subject already has this code'],
  subject_taken: [409, 'This subject is already paired with {{holder}}'],
  subject_not_pairable: [422, 'A control subject, or one with sub-subjects, cannot be paired'],
  subject_required: [422, 'Choose a subject, or give a new one'],
  subject_cycle: [422, 'A subject cannot be placed under itself'],
  subject_too_deep: [422, 'A chart has at most {{levels}} levels'],
  subject_parent_unknown: [422, 'The parent subject does not exist or is archived'],
  subject_parent_in_use: [422, '{{code}} is paired or is a control subject, so it cannot have sub-subjects'],
  subject_in_use: [422, 'A subject that is paired, is a control subject or has sub-subjects cannot be archived'],
  subject_awaits_payment: [422, 'Submitted claims will still post to {{code}}. Try again once they are paid'],
  subject_not_for_control: [422, 'A control subject has one role and no sub-subjects'],
  subject_code_missing: [422, 'An account without a code cannot be posted to'],
  subject_parent_unclear: [422, 'No subject, or more than one, is called “{{parent}}”. Give the parent’s code'],
  subject_placed_beside: [422, 'Placed beside {{code}} and not under it, since {{code}} is posted to or archived'],
  listed_twice: [409, 'Row {{row}} has this too'],
  unit_required: [422, 'Name the unit, such as km or day'],
  unit_rate_invalid: [422, 'Enter a rate above zero, with at most 4 decimal places'],
  type_not_for_department: [422, '{{name}} is only for other departments. Choose another type'],
  quantity_required: [422, 'Enter a quantity'],
  custom_value_required: [422, 'Fill in “{{label}}”'],
  receipt_required: [422, 'This {{name}} expense needs a receipt'],
  invoice_no_required: [422, 'This {{name}} expense needs an invoice number'],

  place_unknown: [422, '“{{value}}” does not name one city or airport. Use its three-letter code'],
  fare_same_place: [422, 'A flight goes from one city to another'],
  fare_flight_number: [422, '“{{value}}” is not a flight number such as CA1501'],
  fare_weekdays: [422, '“{{value}}” is not a list of weekdays. Write it like 135 or Mon-Fri'],
  cell_not_currency: [422, '“{{value}}” is not a currency code such as CNY'],
  fare_not_positive: [422, 'A fare must be above zero'],
  fare_validity: [422, 'The fare ends before it starts'],
  fare_arrival: [422, 'By the clocks of these airports, the flight lands before it leaves'],
  fare_repeated: [422, 'Row {{row}} already gives this fare'],

  rate_invalid: [422, 'A rate is above zero and between two different currencies'],
  rate_repeated: [422, 'Row {{row}} already gives this day’s rate'],
  rates_not_ecb: [422, 'This XML file is not the ECB’s reference rates, or it is damaged'],
  rates_direction_unknown: [
    422,
    'This table has a column for each currency but is not the ECB’s or the PBOC’s, so which way its rates go is unknown. Use the template',
  ],
  rates_too_old: [422, 'This day and earlier ones are left out. One import takes the newest {{limit}} rates'],
  card_amount_off: [422, 'This company converts at its own rates. Remove the amount that the card was charged'],
  card_amount_invalid: [422, 'Enter what the card was charged for this amount. For a refund, both are negative'],
  rate_pending: [422, 'Rate pending: there is no {{currency}} rate on or before this expense’s date'],

  amount_required: [422, 'Enter an amount'],
  amount_negative: [422, 'This amount cannot be negative'],
  amount_precision: [422, '{{currency}} amounts have {{digits}} decimal places'],
  amount_too_large: [422, 'This amount is too large'],
  tax_above_amount: [422, 'The tax is part of the amount, so it cannot exceed it'],
  type_required: [422, 'Choose an expense type'],
  type_archived: [422, '{{name}} is no longer in use. Choose another type'],
  over_reason_required: [422, 'Give a reason for going over the standard'],
  duplicate_invoice: [409, 'Invoice {{invoiceNo}} has already been used in this company'],
  line_locked: [409, 'This expense is on a submitted claim and cannot be changed'],
  line_unknown: [422, 'An expense on this claim no longer exists'],
  line_already_claimed: [409, 'An expense is already on another claim'],
  line_of_another: [422, 'Every expense on a claim must be the applicant’s'],

  purpose_required: [422, 'Say what the trip is for'],
  destination_required: [422, 'Choose where the trip goes'],
  leg_goes_nowhere: [422, 'Choose a different city from the one you leave'],
  leg_out_of_order: [422, 'Legs follow one another, within the trip’s dates'],
  trip_dates_required: [422, 'Choose the trip’s dates'],
  trip_ends_early: [422, 'A trip cannot end before it starts'],
  fare_gone: [422, 'The chosen fare is no longer on offer. Choose the flight again'],
  fare_reason_required: [422, 'Give a reason for choosing a fare outside the policy'],
  fare_estimate_required: [422, 'There is no rate for this fare’s currency, so enter an estimate for it'],
  trip_unknown: [422, 'This travel request does not exist, or you may not see it'],
  trip_not_approved: [422, 'The linked travel request must be approved'],
  trip_of_another: [422, 'The applicant is not on the linked trip'],
  trip_in_use: [409, 'A claim or an advance was submitted for this trip, so it cannot return to draft'],
  trip_being_claimed: [409, 'A claim for this trip awaits approval or payment, so it cannot be cancelled'],

  allocation_ratio_total: [422, 'Allocation must total 100%'],
  allocation_short: [422, 'Allocation is {{amount}} {{currency}} short of the total'],
  allocation_over: [422, 'Allocation is {{amount}} {{currency}} above the total'],
  allocation_negative: [422, 'A share cannot be negative'],

  opening_one_target: [422, 'Name either a department or a project in each row'],
  opening_name_unknown: [422, 'Nothing in use is called “{{value}}”'],
  opening_name_unclear: [422, 'More than one is called “{{value}}”. Put its parent first, like Sales / North'],
  opening_year: [422, '“{{value}}” is not a year. Write it like 2027'],

  grade_unknown: [422, 'This grade does not exist'],
  policy_unchanged: [422, 'This is the same text as the policy in force'],

  lines_required: [422, 'Add at least one expense'],
  total_not_positive: [422, 'The total must be above zero'],
  payee_account_required: [422, 'Choose the account to pay, or pay in cash'],

  wrong_status: [409, 'This document has moved on, so that is no longer possible'],
  step_decided: [409, 'An approver has already decided, so this can no longer be withdrawn'],
  once_submitted: [409, 'A document that was submitted can be discarded but not deleted'],
  never_submitted: [409, 'A draft that was never submitted is deleted, not discarded'],
  payment_in_future: [422, 'A payment cannot be dated in the future'],
} as const satisfies Record<string, readonly [status: number, text: string]>;

export type RefusalCode = keyof typeof REFUSALS;

export interface Refusal {
  code: RefusalCode;
  /** The request field that the user must change. */
  field?: string;
  params?: Record<string, string | number>;
}

export function describeRefusal({ code, params = {} }: Refusal): string {
  return fillIn(REFUSALS[code][1], params);
}
