import { OPEN_STATUSES, shiftDate, sumAppliedOffsets, toDecimal, TRIP_LAPSES_AFTER_DAYS } from '@defray/core';
import type { Home, Minor, Offset } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { sumBy } from 'es-toolkit';
import sql, { type Sql } from 'sql-template-tag';
import { BOX_QUERIES, concernsCaller } from '../documents/boxes';
import { DocumentLists } from '../documents/document-lists';
import { Database } from '../platform/database/database';
import type { Caller } from '../platform/http/caller';

const SHOWN_IN_PROGRESS = 5;
const SHOWN_UNREAD = 5;
const COUNTED_UNREAD = 200;

interface PayableTally {
  count: number;
  /** Before any offset. */
  total: Minor;
  /** The claims that propose offsets, the oldest first. */
  claims: { amount: Minor; offsets: (Offset & { outstanding: Minor })[] }[];
}

const OFFSETS_WITH_OUTSTANDING = sql`(
  SELECT jsonb_agg(o.proposed || jsonb_build_object('outstanding', (
    SELECT a.outstanding FROM documents a WHERE a.company_id = d.company_id AND a.id = (o.proposed->>'advanceId')::uuid
  )) ORDER BY o.position)
  FROM jsonb_array_elements(d.offsets) WITH ORDINALITY AS o (proposed, position))`;

const PAYABLE_TALLY = sql`json_build_object('count', count(*), 'total', coalesce(sum(d.amount), 0), 'claims', coalesce(
  json_agg(json_build_object('amount', d.amount, 'offsets', ${OFFSETS_WITH_OUTSTANDING}) ORDER BY d.submitted_at, d.id)
    FILTER (WHERE d.offsets <> '[]'), '[]'))`;

function getOffsetTotal({ claims }: PayableTally): Minor {
  const offsets = claims.flatMap((claim) => claim.offsets);
  return sumAppliedOffsets(claims, new Map(offsets.map(({ advanceId, outstanding }) => [advanceId, outstanding])));
}

interface Figures {
  inboxCount: number;
  draftCount: number;
  toPay: PayableTally;
  incoming: PayableTally;
  unreadNotifications: number;
  hasUnreadChat: boolean;
  bankAccount: boolean;
  firstClaim: boolean;
  /** The first payment is usually the admin's trial claim, so the checklist stays until the second. */
  hasSecondPayment: boolean;
}

function setupOf({ userId, directory }: Caller, { bankAccount, firstClaim, hasSecondPayment }: Figures): Home['setup'] {
  const rolesAssigned = (['leader', 'accountant', 'cashier'] as const).some(
    (role) => directory.holdersOf(role).length > 0,
  );
  const setup = { invited: directory.members.size > 1, rolesAssigned, bankAccount, firstClaim };
  return directory.actsAs(userId, 'admin') && !hasSecondPayment && Object.values(setup).includes(false) ? setup : null;
}

@Injectable()
export class HomeService {
  constructor(
    private readonly db: Database,
    private readonly lists: DocumentLists,
  ) {}

  async view(caller: Caller): Promise<Home> {
    const { companyId, userId, company } = caller;
    const isOpen = sql`d.status = ANY(${OPEN_STATUSES})`;
    const isPastTrip = sql`(d.kind = 'travel_request' AND d.status = 'approved'
      AND (d.finished OR d.ends_on < ${shiftDate(caller.today, -TRIP_LAPSES_AFTER_DAYS)}))`;
    const isUnread = sql`d.thread IS NOT NULL AND d.thread -> 'unread' ? ${userId}`;
    const aggregateDocuments = (aggregate: Sql, where: Sql) =>
      sql`(SELECT ${aggregate} FROM documents d WHERE d.company_id = ${companyId} AND ${where})`;

    const [figures, inProgress] = await Promise.all([
      this.db.row<Figures>(sql`SELECT
        ${aggregateDocuments(sql`count(*)`, BOX_QUERIES.inbox(caller).where)} AS inbox_count,
        ${aggregateDocuments(sql`count(*)`, BOX_QUERIES.drafts(caller).where)} AS draft_count,
        ${aggregateDocuments(PAYABLE_TALLY, BOX_QUERIES.to_pay(caller).where)} AS to_pay,
        ${aggregateDocuments(PAYABLE_TALLY, sql`${BOX_QUERIES.paid_to_me(caller).where} AND ${isOpen}`)} AS incoming,
        (SELECT count(*) FROM notifications WHERE company_id = ${companyId} AND user_id = ${userId} AND NOT read)
          AS unread_notifications,
        (SELECT count(*) > 0 FROM documents d WHERE d.company_id = ${companyId} AND ${isUnread}) AS has_unread_chat,
        EXISTS (SELECT FROM bank_accounts WHERE company_id = ${companyId} AND user_id = ${userId}) AS bank_account,
        EXISTS (SELECT FROM documents WHERE company_id = ${companyId} AND kind = 'claim' AND round > 0) AS first_claim,
        EXISTS (SELECT FROM payments WHERE company_id = ${companyId} OFFSET 1) AS has_second_payment`),
      this.lists.page(
        caller,
        { where: sql`${concernsCaller(caller)} AND ${isOpen} AND NOT ${isPastTrip}`, sortAt: sql`d.submitted_at` },
        { limit: SHOWN_IN_PROGRESS },
      ),
    ]);

    const { items: unread } = figures.hasUnreadChat
      ? await this.lists.page(caller, { where: isUnread, sortAt: sql`d.updated_at` }, { limit: COUNTED_UNREAD })
      : { items: [] };

    const { inboxCount, draftCount, toPay, incoming, unreadNotifications } = figures;
    const incomingOffset = getOffsetTotal(incoming);
    return {
      toApprove: inboxCount,
      toPay: toPay.count,
      toPayAmount: toDecimal(toPay.total - getOffsetTotal(toPay), company.homeCurrency),
      drafts: draftCount,
      unreadNotifications,
      unreadMessages: sumBy(unread, ({ chat }) => chat?.unread ?? 0),
      unreadChats: unread.slice(0, SHOWN_UNREAD),
      incoming: {
        count: incoming.count,
        amount: toDecimal(incoming.total - incomingOffset, company.homeCurrency),
        offset: toDecimal(incomingOffset, company.homeCurrency),
      },
      inProgress: inProgress.items,
      setup: setupOf(caller, figures),
    };
  }
}
