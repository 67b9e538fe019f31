import { GROUPING_WORDS, PERSON_WORDS, REPORTS, say, toDecimal } from '@defray/core';
import type { Language, Minor, ReportLine, Wording } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { chunk } from 'es-toolkit';
import sql from 'sql-template-tag';
import { Database } from '../platform/database/database';
import { BlobStore } from '../platform/files/blob-store';
import type { Call } from '../platform/http/call';
import type { Caller } from '../platform/http/caller';
import { tableOf, writeTable, type ExportColumn } from '../platform/tables';
import type { ZipEntry } from '../platform/zip';
import { HEADINGS } from './report-files';
import { ReportNames, type Labeller } from './report-names';
import { ALL_TIME } from './selection';

const LONGEST_NAME = 60;
const INDEX_BATCH = 1000;

type Paid = Pick<ReportLine, 'number' | 'title' | 'invoiceNo' | 'date' | 'paidOn' | 'typeId' | 'applicantId'> & {
  amount: Minor | null;
  files: { name: string; hash: string }[];
};

type IndexRow = Paid & { path?: string; hash?: string };

/** A name that every system can unpack, and that cannot point outside its folder. */
const safeName = (name: string) =>
  [...name.replace(/[\\/:*?"<>|\p{Cc}\p{Cf}]|[. ]$/gu, '_')].slice(-LONGEST_NAME).join('');

/** A row for each file, or one for an expense without any. Only the first has the amount, so that the column sums. */
function indexRowsOf(paid: Paid): IndexRow[] {
  const folder = paid.number ?? `vendors/${safeName(paid.title)}`;
  const rows = paid.files.map(({ name, hash }, place) => ({
    ...paid,
    amount: place === 0 ? paid.amount : null,
    path: `${folder}/${hash.slice(0, 8)}-${safeName(name)}`,
    hash,
  }));
  return rows.length > 0 ? rows : [paid];
}

function indexColumns({ company }: Caller, language: Language, labelOf: Labeller): ExportColumn<IndexRow>[] {
  const words = (wording: Wording) => say(language, wording);
  return [
    [words(HEADINGS.paidOn), ({ paidOn }) => paidOn, 'date'],
    [words(HEADINGS.number), ({ number }) => number],
    [words(HEADINGS.date), ({ date }) => date, 'date'],
    [words(HEADINGS.title), ({ title }) => title],
    [words(GROUPING_WORDS.type), ({ typeId }) => labelOf(typeId).name],
    [words(PERSON_WORDS.applicant), ({ applicantId }) => labelOf(applicantId).name],
    [words(HEADINGS.invoiceNo), ({ invoiceNo }) => invoiceNo],
    [
      `${words(REPORTS.spending.amount)} (${company.homeCurrency})`,
      ({ amount }) => toDecimal(amount, company.homeCurrency),
      'decimal',
    ],
    [words({ en: 'File', zh: '文件' }), ({ path }) => path ?? words({ en: 'No receipt', zh: '无票据' })],
    ['SHA-256', ({ hash }) => hash ?? null],
  ];
}

/** The original files of what was paid in a period. */
@Injectable()
export class Archive {
  constructor(
    private readonly db: Database,
    private readonly blobs: BlobStore,
    private readonly names: ReportNames,
  ) {}

  async *entries(caller: Caller, query: Call<'downloadArchive'>['query']): AsyncIterable<ZipEntry> {
    const { from = ALL_TIME.from, to = ALL_TIME.to, language } = query;
    const columns = indexColumns(caller, language, await this.names.of(caller));
    const index = tableOf(columns, []);
    const packed = new Set<string>();
    const days = await this.db.rows<{ date: string }>(sql`
      SELECT DISTINCT date FROM journal_entries
      WHERE company_id = ${caller.companyId} AND date BETWEEN ${from} AND ${to} ORDER BY date`);

    for (const { date } of days) {
      const rows = (await this.paidOn(caller, date)).flatMap(indexRowsOf);
      for (const row of tableOf(columns, rows).rows) index.rows.push(row);
      for (const { path, hash } of rows) {
        if (!path || !hash || packed.has(path)) continue;
        packed.add(path);
        // Photos and PDFs are compressed already.
        yield { name: path, content: await this.blobs.read(hash), compress: false };
      }
    }
    const [rows = [], ...moreRows] = chunk(index.rows, INDEX_BATCH);
    yield { name: 'index.xlsx', content: writeTable({ ...index, rows, moreRows }, 'xlsx'), compress: false };
  }

  private paidOn({ companyId }: Caller, date: string) {
    return this.db.rows<Paid>(sql`
      SELECT s.*, d.number, coalesce(nullif(l.merchant, ''), p.vendor, d.title) AS title,
        coalesce(l.invoice_no, p.invoice_no) AS invoice_no, to_json(ARRAY(
          SELECT json_build_object('name', f.name, 'hash', f.hash)
          FROM jsonb_array_elements(coalesce(l.receipts, p.receipts)) WITH ORDINALITY held (receipt, place)
            JOIN files f ON f.company_id = ${companyId} AND f.id = (receipt ->> 'id')::uuid
          ORDER BY place)) AS files
      FROM (
        SELECT record_id, line_id, paid_on, expense_date AS date, type_id, applicant_id, sum(amount)::bigint AS amount,
          min(id) AS id
        FROM cost_shares WHERE company_id = ${companyId} AND stage = 'paid' AND paid_on = ${date}
        GROUP BY 1, 2, 3, 4, 5, 6 HAVING sum(amount) <> 0
      ) s
        LEFT JOIN documents d ON d.company_id = ${companyId} AND d.id = s.record_id
        LEFT JOIN expense_lines l ON l.company_id = ${companyId} AND l.id = s.line_id AND l.claim_id = s.record_id
        LEFT JOIN direct_payments p ON p.company_id = ${companyId} AND p.id = s.record_id
      ORDER BY s.id`);
  }
}
