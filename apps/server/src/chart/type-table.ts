import { randomUUID } from 'node:crypto';
import { TYPE_DEFAULTS, TYPE_ICONS, type ExpenseType, type Language, type Refusal } from '@defray/core';
import { attempt, mapValues, pick, zipObject } from 'es-toolkit';
import type { BeforeAndAfter } from '../platform/events/events';
import type { Caller } from '../platform/http/caller';
import { Refused } from '../platform/refused';
import { mapInSlices } from '../platform/slices';
import { cell, compareRow, type Columns, type Names, type PlannedRow, type TableRow } from '../platform/tables';
import { readType } from './chart-store';
import type { Chart } from './charts';
import type { DraftChart } from './draft-chart';
import { presentType } from './present-type';
import { CODE_NAMES, SUBJECT_NAMES } from './subject-table';

const SETTING_COLUMNS = {
  perItemLimit: { names: ['Limit per item', '单笔限额', 'Per item limit'], cell: cell.decimal() },
  perDayLimit: { names: ['Limit per day', '每日限额', 'Per day limit'], cell: cell.decimal() },
  entry: {
    names: ['Entered as', '填报方式'],
    cell: cell.choice({
      amount: ['Amount', '金额'],
      quantity: ['Quantity', '数量'],
      nights: ['Nights', '按晚'],
      days: ['Days', '按天'],
    }),
  },
  unitRate: { names: ['Rate', '单价'], cell: cell.decimal(4) },
  unit: { names: ['Unit', '单位'], cell: cell.text(20) },
  receiptAbove: { names: ['Receipt required above', '须附票据的起点金额'], cell: cell.decimal() },
  invoiceNoAbove: { names: ['Invoice number required above', '须填发票号码的起点金额'], cell: cell.decimal() },
  taxDeductible: { names: ['Tax deductible', '进项税可抵扣'], cell: cell.yesNo },
  hint: { names: ['Hint', '填报提示'], cell: cell.text(300) },
  icon: {
    names: ['Icon', '图标'],
    cell: cell.choice(
      zipObject(
        [...TYPE_ICONS],
        TYPE_ICONS.map((icon): Names => [icon, icon]),
      ),
    ),
  },
  colour: {
    names: ['Colour', '颜色', 'Color'],
    cell: cell.choice({
      accent: ['Green', '绿色'],
      info: ['Blue', '蓝色'],
      warning: ['Amber', '黄色'],
      danger: ['Red', '红色'],
      violet: ['Violet', '紫色'],
    }),
  },
} satisfies Columns;

type Setting = keyof typeof SETTING_COLUMNS;

export const TYPE_COLUMNS = {
  name: {
    names: ['Expense type', '费用类型', 'Category', 'Type', 'Name', '费用类别', '费用名称', '名称'],
    cell: cell.text(100),
    required: true,
  },
  code: { names: [...CODE_NAMES, 'GL code'], cell: cell.text(40) },
  subjectName: { names: SUBJECT_NAMES, cell: cell.text(100) },
  ...SETTING_COLUMNS,
} satisfies Columns;

type Row = TableRow<typeof TYPE_COLUMNS>;

export const TYPE_EXAMPLES: Record<Language, Row['values'][]> = {
  en: [
    {
      name: 'Parking',
      code: '6410',
      subjectName: 'Parking and tolls',
      perDayLimit: '60',
      receiptAbove: '0',
      icon: 'car',
    },
    { name: 'Bicycle', code: '6420', subjectName: 'Cycling allowance', entry: 'quantity', unitRate: '0.2', unit: 'km' },
  ],
  'zh-CN': [
    { name: '停车费', code: '5602.21', subjectName: '停车过路费', perDayLimit: '60', receiptAbove: '0', icon: 'car' },
    { name: '加班餐补', code: '5602.22', subjectName: '误餐补助', entry: 'quantity', unitRate: '30', unit: '次' },
  ],
};

