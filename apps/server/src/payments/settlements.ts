import { balanceAfter, personPosting, refusalOfAmount, refusalOfSettling, toDecimal, toMinor } from '@defray/core';
import type { Minor, RepaymentInput, RepaymentMethod } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { groupBy } from 'es-toolkit';
import sql from 'sql-template-tag';
import { Charts } from '../chart/charts';
import type { DocumentMove } from '../documents/document-event';
import type { DocumentEntity } from '../documents/document.entity';
import { LedgerService, memoOf } from '../ledger/ledger.service';
import { Database } from '../platform/database/database';
import { rowsOf } from '../platform/database/rows-of';
import type { Caller } from '../platform/http/caller';
import { enforce } from '../platform/refused';
import { checkBookingDate } from './booking-date';
import { PayingAccounts } from './paying-accounts';

/** Something that lowered an advance's outstanding amount. */
export interface Settlement {
  entryId: string;
  advanceId: string;
  kind: 'offset' | 'repayment' | 'write_off';
  amount: Minor;
  /** What it adds to the amount due, as far as that stays between nothing and what is outstanding. */
  dueChange: Minor;
  method: RepaymentMethod | null;
  reference: string;
}

const EVENTS = { offset: 'offset', repayment: 'repaid', write_off: 'written_off' } as const;

/** The only code that settles an advance. Each method takes locked advances, and gives the moves that follow. */
@Injectable()
export class Settlements {
  constructor(
    private readonly db: Database,
    private readonly charts: Charts,
    private readonly ledger: LedgerService,
    private readonly accounts: PayingAccounts,
  ) {}

  async repay(caller: Caller, advance: DocumentEntity, input: RepaymentInput): Promise<DocumentMove[]> {
    const { homeCurrency } = caller.company;
    const { paidOn = caller.today, method, reference } = input;
    enforce(refusalOfAmount(input.amount, homeCurrency));
    const { subjectId } = (await this.accounts.sources(caller, input.payingAccountId))[method];
    const amount = toMinor(input.amount, homeCurrency);
    return this.post(caller, advance, { kind: 'repayment', amount, method, reference }, subjectId, paidOn);
  }

  async writeOff(caller: Caller, advance: DocumentEntity, reason: string): Promise<DocumentMove[]> {
    const subjectId = (await this.charts.of(caller.company)).controlSubjectId('write_offs');
    const writeOff = { kind: 'write_off', amount: advance.outstanding, method: null, reference: reason } as const;
    return this.post(caller, advance, writeOff, subjectId, caller.today);
  }

  /** For settlements that are checked and posted. An advance makes one move, however many claims offset it. */
  async apply(
    { company }: Caller,
    advances: readonly DocumentEntity[],
    settlements: readonly Settlement[],
  ): Promise<DocumentMove[]> {
    if (settlements.length === 0) return [];
    const byAdvance = groupBy(settlements, ({ advanceId }) => advanceId);
    const moves = advances.flatMap((advance): DocumentMove[] => {
      const own = byAdvance[advance.id] ?? [];
      if (!own[0]) return [];
      const { outstanding, due } = balanceAfter(advance, own);
      const status = outstanding > 0 ? 'paid' : own[0].kind === 'write_off' ? 'closed' : 'repaid';
      const note = { amount: toDecimal(advance.outstanding - outstanding, company.homeCurrency) };
      return [{ document: advance, type: EVENTS[own[0].kind], changes: { outstanding, due, status }, note }];
    });
    const rows = settlements.map((settlement) => ({ ...settlement, companyId: company.id, reversed: false }));
    await this.db.rows(sql`INSERT INTO settlements SELECT * FROM ${rowsOf('settlements', rows)}`);
    return moves;
  }

  async find({ companyId, id }: DocumentEntity, entryId: string) {
    const [settlement] = await this.db.rows<Settlement & { reversed: boolean }>(
      sql`SELECT * FROM settlements WHERE company_id = ${companyId} AND entry_id = ${entryId} AND advance_id = ${id}`,
    );
    return settlement;
  }

  /** Reverses an entry, and gives each of `advances` back what it settled. */
  async reverse(
    caller: Caller,
    advances: readonly DocumentEntity[],
    entryId: string,
    reason: string,
  ): Promise<DocumentMove[]> {
    const { company, today } = caller;
    await this.ledger.reverse(caller, entryId, reason);
    const undone = await this.db.rows<Settlement>(
      sql`UPDATE settlements SET reversed = true WHERE company_id = ${company.id} AND entry_id = ${entryId} RETURNING *`,
    );
    if (undone.length === 0) return [];
    // What is due depends on the order of settlements, so it is worked out again from those that stand.
    const standing = await this.db.rows<Settlement>(sql`
      SELECT s.* FROM settlements s JOIN journal_entries e ON e.company_id = s.company_id AND e.id = s.entry_id
      WHERE s.company_id = ${company.id} AND s.advance_id = ANY(${advances.map(({ id }) => id)}) AND NOT s.reversed
      ORDER BY e.number`);
    return advances.flatMap((advance) =>
      undone
        .filter(({ advanceId }) => advanceId === advance.id)
        .map(({ amount }): DocumentMove => {
          const own = standing.filter(({ advanceId }) => advanceId === advance.id);
          const balance = balanceAfter({ outstanding: advance.amount, due: 0 }, own);
          return {
            document: advance,
            type: 'settlement_reversed',
            changes: { ...balance, status: balance.outstanding > 0 ? 'paid' : advance.status, bookedOn: today },
            note: { amount: toDecimal(amount, company.homeCurrency) },
          };
        }),
    );
  }

  private async post(
    caller: Caller,
    advance: DocumentEntity,
    settlement: Pick<Settlement, 'amount' | 'method' | 'reference'> & { kind: 'repayment' | 'write_off' },
    debitSubjectId: string,
    date: string,
  ) {
    const { kind, amount } = settlement;
    const { id: advanceId, applicantId } = advance;
    enforce(refusalOfSettling(amount, advance, caller.company.homeCurrency, 'amount'));
    checkBookingDate(caller, date, [advance]);
    const advancesSubjectId = (await this.charts.of(caller.company)).controlSubjectId('advances');
    const postings = [
      personPosting(debitSubjectId, amount, applicantId),
      { ...personPosting(advancesSubjectId, -amount, applicantId), advanceId },
    ];
    const entryId = await this.ledger.post(caller, {
      kind,
      date,
      documentId: advanceId,
      memo: memoOf(advance),
      postings,
    });
    return this.apply(caller, [advance], [{ ...settlement, entryId, advanceId, dueChange: -amount }]);
  }
}
