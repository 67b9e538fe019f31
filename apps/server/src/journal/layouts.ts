import type { JournalFileChoice, JournalLayout, Language, VoucherLine } from '@defray/core';
import type { Chart } from '../chart/charts';
import { nameIn, tableOf, type ExportColumn, type Table } from '../platform/tables';

export interface ExportedVoucher {
  number: number;
  date: string;
  memo: string;
  documentNumber: string | null;
  receiptCount: number;
  postings: (VoucherLine & { details?: string })[];
}

type Line = Omit<ExportedVoucher, 'postings'> &
  ExportedVoucher['postings'][number] & { position: number; currency: string; namePath: string[] };

const debit = ({ amount }: Line) => (amount.startsWith('-') ? null : amount);
const credit = ({ amount }: Line) => (amount.startsWith('-') ? amount.slice(1) : null);
const blank = () => null;

const generic = (language: Language): ExportColumn<Line>[] => {
  const heading = (english: string, chinese: string) => nameIn(language, [english, chinese]);
  return [
    [heading('Date', '日期'), (line) => line.date, 'date'],
    [heading('Voucher', '凭证号'), (line) => String(line.number), 'decimal'],
    [heading('Document', '单据编号'), (line) => line.documentNumber],
    [heading('Memo', '摘要'), (line) => line.memo],
    [heading('Subject code', '科目编码'), (line) => line.code],
    [heading('Subject', '科目名称'), (line) => line.name],
    [heading('Debit', '借方'), debit, 'decimal'],
    [heading('Credit', '贷方'), credit, 'decimal'],
    [heading('Currency', '币别'), (line) => line.currency],
    [heading('Department', '部门'), (line) => line.department],
    [heading('Project', '项目'), (line) => line.project],
    [heading('Person', '人员'), (line) => line.person],
    [heading('Details', '费用明细'), (line) => line.details ?? null],
  ];
};

const KINGDEE: ExportColumn<Line>[] = [
  ['日期', (line) => line.date, 'date'],
  ['凭证字', () => '记'],
  ['凭证号', (line) => String(line.number), 'decimal'],
  ['附件数', (line) => String(line.receiptCount), 'decimal'],
  ['分录序号', (line) => String(line.position), 'decimal'],
  ['摘要', (line) => line.memo],
  ['科目代码', (line) => line.code],
  ['科目名称', (line) => line.name],
  ['借方金额', debit, 'decimal'],
  ['贷方金额', credit, 'decimal'],
  ['客户', blank],
  ['供应商', blank],
  ['职员', (line) => line.person],
  ['项目', (line) => line.project],
  ['部门', (line) => line.department],
  ['存货', blank],
  ['数量', blank],
  ['单价', blank],
  ['原币金额', (line) => debit(line) ?? credit(line), 'decimal'],
  ['币别', ({ currency }) => (currency === 'CNY' ? 'RMB' : currency)],
  ['汇率', () => '1', 'decimal'],
];

/** Tax already has a line of its own, so Xero must add none. Its name for that depends on the country. */
const XERO_NO_TAX: Partial<Record<string, string>> = { AUD: 'BAS Excluded', GBP: 'No VAT', NZD: 'No GST' };

const XERO: ExportColumn<Line>[] = [
  // Xero tells journals apart by narration and date.
  ['*Narration', (line) => `#${line.number} ${line.memo}`],
  ['*Date', (line) => line.date, 'date'],
  ['Description', (line) => [line.name, line.project, line.person].filter(Boolean).join(', ')],
  ['*AccountCode', (line) => line.code],
  ['*TaxRate', (line) => XERO_NO_TAX[line.currency] ?? 'Tax Exempt'],
  ['*Amount', (line) => line.amount, 'decimal'],
  ['TrackingName1', (line) => line.department && 'Department'],
  ['TrackingOption1', (line) => line.department],
];

const QUICKBOOKS: ExportColumn<Line>[] = [
  ['Journal No.', (line) => String(line.number)],
  ['Journal Date', (line) => line.date, 'date'],
  ['Account Name', (line) => line.namePath.join(':')],
  ['Description', (line) => [line.memo, line.department, line.project, line.person].filter(Boolean).join(', ')],
  ['Debits', debit, 'decimal'],
  ['Credits', credit, 'decimal'],
];

const LAYOUTS: Record<JournalLayout, (language: Language) => ExportColumn<Line>[]> = {
  xlsx: generic,
  csv: generic,
  kingdee: () => KINGDEE,
  xero: () => XERO,
  quickbooks: () => QUICKBOOKS,
};

/** The account that the outside books keep for a posting: its own as posted, or the parent that it exports under. */
function accountOf(posting: VoucherLine, chart: Chart) {
  const chain = chart.chainOf(posting.subjectId).flatMap((id) => chart.subjects.get(id) ?? []);
  const level = chain.findIndex(({ exportUnderParent, parentId }) => !exportUnderParent || !parentId);
  const { code, name } = (level > 0 && chain[level]) || posting;
  return { code, name, namePath: [name, ...chain.slice(level + 1).map((parent) => parent.name)].reverse() };
}

export function journalTable(
  vouchers: readonly ExportedVoucher[],
  { layout, language }: JournalFileChoice,
  chart: Chart,
  currency: string,
): Table {
  const lines = vouchers.flatMap(({ postings, ...voucher }) =>
    postings.map((posting, index) => ({
      ...voucher,
      ...posting,
      ...accountOf(posting, chart),
      position: index + 1,
      currency,
    })),
  );
  return tableOf(LAYOUTS[layout](language), lines);
}
