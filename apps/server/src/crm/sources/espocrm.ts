import { fields } from '@defray/core';
import { z } from 'zod';
import { partyOf } from '../deal';
import { CrmFault, fetchJson, figure, label, type CrmSource } from './crm-source';

// A field that the API user's role hides is left out of the reply, and one that is empty is null.
const opportunity = z.object({
  id: label.min(1),
  name: label.nullish(),
  amount: figure.nullable(),
  amountCurrency: fields.currency.nullable().catch(null),
  closeDate: z.string().nullable().pipe(fields.calendarDate.nullable().catch(null)),
  accountId: label.nullish(),
  accountName: label.nullish(),
  assignedUserId: label.nullish(),
  assignedUserName: label.nullish(),
});

const listing = z.object({ total: z.int(), list: z.array(opportunity) });

/** With counting turned off, `total` is this while there are more records, and -2 on the last page. */
const HAS_MORE = -1;

/**
 * EspoCRM's own filters know which of a company's stages mean won. Pages go on from the last id, since an offset would
 * skip a deal when an earlier one is deleted meanwhile. No `maxSize` is sent: without one a page is as large as the
 * installation allows, and a larger one is refused.
 */
export const espocrm: CrmSource = async function* ({ url, key = '' }, signal) {
  const address = new URL(url);
  address.pathname = `${address.pathname.replace(/(\/api\/v1)?\/*$/, '')}/api/v1/Opportunity`;
  const select = Object.keys(opportunity.shape).join();

  for (const primaryFilter of ['won', 'open', 'lost']) {
    let after: string | undefined;
    do {
      address.search = new URLSearchParams({
        primaryFilter,
        select,
        orderBy: 'id',
        order: 'asc',
        ...(after && { 'where[0][type]': 'greaterThan', 'where[0][attribute]': 'id', 'where[0][value]': after }),
      }).toString();
      const { total, list } = await fetchJson(address, { headers: { 'X-Api-Key': key }, signal }, listing);
      if (list.some(({ id }) => id === after)) throw new CrmFault('malformed', 'list: a page came twice');
      yield list.map((record) => ({
        id: record.id,
        name: record.name ?? '',
        won: primaryFilter === 'won',
        account: partyOf({ id: record.accountId, name: record.accountName }),
        owner: partyOf({ id: record.assignedUserId, name: record.assignedUserName }),
        closedOn: record.closeDate,
        amount: record.amount,
        currency: record.amountCurrency,
      }));
      after = total === HAS_MORE || total > list.length ? list.at(-1)?.id : undefined;
    } while (after);
  }
};
