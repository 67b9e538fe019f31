import { refusalOfAmount, toMinor, type CrmReading, type Minor, type Refusal } from '@defray/core';
import sql from 'sql-template-tag';

/** Imported deals and synced ones are kept apart. */
export type DealSource = 'file' | 'link';

/** Once a link has synced, its deals alone count: a file of the same deals would double them. */
export const countedSource = (companyId: string) => sql`
  coalesce((SELECT 'link' FROM crm_links WHERE company_id = ${companyId} AND synced_at IS NOT NULL), 'file')`;

export interface Party {
  id: string;
  name: string;
  email?: string | null;
}

/** The longest `crmAccountId` that a project takes. */
const MAX_ID_LENGTH = 100;

/** An account or an owner, known by the steadiest thing that its CRM gives. */
export function partyOf({ id, name, email }: Partial<Record<keyof Party, string | null>>): Party | null {
  const key = id || email?.toLowerCase() || name;
  return key ? { id: [...key].slice(0, MAX_ID_LENGTH).join('').trim(), name: name || email || key, email } : null;
}

/** A deal at any stage, as a CRM or a file tells it. */
export interface ReadDeal {
  id: string;
  name: string;
  won: boolean;
  account: Party | null;
  owner: Party | null;
  closedOn: string | null;
  amount: string | null;
  currency: string | null;
}

/** A won deal. */
export interface Deal {
  id: string;
  name: string;
  accountId: string | null;
  ownerId: string | null;
  closedOn: string;
  amount: Minor;
  currency: string;
}

/** CRMs keep amounts as binary fractions, so one with too many decimals is rounded and not refused. */
export function earningOf({ id, name, won, account, owner, closedOn, amount, currency }: ReadDeal): Deal | Refusal {
  if (!won) return { code: 'deal_not_won' };
  if (!closedOn || !amount || !currency) return { code: 'deal_incomplete' };
  const refusal = refusalOfAmount(amount, currency);
  if (refusal?.code === 'amount_too_large') return refusal;
  const parties = { accountId: account?.id ?? null, ownerId: owner?.id ?? null };
  return { id, name, ...parties, closedOn, amount: toMinor(amount, currency), currency };
}

export function earningsIn(read: readonly ReadDeal[]): { deals: Deal[]; reading: CrmReading } {
  const deals: Deal[] = [];
  const skipped: string[] = [];
  for (const deal of read) {
    const earning = earningOf(deal);
    if (!('code' in earning)) deals.push(earning);
    else if (deal.won) skipped.push(deal.name || deal.id);
  }
  return { deals, reading: { won: deals.length, skipped: skipped.length, firstSkipped: skipped[0] ?? null } };
}
