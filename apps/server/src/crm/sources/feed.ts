import { fields } from '@defray/core';
import { z } from 'zod';
import { partyOf } from '../deal';
import { CrmFault, fetchJson, figure, label, type CrmSource } from './crm-source';

const id = z.union([fields.text(100).min(1), z.int().transform(String)]);

const party = z
  .object({ id: id.nullish(), name: label.nullish(), email: label.nullish() })
  .nullish()
  .transform((given) => partyOf(given ?? {}));

const deal = z.object({
  id,
  name: label.nullish(),
  status: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['won', 'open', 'lost'])),
  amount: figure.nullable().default(null),
  currency: fields.currency.nullable().default(null),
  closedOn: fields.calendarDate.nullable().default(null),
  account: party,
  owner: party,
});

const listing = z.object({ deals: z.array(deal), next: z.string().nullish() });

/** The plain JSON feed of docs/crm.md. */
export const feed: CrmSource = async function* ({ url, key }, signal) {
  const headers = { Accept: 'application/json', ...(key && { Authorization: `Bearer ${key}` }) };
  const asked = new Set<string>();
  for (let address = new URL(url); ;) {
    asked.add(address.href);
    const { deals, next } = await fetchJson(address, { headers, signal }, listing);
    yield deals.map(({ status, name, ...rest }) => ({ ...rest, name: name ?? '', won: status === 'won' }));
    if (!next) return;

    const following = URL.canParse(next, address.href) ? new URL(next, address) : undefined;
    if (following?.origin !== address.origin || asked.has(following.href))
      throw new CrmFault('malformed', 'next: expected a new page on the same host');
    address = following;
  }
};