export function typeValues({ subjects }: Chart, type: ExpenseType): Row['values'] {
  const subject = subjects.get(type.subjectId);
  const settings = pick(type, Object.keys(SETTING_COLUMNS) as Setting[]);
  return { ...settings, name: type.name, code: subject?.code, subjectName: subject?.name };
}

function subjectIdFor(draft: DraftChart, { name, code, subjectName }: Row['values'], before: ExpenseType | null) {
  if (!code) return before?.subjectId ?? '';
  const known = draft.withCode(code);
  const subject = draft.set(code, { name: subjectName ?? known?.name ?? name });
  if (!known)
    draft.move(
      subject,
      draft.parentsByCode(code).find((parent) => draft.takesChildren(parent)),
    );
  return subject.id;
}

/** An empty cell sets the plain value, and a rate needs no other word that the type is paid by quantity. */
function settingsOf({ name, code, subjectName, ...given }: Row['values']) {
  const settings = mapValues(given, (value, key) => value ?? TYPE_DEFAULTS[key]) as Partial<Pick<ExpenseType, Setting>>;
  return given.unitRate && !given.entry ? { ...settings, entry: 'quantity' as const } : settings;
}

function refusalOfSettings(caller: Caller, type: ExpenseType): Refusal | undefined {
  if (!type.subjectId) return { code: 'subject_required', field: 'code' };
  const [error] = attempt(() => readType(caller, type));
  if (error instanceof Refused) return error.refusal;
  if (error) throw error;
  return undefined;
}

/** A row finds its type by name. All rows count at once, so a file may swap subjects. */
export async function planTypes(caller: Caller, draft: DraftChart, rows: Row[]) {
  const { stored, chart } = draft;
  const inUse = [...stored.types.values()].filter(({ archived }) => !archived);
  const byName = new Map(inUse.map((type) => [type.name.toLowerCase(), presentType(caller, type)]));
  let order = stored.types.size;

  const entries = await mapInSlices(rows, ({ row, values }) => {
    const before = byName.get(values.name.toLowerCase()) ?? null;
    const start = before ?? { ...TYPE_DEFAULTS, id: randomUUID(), name: values.name, order: order++ };
    return { row, before, after: { ...start, ...settingsOf(values), subjectId: subjectIdFor(draft, values, before) } };
  });

  const moving = new Set(
    entries.filter(({ before, after }) => before?.subjectId !== after.subjectId).map(({ after }) => after.id),
  );
  const rowsByName = new Map<string, number>();
  const takers = new Map<string, string>();

  function conflictOf({ row, after: { id, name, subjectId } }: (typeof entries)[number]): Refusal | undefined {
    const [earlier, holder] = [rowsByName.get(name.toLowerCase()), takers.get(subjectId)];
    if (earlier) return { code: 'listed_twice', field: 'name', params: { row: earlier } };
    rowsByName.set(name.toLowerCase(), row);
    if (!moving.has(id)) return undefined;
    if (holder) return { code: 'subject_taken', field: 'code', params: { holder } };
    takers.set(subjectId, name);
    const refusal = chart.refusalOfPairing(subjectId, (other) => moving.has(other.id));
    return refusal && { ...refusal, field: 'code' };
  }

  const revisions: BeforeAndAfter<ExpenseType>[] = [];
  const planned = await mapInSlices(entries, (entry): PlannedRow => {
    const { row, before, after } = entry;
    const values = typeValues(chart, after);
    const shown = { row, label: after.name, detail: `${values.code ?? ''} ${values.subjectName ?? ''}`.trim() };
    const fault = refusalOfSettings(caller, after);
    const refusal = fault ?? conflictOf(entry);
    if (refusal) return { ...shown, refusal, status: fault ? 'error' : 'conflict' };

    const compared = compareRow(
      TYPE_COLUMNS,
      before ? typeValues(stored, before) : undefined,
      typeValues(chart, presentType(caller, readType(caller, after))),
    );
    if (compared.status !== 'unchanged') revisions.push({ before, after });
    return { ...shown, ...compared };
  });
  return { rows: planned, revisions };
}
