import { BOOKKEEPERS, hasAnyRole, peopleServedBy, type Box } from '@defray/core';
import sql, { type Sql } from 'sql-template-tag';
import type { Caller } from '../platform/http/caller';

/** A list of documents, as a condition on `documents d`. Each row is still checked with `mayRead`. */
export interface BoxQuery {
  where: Sql;
  sortAt: Sql;
  oldestFirst?: boolean;
  join?: Sql;
  /** For a list that is sorted by its join: narrows that to some documents. */
  among?: (ids: string[]) => Sql;
}

const byCreation = (where: Sql): BoxQuery => ({ where, sortAt: sql`d.created_at` });

const waiting = ({ userId }: Caller, stage: Sql): BoxQuery => ({
  where: sql`d.waiting_on <> '{}' AND ${userId} = ANY(d.waiting_on) AND ${stage}`,
  sortAt: sql`d.submitted_at`,
  oldestFirst: true,
});

const travels = ({ userId }: Caller) =>
  sql`(d.round > 0 AND d.traveller_ids <> '{}' AND d.traveller_ids @> ${[userId]})`;
const filedForOthers = ({ userId }: Caller) => sql`(d.filed_by_id = ${userId} AND d.filed_by_id <> d.applicant_id)`;
const authored = (caller: Caller) => sql`(d.applicant_id = ${caller.userId} OR ${filedForOthers(caller)})`;
const paysCaller = ({ userId }: Caller) => sql`(d.round > 0 AND d.payee_id = ${userId} AND d.kind <> 'travel_request')`;
const chargesCaller = ({ userId }: Caller) => sql`(d.round > 0 AND d.charge_to_id = ${userId})`;

/** The documents whose outcome the caller waits for. */
export const concernsCaller = (caller: Caller) =>
  sql`(${authored(caller)} OR ${paysCaller(caller)} OR ${travels(caller)})`;

function overseen(caller: Caller): Sql {
  const roles = caller.directory.rolesOf(caller.userId);
  if (hasAnyRole(roles, BOOKKEEPERS)) return sql`d.round > 0`;
  if (roles.includes('cashier')) return sql`d.round > 0 AND d.ever_approved`;
  return sql`d.round > 0 AND (${concernsCaller(caller)} OR ${chargesCaller(caller)})`;
}

const DECISIONS = sql`('confirmed', 'objected', 'approved', 'rejected')`;

/** Written as `e.id = (SELECT max(id) …)`, the planner would estimate one row and join whole tables despite the LIMIT. */
const IS_LATEST_DECISION = sql`(
  SELECT max(id) = e.id FROM events
  WHERE company_id = e.company_id AND subject_id = e.subject_id AND actor_id = e.actor_id AND type IN ${DECISIONS})`;

export const BOX_QUERIES: Record<Box, (caller: Caller) => BoxQuery> = {
  drafts: (caller) => byCreation(sql`d.status = 'draft' AND ${authored(caller)}`),
  mine: (caller) => byCreation(sql`(d.applicant_id = ${caller.userId} OR ${travels(caller)})`),
  filed_for_others: (caller) => {
    const served = peopleServedBy(caller);
    return byCreation(sql`(${filedForOthers(caller)} OR (d.status = 'draft' AND d.applicant_id = ANY(${served})))`);
  },
  charged_to_me: (caller) => byCreation(chargesCaller(caller)),
  paid_to_me: (caller) => byCreation(paysCaller(caller)),
  inbox: (caller) => waiting(caller, sql`d.status <> 'approved'`),
  to_pay: (caller) => waiting(caller, sql`d.status = 'approved'`),
  history: ({ userId }) => ({
    join: sql`JOIN events e ON e.company_id = d.company_id AND e.subject_id::uuid = d.id`,
    where: sql`e.actor_id = ${userId} AND e.subject = 'document' AND e.type IN ${DECISIONS} AND ${IS_LATEST_DECISION}`,
    sortAt: sql`e.at`,
    among: (ids) => sql`e.subject_id = ANY(${ids})`,
  }),
  paid: (caller) => ({ where: sql`${overseen(caller)} AND d.status IN ('paid', 'repaid')`, sortAt: sql`d.updated_at` }),
  all: (caller) => ({ where: overseen(caller), sortAt: sql`d.updated_at` }),
};
