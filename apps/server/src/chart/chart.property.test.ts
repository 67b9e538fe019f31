import { CONTROLS, type ExpenseType, type Subject } from '@defray/core';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { approveAll, foundCompany, on, signUp, submitClaim } from '../../test';
import { startServer } from '../../test/server';

const server = await startServer();
const admin = await signUp(server.url, 'Ada Moreno');

interface Picks {
  type: ExpenseType;
  other: ExpenseType;
  subject: Subject;
  codeOf: (type: ExpenseType) => string | undefined;
  /** Small, so that names and codes often collide. */
  n: number;
  unpaid: Awaited<ReturnType<typeof submitClaim>>[];
}

const importRows = (kind: 'subjects' | 'expense-types', ...rows: unknown[][]) =>
  admin.applyImport({ query: { kind }, body: Buffer.from(rows.join('\n')) });
const submit = ({ type }: Picks) => submitClaim(admin, { payMethod: 'cash' }, { typeId: type.id, quantity: '3' });

const STEPS: Record<string, (picks: Picks) => Promise<unknown>> = {
  createSubject: ({ subject, n }) =>
    admin.createSubject({ body: { code: `0${n}`, name: 'New', parentId: n % 2 ? subject.id : null } }),
  createType: ({ subject, n }) => admin.createExpenseType({ body: { name: `Type ${n}`, subjectId: subject.id } }),
  createPair: ({ n }) =>
    admin.createExpenseType({ body: { name: `Type ${n}`, subject: { code: `7${n}`, name: 'New' } } }),
  remap: ({ type, subject }) => admin.updateExpenseType(on(type, { subjectId: subject.id })),
  swap: ({ type, other }) => admin.updateExpenseType(on(type, { subjectId: other.subjectId, swapWith: other.id })),
  toggleType: ({ type }) => admin.updateExpenseType(on(type, { archived: !type.archived })),
  toggleSubject: ({ subject }) => admin.updateSubject(on(subject, { archived: !subject.archived })),
  recode: ({ type, n }) => admin.updateSubject(on({ id: type.subjectId }, { code: `8${n}`, name: `Name ${n}` })),
  move: ({ type, subject }) => admin.updateSubject(on({ id: type.subjectId }, { parentId: subject.id })),
  setControl: ({ subject, n }) => admin.updateSubject(on(subject, { control: CONTROLS[n % CONTROLS.length] })),
  importSubjects: ({ subject, n }) =>
    importRows('subjects', ['Code', 'Name', 'Parent'], [subject.code, `Name ${n}`, ''], [`0${n}`, 'New', subject.code]),
  importTypes: ({ type, other, subject, codeOf, n }) =>
    importRows(
      'expense-types',
      ['Type', 'Code'],
      [type.name, codeOf(other)],
      [other.name, [codeOf(type), subject.code, `9${n}`][n % 3]],
    ),
  submit: async (picks) => picks.unpaid.push(await submit(picks)),
  pay: async (picks) => admin.payDocument(on(await approveAll(picks.unpaid.shift() ?? (await submit(picks)), [admin]))),
};

const step = fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.nat(99), fc.nat(99), fc.nat(99), fc.nat(19));

async function readChart() {
  const [types, subjects] = await Promise.all([admin.listExpenseTypes(), admin.listSubjects()]);
  return { types: types.items, subjects: subjects.items };
}

const readHistory = async () => [
  ...(await server.db.rows(sql`SELECT * FROM postings WHERE company_id = ${admin.companyId}`)),
  ...(await server.db.rows(sql`
    SELECT id, subject_id, home_amount FROM expense_lines WHERE company_id = ${admin.companyId} AND subject_id IS NOT NULL`)),
];

function expectOneToOne({ types, subjects }: Awaited<ReturnType<typeof readChart>>, awaitedIds: unknown[]) {
  const inUse = subjects.filter(({ archived }) => !archived);
  const leaves = inUse.filter(({ id }) => !inUse.some(({ parentId }) => parentId === id));
  const pairedIds = types.map(({ subjectId }) => subjectId);

  expect(new Set(pairedIds).size).toBe(types.length);
  expect(leaves.filter(({ control }) => !control).map(({ id }) => id)).toEqual(
    expect.arrayContaining([...pairedIds, ...awaitedIds]),
  );
  expect(leaves.flatMap(({ control }) => control ?? []).sort()).toEqual([...CONTROLS].sort());
}

test(
  'no run of changes breaks one to one, or changes a submitted expense or a voucher',
  { timeout: 180_000 },
  async () => {
    const succeeded = new Set<string>();
    const property = fc.asyncProperty(fc.array(step, { minLength: 40, maxLength: 40 }), async (steps) => {
      await foundCompany(admin);
      await importRows(
        'subjects',
        ['Code', 'Name'],
        ...Array.from({ length: 20 }, (_, index) => [5000 + index, 'Free']),
      );
      const unpaid: Picks['unpaid'] = [];
      let [chart, history] = [await readChart(), await readHistory()];

      for (const [name, first, second, third, n] of [['pay', 0, 0, 0, 0] as const, ...steps]) {
        const { types, subjects } = chart;
        const refusal = await STEPS[name]({
          type: types[first % types.length],
          other: types[second % types.length],
          subject: subjects[third % subjects.length],
          codeOf: ({ subjectId }) => subjects.find(({ id }) => id === subjectId)?.code,
          n,
          unpaid,
        }).then(
          () => void succeeded.add(name),
          (error) => error,
        );

        const before = { chart, history };
        [chart, history] = [await readChart(), await readHistory()];
        if (refusal) expect([refusal.status, chart]).toEqual([expect.toBeOneOf([409, 422]), before.chart]);
        expectOneToOne(
          chart,
          unpaid.map(({ lines }) => lines[0].subjectId),
        );
        expect(history).toEqual(expect.arrayContaining(before.history));
      }
    });
    await fc.assert(property, { numRuns: 5, endOnFailure: true });
    expect([...succeeded]).toEqual(expect.arrayContaining(['createPair', 'swap', 'toggleType', 'importTypes', 'pay']));
  },
);
