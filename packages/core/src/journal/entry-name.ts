import type { EntryKind } from '../ledger/voucher';
import type { Wording } from '../language';

/** Tells an advance from its repayment, which have the same memo. A claim's payment is the rule, and needs no name. */
export const ENTRY_NAMES: Record<EntryKind, Wording | undefined> = {
  payment: undefined,
  advance: { en: 'Advance', zh: '借款' },
  repayment: { en: 'Repayment', zh: '还款' },
  write_off: { en: 'Write-off', zh: '坏账核销' },
  vendor_payment: { en: 'Vendor payment', zh: '对公付款' },
  opening: { en: 'Opening balance', zh: '期初余额' },
};
