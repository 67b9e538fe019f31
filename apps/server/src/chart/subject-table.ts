import { chainFrom, type Language, type Refusal, type Subject } from '@defray/core';
import { compact } from 'es-toolkit';
import { mapInSlices } from '../platform/slices';
import { cell, compareRow, type Columns, type PlannedRow, type TableRow, type Values } from '../platform/tables';
import type { Chart } from './charts';
import type { DraftChart } from './draft-chart';
import { isStarter } from './starter-packs';

// What Kingdee, Yonyou, Xero, QuickBooks, ERPNext and DATEV call these two columns.
export const CODE_NAMES = [
  'Subject code',
  '科目编码',
  '科目代码',
  '科目编号',
  'Account code',
  'Account number',
  'Account no',
  'Subject id',
  'Code',
  'Number',
  '编码',
  '代码',
  '编号',
  'Konto',
] as const;
export const SUBJECT_NAMES = ['Subject name', '科目名称', 'Account name', '会计科目', 'Kontenbeschriftung'] as const;

export const SUBJECT_COLUMNS = {
  code: { names: [...CODE_NAMES, 'Account #'], cell: cell.text(40), required: 'heading' },
  name: { names: [...SUBJECT_NAMES, 'Name', '名称', 'Full name'], cell: cell.text(100), required: true },
  parent: {
    names: [
      'Parent',
      '上级科目',
      'Parent code',
      'Parent account number',
      'Parent account',
      '上级科目编码',
      '上级编码',
      '父级科目',
    ],
    cell: cell.text(200),
  },
  exportUnderParent: { names: ['Export under parent', '按上级科目导出'], cell: cell.yesNo },
} satisfies Columns;

type Row = TableRow<typeof SUBJECT_COLUMNS>;

export const SUBJECT_EXAMPLES: Record<Language, Row['values'][]> = {
  en: [
    { code: '6400', name: 'Vehicle costs' },
    { code: '6410', name: 'Parking and tolls', parent: '6400', exportUnderParent: false },
  ],
  'zh-CN': [
    { code: '5603', name: '财务费用' },
    { code: '5603.01', name: '手续费', parent: '5603', exportUnderParent: false },
  ],
};

export const subjectValues = (
  { subjects }: Chart,
  { code, name, parentId, exportUnderParent }: Subject,
): Values<typeof SUBJECT_COLUMNS> => ({
  code,
  name,
  parent: subjects.get(parentId ?? '')?.code ?? null,
  exportUnderParent,
});

interface Entry extends Row {
  subject: Subject;
  fault?: Pick<PlannedRow, 'status' | 'refusal'>;
  remark?: Refusal;
}

/** Finds a parent by its code or its name. Of namesakes, it is the one that the child's code points to. */
function parentFinder(draft: DraftChart, entries: Entry[]) {
  const byName = (subjects: Iterable<Subject>) => {
    const only = new Map<string, Subject | null>();
    for (const subject of subjects) only.set(subject.name, only.has(subject.name) ? null : subject);
    return only;
  };
  const named = new Map([...byName(draft.chart.subjects.values()), ...byName(entries.map(({ subject }) => subject))]);
  return (child: Subject, text: string) =>
    draft.withCode(text) ?? draft.parentsByCode(child.code).find(({ name }) => name === text) ?? named.get(text);
}

/** A subject that is posted to takes no sub-subjects, so those meant for it go to the nearest one above that does. */
async function placeAll(draft: DraftChart, entries: Entry[]) {
  const { subjects } = draft.chart;
  const findParent = parentFinder(draft, entries);
  const wished = new Map<string, string | null>();

  await mapInSlices(entries, (entry) => {
    const { subject, values } = entry;
    if (values.parent === undefined && draft.stored.subjects.has(subject.id)) return;
    const isTop = values.parent === null || values.parent === '0' || values.parent === values.code;
    const parent = values.parent ? findParent(subject, values.parent) : draft.parentsByCode(subject.code)[0];
    if (!isTop && values.parent && !parent)
      entry.fault = {
        status: 'error',
        refusal: { code: 'subject_parent_unclear', field: 'parent', params: { parent: values.parent } },
      };
    const parentId = isTop || !parent ? null : parent.id;
    if (parentId === subject.parentId) return;
    wished.set(subject.id, parentId);
    // All leave their places first, or a file that turns a branch upside down would look like a loop.
    draft.move(subject, undefined);
  });

  await mapInSlices(entries, (entry) => {
    if (!wished.has(entry.subject.id)) return;
    const above = (id: string) => (wished.has(id) ? wished.get(id) : subjects.get(id)?.parentId);
    const chain = compact(chainFrom(above(entry.subject.id), above).map((id) => subjects.get(id)));
    const parent = chain.find((candidate) => draft.takesChildren(candidate));
    const refusal = draft.move(entry.subject, parent);
    if (refusal) entry.fault = { status: 'conflict', refusal: { ...refusal, field: 'parent' } };
    if (chain[0] && chain[0] !== parent)
      entry.remark = { code: 'subject_placed_beside', params: { code: chain[0].code } };
  });
}

