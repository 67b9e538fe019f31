import { CURRENCIES, currencySymbol } from '@defray/core';
import { compact, dropRightWhile } from 'es-toolkit';
import { refuse } from '../platform/refused';
import { cell, type CellType, type Columns } from '../platform/tables';
import { numberMeanings } from '../platform/tables/spellings';
import { readSheet, type Sheet } from '../platform/tables/read-sheet';
import { currencyCell, currencyNamed } from '../rates/currency-names';

/** One record has one id, though Zoho may put `zcrm_` before it, and Salesforce three check letters after it. */
const recordId: CellType<string> = {
  ...cell.text(100),
  read(raw, conventions) {
    const { text, isNumber } = raw;
    if (/^\d([.,]\d+)?E\+\d+$/i.test(text) || (isNumber && text.length > 15))
      refuse('deal_id_rounded', { params: { value: text } });
    const id = text.replace(/^zcrm_/, '').replace(/^(00[156][a-zA-Z\d]{12})[A-Z][A-Z0-5]{2}$/, '$1');
    return cell.text(100).read({ text: id }, conventions);
  },
};

const CURRENCY_MARK = /[A-Z]{3}|[A-Z]{0,2}\p{Sc}|元/u;

/** The figure and, after a space, the currency's code or symbol if the cell has one. */
const markedAmount: CellType<string> = {
  ...cell.decimal(),
  read(raw, conventions) {
    const text = raw.text.normalize('NFKC').toUpperCase();
    const unmarkedText = text.replace(CURRENCY_MARK, '');
    const isNumeric = Object.values(numberMeanings(unmarkedText)).some(Boolean);
    // A non-numeric cell is passed on unchanged, so that the error quotes the original text.
    const figure = cell.decimal().read(isNumeric ? { ...raw, text: unmarkedText } : raw, conventions);
    return compact([figure, CURRENCY_MARK.exec(text)?.[0]]).join(' ');
  },
};

/** Undefined for a symbol such as $, unless it is that of the home currency. */
export const currencyMarked = (mark: string, home: string) =>
  currencyNamed(mark.replace('元', 'CNY')) ??
  CURRENCIES.find(({ code }) => [home, ''].some((at) => currencySymbol(code, at) === mark))?.code;

export const isWonStage = (stage: string) =>
  /(?<![a-z]|not )(closed)?won(?![a-z'’])|gewonnen|(?<![未不待将])(赢单|赢得|成交$|签约$)/i.test(
    stage.normalize('NFKC'),
  );

const name = cell.text(300);

export const DEAL_COLUMNS = {
  id: {
    names: [
      'Deal ID',
      '商机编号',
      'Opportunity ID',
      'Record ID',
      'Potential ID',
      'ID',
      '业务机会 ID',
      '记录 ID',
      '商机 ID',
    ],
    cell: recordId,
  },
  name: {
    names: ['Deal name', '商机名称', 'Opportunity name', 'Potential name', 'Deal', 'Name', '业务机会名称', '交易名称'],
    cell: name,
    required: 'heading',
  },
  stage: {
    names: ['Stage', '阶段', 'Deal stage', 'Stage name', 'Status', '销售阶段', '交易阶段', '商机阶段', '状态'],
    cell: name,
    required: 'heading',
  },
  won: { names: ['Won', '是否赢单', 'Is won', 'Is closed won'], cell: cell.yesNo },
  amount: {
    names: ['Amount', '金额', 'Deal amount', 'Value', '商机金额', '成交金额', '合同金额'],
    cell: markedAmount,
    required: 'heading',
  },
  currency: {
    names: ['Currency', '币种', 'Amount currency', 'Currency ISO code', 'Opportunity currency', '金额币种', '货币'],
    // Salesforce writes "USD - U.S. Dollar".
    cell: { ...currencyCell, read: (raw, given) => currencyCell.read({ text: raw.text.replace(/ - .*/, '') }, given) },
  },
  closedOn: {
    names: [
      'Close date',
      '成交日期',
      'Closing date',
      'Closed on',
      'Date',
      '结束日期',
      '结单日期',
      '关闭日期',
      '预计成交日期',
    ],
    cell: cell.date,
    required: 'heading',
  },
  account: {
    names: [
      'Account',
      '客户名称',
      'Account name',
      'Associated company (primary)',
      'Associated company',
      'Company name',
      'Company',
      'Customer name',
      'Customer',
      '客户名',
      '客户',
    ],
    cell: cell.text(2000),
  },
  accountId: {
    names: [
      'Account ID',
      '客户编号',
      'Account name ID',
      'Associated company IDs (primary)',
      'Associated company IDs',
      'Company name ID',
      'Customer name ID',
      '客户 ID',
    ],
    // HubSpot lists all of a deal's companies in one cell. Such a deal goes by its account's name.
    cell: { ...recordId, read: (raw, given) => (raw.text.includes(';') ? '' : recordId.read(raw, given)) },
  },
  owner: {
    names: [
      'Owner',
      '负责人',
      'Opportunity owner',
      'Deal owner',
      'Potential owner',
      '业务机会所有人',
      '商机所有者',
      '所有者',
    ],
    cell: name,
  },
  ownerId: { names: ['Owner ID', '负责人编号', 'Deal owner ID', 'Potential owner ID'], cell: recordId },
  ownerEmail: { names: ['Owner email', '负责人邮箱', 'Opportunity owner email', 'Deal owner email'], cell: name },
} satisfies Columns;

const textsOf = ({ cells }: Sheet['rows'][number]) => compact(cells.map(({ text }) => text));

const isFooter = (texts: string[]) =>
  texts.length === 1 || texts.every((text) => /^(total|sum|count|avg|([A-Z]{3})?\P{L}+)$/iu.test(text));

/** A Salesforce report ends in its totals, name and copyright. A grouped one names an owner or a stage only once. */
export const readDealSheet: typeof readSheet = async (bytes, recognise) => {
  const sheet = await readSheet(bytes, recognise);
  if (sheet.rows.some((row) => /^(subtotal|小计)$/i.test(textsOf(row)[0] ?? ''))) refuse('deals_grouped');
  const rows = dropRightWhile(sheet.rows, (row) => isFooter(textsOf(row)));
  return rows.length > 0 ? { ...sheet, rows } : refuse('import_no_rows');
};
