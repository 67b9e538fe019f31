import { OPEN_STATUSES, shiftDate, toDecimal, TRIP_LAPSES_AFTER_DAYS, type Home, type Minor } from '@defray/core';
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

const AFTER_OFFSETS = sql`greatest(0, d.amount - (
  SELECT coalesce(sum(o.amount), 0) FROM jsonb_to_recordset(d.offsets) AS o (amount bigint)))`;

interface Tally {
  count: number;
  amount: Minor;
  /** Before any offset. */
  total: Minor;
}

interface Figures extends Record<'inbox' | 'toPay' | 'drafts' | 'incoming', Tally> {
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
    const tally = (where: Sql, amount = sql`d.amount`) => sql`(
      SELECT json_build_object('count', count(*), 'amount', coalesce(sum(${amount}), 0), 'total', coalesce(sum(d.amount), 0))
      FROM documents d WHERE d.company_id = ${companyId} AND ${where})`;

    const [figures, inProgress] = await Promise.all([
      this.db.row<Figures>(sql`SELECT
        ${tally(BOX_QUERIES.inbox(caller).where)} AS inbox,
        ${tally(BOX_QUERIES.to_pay(caller).where, AFTER_OFFSETS)} AS to_pay,
        ${tally(BOX_QUERIES.drafts(caller).where)} AS drafts,
        ${tally(sql`${BOX_QUERIES.paid_to_me(caller).where} AND ${isOpen}`, AFTER_OFFSETS)} AS incoming,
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

    const { inbox, toPay, drafts, incoming, unreadNotifications } = figures;
    return {
      toApprove: inbox.count,
      toPay: toPay.count,
      toPayAmount: toDecimal(toPay.amount, company.homeCurrency),
      drafts: drafts.count,
      unreadNotifications,
      unreadMessages: sumBy(unread, ({ chat }) => chat?.unread ?? 0),
      unreadChats: unread.slice(0, SHOWN_UNREAD),
      incoming: {
        count: incoming.count,
        amount: toDecimal(incoming.amount, company.homeCurrency),
        offset: toDecimal(incoming.total - incoming.amount, company.homeCurrency),
      },
      inProgress: inProgress.items,
      setup: setupOf(caller, figures),
    };
  }
}