/** Many charts write the parents' names first: `管理费用-办公费`, `Travel:Lodging`. */
const ownName = (name: string) =>
  name
    .split(/[-_:：—–]/)
    .at(-1)
    ?.trim()
    .toLowerCase();

/** The company never chose a pack's codes, so under another name such a code is another account. Gives each row's remark. */
function setStartersAside(draft: DraftChart, rows: Row[]) {
  const remarks = new Map<number, Refusal>();
  for (const { row, values } of rows) {
    const subject = draft.withCode(values.code ?? '');
    if (!subject || !isStarter(subject) || ownName(subject.name) === ownName(values.name)) continue;
    const { code, name } = draft.setAside(subject);
    remarks.set(row, { code: 'subject_set_aside', params: { code, name } });
  }
  return remarks;
}

/** In another chart the same code can mean something else, and what posts to it would go on doing so. */
function remarkOnRenaming(chart: Chart, { id, control }: Subject): Refusal | undefined {
  const holder = chart.holderOf(id);
  if (holder) return { code: 'subject_renamed_paired', params: { holder: holder.name } };
  return control ? { code: 'subject_renamed_control' } : undefined;
}

/** Some programs write every whole number with `.0`. Where no numeric code lacks it, it is no part of them. */
export function withWholeCodes<Coded extends { values: { code?: string | null } }>(rows: Coded[]): Coded[] {
  const numeric = rows.map(({ values }) => values.code ?? '').filter((code) => /^[\d.]+$/.test(code));
  if (!numeric.every((code) => /^\d+\.0$/.test(code))) return rows;
  return rows.map((row) => ({ ...row, values: { ...row.values, code: row.values.code?.replace(/\.0$/, '') } }));
}

export async function planSubjects(draft: DraftChart, rows: Row[]): Promise<PlannedRow[]> {
  const entries = new Map<string, Entry>();
  const leftOut: PlannedRow[] = [];
  const remarks = setStartersAside(draft, rows);

  await mapInSlices(rows, ({ row, values }) => {
    const { code, name, exportUnderParent } = values;
    const earlier = entries.get(draft.withCode(code ?? '')?.id ?? '');
    if (!code) leftOut.push({ row, label: name, status: 'skipped', refusal: { code: 'subject_code_missing' } });
    else if (earlier)
      leftOut.push({
        row,
        label: `${code} ${name}`,
        status: earlier.values.name === name ? 'skipped' : 'conflict',
        refusal: { code: 'listed_twice', field: 'code', params: { row: earlier.row } },
      });
    else {
      const subject = draft.set(code, {
        name,
        ...(exportUnderParent !== undefined && { exportUnderParent: exportUnderParent ?? false }),
      });
      entries.set(subject.id, { row, values, subject, remark: remarks.get(row) });
    }
  });
  await placeAll(draft, [...entries.values()]);

  const { stored, chart } = draft;
  const planned = await mapInSlices(entries.values(), ({ row, subject, fault, remark }): PlannedRow => {
    const before = stored.subjects.get(subject.id);
    const after = chart.subjects.get(subject.id) ?? subject;
    return {
      row,
      label: `${subject.code} ${subject.name}`,
      ...compareRow(SUBJECT_COLUMNS, before && subjectValues(stored, before), subjectValues(chart, after)),
      refusal: (before && before.name !== after.name && remarkOnRenaming(stored, before)) || remark,
      ...fault,
    };
  });
  return [...planned, ...leftOut];
}
