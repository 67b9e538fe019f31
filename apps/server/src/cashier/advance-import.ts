import { randomUUID } from 'node:crypto';
import {
  BOOKKEEPERS,
  documentNumber,
  nameKeyOf,
  refusalOfAmount,
  resolvePeople,
  toDecimal,
  toMinor,
  type Language,
} from '@defray/core';
import { personPosting, type Refusal } from '@defray/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { chunk, groupBy } from 'es-toolkit';
import sql from 'sql-template-tag';
import { Balances, paidAtOf, type PaidAdvance } from '../advances/balances';
import { Charts } from '../chart/charts';
import type { DocumentEntity } from '../documents/document.entity';
import { DocumentsService } from '../documents/documents.service';
import { DraftsService } from '../documents/drafts.service';
import { LedgerService, memoOf } from '../ledger/ledger.service';
import { Directories } from '../members/directories';
import { Counters } from '../platform/database/counters';
import { Database } from '../platform/database/database';
import type { Caller } from '../platform/http/caller';
import { mapInSlices } from '../platform/slices';
import { cell, Imports, nameIn, type Columns, type ImportDefinition, type ImportPlan } from '../platform/tables';
import type { PlannedRow, TableRow, Values } from '../platform/tables';
import { Moves } from '../workflow/moves';

const COLUMNS = {
  member: {
    names: ['Member', '借款人', 'email', '邮箱', 'employee', 'name', 'holder', 'applicant', '姓名', '员工'],
    cell: cell.text(254),
    required: true,
  },
  outstanding: {
    names: ['Outstanding', '未还金额', 'balance', '余额', '借款余额', 'amount', '借款金额', '金额'],
    cell: cell.decimal(),
    required: true,
  },
  paidAt: { names: ['Paid on', '借款日期', 'paid at', 'date', '付款日期', '日期'], cell: cell.date, required: true },
  reason: {
    names: ['Reason', '借款事由', 'purpose', 'description', 'note', '事由', '用途', '摘要', '备注'],
    cell: cell.text(200),
  },
  settleBy: { names: ['Settle by', '应还日期', 'due date', 'due', '还款日期', '到期日'], cell: cell.date },
} as const satisfies Columns;

/** Other requests are served between batches. */
const OPENED_AT_ONCE = 500;

type AdvanceValues = Values<typeof COLUMNS>;
type Opening = Pick<PaidAdvance, 'applicantId' | 'amount' | 'paidAt' | 'title' | 'settleBy'>;

const keyOf = ({ applicantId, paidAt, title }: Opening) => `${applicantId} ${paidAt} ${nameKeyOf(title)}`;

function refusalOfRow({ company, today }: Caller, values: AdvanceValues, namesakes: number): Refusal | undefined {
  const about = { field: 'member', params: { value: values.member } };
  if (namesakes !== 1) return { code: namesakes === 0 ? 'holder_unknown' : 'holder_ambiguous', ...about };
  if (values.paidAt > today) return { code: 'payment_in_future', field: 'paidAt' };
  if (values.outstanding.startsWith('-')) return { code: 'amount_negative', field: 'outstanding' };
  return refusalOfAmount(values.outstanding, company.homeCurrency, 'outstanding');
}

/** Advances that were paid before the company came to Defray. Importing a file again adds none of them twice. */
@Injectable()
export class AdvanceImport implements ImportDefinition<typeof COLUMNS>, OnModuleInit {
  readonly kind = 'advances';
  readonly roles = BOOKKEEPERS;
  readonly columns = COLUMNS;

  constructor(
    private readonly db: Database,
    private readonly counters: Counters,
    private readonly imports: Imports,
    private readonly directories: Directories,
    private readonly charts: Charts,
    private readonly documents: DocumentsService,
    private readonly drafts: DraftsService,
    private readonly ledger: LedgerService,
    private readonly balances: Balances,
    private readonly moves: Moves,
  ) {}

  onModuleInit() {
    this.imports.register(this);
  }

  examples({ directory, userId, today }: Caller, language: Language): AdvanceValues[] {
    const member = directory.members.get(userId)?.email ?? '';
    return [{ member, outstanding: '2000', paidAt: today, reason: nameIn(language, ['Petty cash', '备用金']) }];
  }

  lock(caller: Caller): Promise<void> {
    return this.directories.renew(caller);
  }

