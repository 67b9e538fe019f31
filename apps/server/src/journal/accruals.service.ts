import { costPostings, shiftDate, sumOf, toDecimal, toMinor } from '@defray/core';
import type { Accrual, Cost, Minor, VoucherLine } from '@defray/core';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Charts } from '../chart/charts';
import { Vouchers } from '../ledger/vouchers';
import { Database } from '../platform/database/database';
import type { Call } from '../platform/http/call';
import type { Caller } from '../platform/http/caller';
import { refuse } from '../platform/refused';
import { nameIn, type Names, type Table } from '../platform/tables';
import { journalTable, type ExportedVoucher } from './layouts';

type ClaimRow = Omit<Accrual['claims'][number], 'amount'> & { amount: Minor };

/** The ledger books a claim when it is paid. An accrual moves its cost into the period in which it was spent. */
@Injectable()
export class AccrualsService {
  constructor(
    private readonly db: Database,
    private readonly charts: Charts,
    private readonly vouchers: Vouchers,
  ) {}

  async at(caller: Caller, asOf: string): Promise<Accrual> {
    const { company } = caller;
    // A reversal counts on its own date, so a claim whose payment was reversed after `asOf` was still paid on `asOf`.
    const idsReversedLater = sql`
      SELECT payment.document_id FROM journal_entries reversal
      JOIN journal_entries payment ON payment.company_id = reversal.company_id AND payment.id = reversal.reverses_id
      WHERE reversal.company_id = ${company.id} AND reversal.reverses_id IS NOT NULL AND reversal.date > ${asOf}
        AND payment.date <= ${asOf} AND payment.document_id IS NOT NULL`;
    const owed = sql`s.company_id = ${company.id} AND s.source = 'line' AND s.expense_date <= ${asOf}
      AND (s.stage <> 'paid' OR (s.stage = 'paid' AND s.paid_on > ${asOf})) AND s.record_id NOT IN (${idsReversedLater})`;
    const [chart, costs, claims] = await Promise.all([
      this.charts.of(company),
      this.db.rows<Cost>(sql`
        SELECT s.subject_id, s.department_id, s.project_id, NULL AS person_id,
          sum(s.amount)::bigint AS amount, sum(s.tax)::bigint AS tax
        FROM cost_shares s JOIN subjects ON subjects.company_id = s.company_id AND subjects.id = s.subject_id
        WHERE ${owed} GROUP BY 1, 2, 3, subjects.code ORDER BY subjects.code, 5 DESC, 2, 3`),
      this.db.rows<ClaimRow>(sql`
        SELECT d.id, d.number, d.title, d.status, sum(s.amount)::bigint AS amount
        FROM cost_shares s JOIN documents d ON d.company_id = s.company_id AND d.id = s.record_id
        WHERE ${owed} GROUP BY d.company_id, d.id HAVING sum(s.amount) <> 0 ORDER BY d.number`),
    ]);
    const { postings } = await this.vouchers.unposted(caller, costPostings(costs, chart.controlSubjectId('input_tax')));
    return {
      total: toDecimal(sumOf(costs.map(({ amount }) => amount)), company.homeCurrency),
      postings,
      claims: claims.map((claim) => ({ ...claim, amount: toDecimal(claim.amount, company.homeCurrency) })),
    };
  }

  /** The reversal on the next day keeps a cost from counting twice once its payment is posted. */
  async table(caller: Caller, request: Call<'downloadAccrual'>['query']): Promise<Table> {
    const { asOf, language, creditCode: code, creditName: name } = request;
    const { homeCurrency } = caller.company;
    const { postings: debits, total } = await this.at(caller, asOf);
    if (debits.length === 0) refuse('nothing_to_export');

    const reversed = (line: VoucherLine) => ({
      ...line,
      amount: toDecimal(-toMinor(line.amount, homeCurrency), homeCurrency),
    });
    const owed = reversed({ subjectId: '', code, name, amount: total, department: null, project: null, person: null });
    const voucher = (date: string, memo: Names, postings: VoucherLine[]): ExportedVoucher => ({
      number: Number(date.replaceAll('-', '')),
      date,
      memo: `${nameIn(language, memo)} ${asOf}`,
      documentNumber: null,
      receiptCount: 0,
      postings,
    });
    const vouchers = [
      voucher(asOf, ['Accrual of unpaid claims', '计提未付报销'], [...debits, owed]),
      voucher(shiftDate(asOf, 1), ['Reversal of the accrual', '冲回计提'], [owed, ...debits].map(reversed)),
    ];
    return journalTable(vouchers, request, await this.charts.of(caller.company), homeCurrency);
  }
}
