import {
  mayRead,
  refusalOfAction,
  sumOf,
  toDecimal,
  type Minor,
  type OpenAdvance,
  type StatementEntry,
} from '@defray/core';
import { Injectable } from '@nestjs/common';
import { compact, pick } from 'es-toolkit';
import sql, { empty } from 'sql-template-tag';
import type { DocumentEntity } from '../documents/document.entity';
import { DocumentsService } from '../documents/documents.service';
import { Database } from '../platform/database/database';
import type { Call, Reply } from '../platform/http/call';
import type { Caller } from '../platform/http/caller';
import { pageOfAll } from '../platform/http/paging';

export type PaidAdvance = DocumentEntity & { number: string; paidAt: string };

type StatementRow = Omit<StatementEntry, 'amount' | 'claim'> & { amount: Minor; claimId: string | null };

const POSTED = sql`postings p JOIN journal_entries e ON e.company_id = p.company_id AND e.id = p.entry_id`;

/** The day on which the advance `d` was last paid out, up to `asOf`. */
export const paidAtOf = (asOf = 'infinity') => sql`(
  SELECT max(e.date) FROM journal_entries e WHERE e.company_id = d.company_id AND e.document_id = d.id
    AND e.kind IN ('advance', 'opening') AND e.reverses_id IS NULL AND e.date <= ${asOf})`;

export function presentBalance({ company, today }: Caller, advance: DocumentEntity, asOf = today) {
  const { title, travelRequestId, settleBy, outstanding, due, reserved } = advance;
  return {
    reason: title,
    travelRequestId,
    settleBy,
    outstanding: toDecimal(outstanding, company.homeCurrency),
    due: toDecimal(due, company.homeCurrency),
    reserved: toDecimal(reserved, company.homeCurrency),
    overdue: outstanding > 0 && settleBy !== null && settleBy < asOf,
  };
}

/** What members owe the company, and how that came about. */
@Injectable()
export class Balances {
  constructor(
    private readonly db: Database,
    private readonly documents: DocumentsService,
  ) {}

  /** The advances that a member, or else anyone, still owes. The oldest comes first. */
  owed(companyId: string, memberId?: string): Promise<PaidAdvance[]> {
    return this.db.rows(sql`
      SELECT d.*, ${paidAtOf()} AS paid_at FROM documents d
      WHERE d.company_id = ${companyId} AND d.outstanding > 0 ${memberId ? sql`AND d.applicant_id = ${memberId}` : empty}
      ORDER BY paid_at, d.number`);
  }

  async list(
    caller: Caller,
    { applicantId, asOf = caller.today, ...paging }: Call<'listAdvances'>['query'],
  ): Reply<'listAdvances'> {
    const { companyId, company, today } = caller;
    const isPast = asOf < today;
    const readable = isPast
      ? await this.findReadableAt(caller, asOf, applicantId)
      : (await this.owed(companyId, applicantId)).filter((advance) => mayRead(caller, advance));
    const { items, nextCursor } = pageOfAll(readable, paging);
    const present = (advance: PaidAdvance): OpenAdvance => ({
      ...pick(advance, ['id', 'number', 'applicantId', 'paidAt']),
      ...presentBalance(caller, advance, asOf),
      amount: toDecimal(advance.amount, company.homeCurrency),
      mayRepay: !isPast && !refusalOfAction('repay', caller, advance),
    });
    const total = sumOf(readable.map(({ outstanding }) => outstanding));
    return { items: items.map(present), nextCursor, total: toDecimal(total, company.homeCurrency) };
  }

  /** Read from the ledger, so that it is the advance's account there. */
  async statementOf(caller: Caller, { companyId, id, bookedOn }: DocumentEntity): Promise<StatementEntry[]> {
    if (!bookedOn) return [];
    const rows = await this.db.rows<StatementRow>(sql`
      SELECT e.id, coalesce(s.kind, e.kind) AS kind, e.date, p.amount, s.method, coalesce(s.reference, '') AS reference,
        nullif(e.document_id, p.advance_id) AS claim_id, e.posted_by_id AS recorded_by, e.reason AS reversal_reason,
        EXISTS (SELECT FROM journal_entries r WHERE r.company_id = e.company_id AND r.reverses_id = e.id) AS reversed
      FROM ${POSTED} LEFT JOIN settlements s
        ON s.company_id = e.company_id AND s.entry_id = coalesce(e.reverses_id, e.id) AND s.advance_id = p.advance_id
      WHERE p.company_id = ${companyId} AND p.advance_id = ${id} ORDER BY e.date, e.number`);
    const claims = await this.documents.findAll(companyId, compact(rows.map(({ claimId }) => claimId)));

    return rows.map(({ claimId, amount, ...row }) => {
      const claim = claims.find((candidate) => candidate.id === claimId);
      const readable = claim !== undefined && mayRead(caller, claim);
      return {
        ...row,
        amount: toDecimal(amount, caller.company.homeCurrency),
        claim: claim
          ? { id: claim.id, number: claim.number ?? '', title: readable ? claim.title : '', readable }
          : null,
      };
    });
  }

  /**
   * The ledger gives the holder, amount and balance on `asOf`, since a reversed advance can be sent back and edited.
   * What was due or reserved then is not kept.
   */
  private async findReadableAt(caller: Caller, asOf: string, memberId?: string): Promise<PaidAdvance[]> {
    const { companyId } = caller;
    const rows = await this.db.rows<PaidAdvance & { holderId: string; paidAmount: Minor; balance: Minor }>(sql`
      SELECT d.*, ${paidAtOf(asOf)} AS paid_at, past.holder_id, past.paid_amount, past.balance FROM documents d JOIN (
        SELECT p.advance_id, p.person_id AS holder_id, sum(p.amount)::bigint AS balance,
          (sum(p.amount) FILTER (WHERE e.kind IN ('advance', 'opening')))::bigint AS paid_amount
        FROM ${POSTED} WHERE p.company_id = ${companyId} AND p.advance_id IS NOT NULL AND e.date <= ${asOf}
        GROUP BY p.advance_id, p.person_id
      ) past ON past.advance_id = d.id AND past.balance > 0
      WHERE d.company_id = ${companyId} ${memberId ? sql`AND past.holder_id = ${memberId}` : empty}
      ORDER BY paid_at, d.number`);
    return rows
      .filter((advance) => mayRead(caller, advance))
      .map(({ holderId, paidAmount, balance, ...advance }) => ({
        ...advance,
        applicantId: holderId,
        amount: paidAmount,
        outstanding: balance,
        due: 0,
        reserved: 0,
      }));
  }
}