  async current({ company, directory }: Caller): Promise<AdvanceValues[]> {
    return (await this.balances.owed(company.id)).map(({ applicantId, outstanding, paidAt, title, settleBy }) => ({
      member: directory.members.get(applicantId)?.email ?? '',
      outstanding: toDecimal(outstanding, company.homeCurrency),
      paidAt,
      reason: title,
      settleBy,
    }));
  }

  async plan(caller: Caller, given: TableRow<typeof COLUMNS>[]): Promise<ImportPlan> {
    const { company, directory } = caller;
    const names = [...directory.members.values()].flatMap((member) =>
      [...new Set([member.email, member.displayName].map(nameKeyOf))].map((name) => ({ name: `:${name}`, member })),
    );
    const byName = groupBy(names, ({ name }) => name);
    const paid = await this.db.rows<PaidAdvance>(sql`
      SELECT d.*, ${paidAtOf()} AS paid_at FROM documents d WHERE d.company_id = ${company.id} AND d.kind = 'advance'
        AND (d.outstanding > 0 OR EXISTS (
          SELECT FROM settlements s WHERE s.company_id = d.company_id AND s.advance_id = d.id AND NOT s.reversed))`);
    const unmatched = groupBy(paid, keyOf);

    const openings: Opening[] = [];
    const rows = await mapInSlices(given, ({ row, values }): PlannedRow => {
      const namesakes = byName[`:${nameKeyOf(values.member)}`] ?? [];
      const refusal = refusalOfRow(caller, values, namesakes.length);
      const member = namesakes[0]?.member;
      if (refusal || !member) return { row, status: 'error', label: values.member, refusal };

      const { paidAt, reason, settleBy = null } = values;
      const amount = toMinor(values.outstanding, company.homeCurrency);
      const opening = { applicantId: member.userId, amount, paidAt, title: reason ?? '', settleBy };
      const detail = [toDecimal(amount, company.homeCurrency), paidAt, reason].filter(Boolean).join(' · ');
      const words = { row, label: member.displayName, detail };
      if (amount === 0) return { ...words, status: 'skipped', refusal: { code: 'nothing_outstanding' } };

      const alike = unmatched[keyOf(opening)] ?? [];
      const same = alike.findIndex((advance) => [advance.amount, advance.outstanding].includes(amount));
      if (same >= 0) {
        alike.splice(same, 1);
        return { ...words, status: 'unchanged' };
      }
      if (alike[0])
        return {
          ...words,
          status: 'conflict',
          refusal: { code: 'advance_exists', params: { number: alike[0].number } },
        };
      openings.push(opening);
      return { ...words, status: 'new' };
    });
    const apply = async () => {
      for (const [batchIndex, batch] of chunk(openings, OPENED_AT_ONCE).entries()) {
        // Without statistics, as on a new installation, each foreign key check scans all of the company's documents.
        if (batchIndex === 1) await this.db.rows(sql`ANALYZE (SKIP_LOCKED) documents`);
        await this.open(caller, batch);
      }
    };
    return { rows, apply };
  }

  /** The company's books already hold these, so each entry only names the holder within the advances subject. */
  private async open(caller: Caller, openings: readonly Opening[]) {
    const year = caller.today.slice(0, 4);
    const first = await this.counters.next(caller.companyId, `advance ${year}`, openings.length);
    const advances = openings.map(({ paidAt, ...opening }, index): DocumentEntity & { bookedOn: string } => ({
      ...this.drafts.blank(caller, 'advance', randomUUID()),
      ...resolvePeople(opening.applicantId, {}),
      ...opening,
      number: documentNumber('advance', year, first + index),
      status: 'paid',
      round: 1,
      everApproved: true,
      payMethod: 'cash',
      outstanding: opening.amount,
      bookedOn: paidAt,
    }));
    await this.documents.insertAll(advances);

    const subjectId = (await this.charts.of(caller.company)).controlSubjectId('advances');
    const entries = advances.map((advance) => ({
      id: randomUUID(),
      kind: 'opening' as const,
      date: advance.bookedOn,
      documentId: advance.id,
      memo: memoOf(advance),
      postings: [
        { ...personPosting(subjectId, advance.amount, advance.applicantId), advanceId: advance.id },
        personPosting(subjectId, -advance.amount, null),
      ],
    }));
    await this.ledger.postAll(caller, entries);
    await this.moves.makeAll(
      caller,
      advances.map((document) => ({ document, type: 'imported', changes: {} })),
    );
  }
}
