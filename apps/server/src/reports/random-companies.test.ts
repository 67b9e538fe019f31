import { dateIn, NO_ROW, PERSON_ROLES, REPORTS, shiftDate, toDecimal, toMinor } from '@defray/core';
import { groupBy, mapValues, pickBy, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { approveAll, offsetting, on, paidAdvance, recordExpense, staffedCompany, submitClaim } from '../../test';
import { startServer } from '../../test/server';
import { PaidShares } from './paid-shares';

const server = await startServer();
const today = dateIn('Asia/Shanghai', new Date());
const DAYS = ['2026-01-01', '2026-01-31', '2026-02-01', '2026-02-15', '2026-02-28', '2026-04-30'];
const LIMIT = 30_000;

const [money, minor] = [(amount) => toDecimal(amount, 'CNY'), (amount = '0') => toMinor(amount, 'CNY')];
const oneOf = (values) => fc.constantFrom(...values);
const sometimes = (values) => fc.oneof({ arbitrary: fc.constant(undefined), weight: 3 }, oneOf(values));
/** In fours, so that quarters of it need no rounding. */
const amountFrom = (min: number, max: number) => fc.integer({ min, max }).map((fourths) => fourths * 4);

/** A company that acts through the API, and writes down in `costs` what a person with a pencil would. */
async function company() {
  const staff = await staffedCompany(server.url);
  const { admin, leader, accountant, cashier, hire } = staff;
  const top = await admin.createDepartment({ body: { name: 'Top' } });
  const below = await admin.createDepartment({ body: { name: 'Below', parentId: top.id } });
  const project = await admin.createProject({ body: { name: 'Atlas' } });
  const departmentIds = [top.id, below.id, below.id];
  const people = [];
  for (const [index, departmentId] of departmentIds.entries())
    people.push(await hire(`P${index}`, { departmentId, leaderUserId: index === 2 ? admin.id : leader.id }));
  const types = ['Taxi', 'Meals'].map(staff.typeNamed);
  for (const type of types) await accountant.updateExpenseType(on(type, { perItemLimit: money(LIMIT) }));
  const advance = await paidAdvance(staff, people[0], '99999');
  const costs = [];
  const reversed = (cost) => ({ ...cost, paidOn: today, amount: -cost.amount, over: -cost.over });

  async function claim({ applicant, chargeTo, lines, refund, isSplit, fate, paidOn }) {
    const all = refund ? [...lines, { ...lines[0], amount: -refund }] : lines;
    const lineIds = [];
    for (const { amount, date, type } of all)
      lineIds.push(
        (await recordExpense(applicant, { amount: money(amount), date, typeId: type.id, overReason: 'Fair' })).id,
      );
    const allocations = [
      { targetType: 'dept', targetId: top.id, ratio: 25 },
      { targetType: 'project', targetId: project.id, ratio: 75 },
    ];
    const bearers = isSplit
      ? [
          { part: 0.25, department: top.id },
          { part: 0.75, project: project.id },
        ]
      : [{ part: 1, department: departmentIds[people.indexOf(chargeTo)] }];
    const own = all.flatMap(({ amount, date, type }) =>
      bearers.map(({ part, ...bearer }) => ({
        ...{ ...bearer, date, type: type.id, subject: type.subjectId },
        ...{ applicant: applicant.id, payee: applicant.id, chargeTo: chargeTo.id },
        ...{ amount: amount * part, over: Math.max(0, amount - LIMIT) * part },
      })),
    );
    const as = (kind, fields = {}) => own.map((cost) => ({ ...cost, kind, ...fields }));

    const document = await submitClaim(applicant, {
      lineIds,
      chargeToId: chargeTo.id,
      ...(isSplit && { allocations }),
    });
    if (fate === 'withdrawn') return applicant.withdrawDocument(on(document));
    if (fate !== 'pending') await approveAll(document, [admin, leader, accountant]);
    if (fate === 'pending' || fate === 'approved') return costs.push(...as(fate));
    await cashier.payDocument(
      on(document, { paidOn, ...(applicant === people[0] && paidOn === today && offsetting(advance, '1')) }),
    );
    costs.push(...as('paid', { paidOn }));
    if (fate === 'paid') return;
    await cashier.reversePayment(on(document, { comment: 'Bounced' }));
    costs.push(...as('paid').map(reversed), ...as('approved'));
  }

  async function vendorPayment({ amount, type, date, isReversed }) {
    const body = { vendor: 'Acme', amount: money(amount), typeId: type.id, deptId: below.id, projectId: project.id };
    const payment = await cashier.recordDirectPayment({ body: { ...body, paidAt: date } });
    const where = { type: type.id, subject: type.subjectId, department: below.id, project: project.id };
    const cost = { ...where, kind: 'vendor', vendor: 'acme', date, paidOn: date, amount, over: 0 };
    if (isReversed) await cashier.reverseDirectPayment(on(payment, { comment: 'Twice' }));
    costs.push(cost, ...(isReversed ? [reversed(cost)] : []));
  }

  const spend = { amount: amountFrom(1000, 15_000), date: oneOf(DAYS), type: oneOf(types) };
  const claims = fc.record({
    ...{
      applicant: oneOf(people),
      chargeTo: oneOf(people),
      isSplit: fc.boolean(),
      paidOn: oneOf([today, today, ...DAYS]),
    },
    lines: fc.array(fc.record(spend), { minLength: 1, maxLength: 2 }),
    refund: fc.option(amountFrom(1, 500), { freq: 2 }),
    fate: oneOf(['paid', 'paid', 'paid', 'reversed', 'approved', 'pending', 'withdrawn']),
  });

  async function act(seed: number) {
    const some = (arbitrary, numRuns) => fc.sample(arbitrary, { seed, numRuns, unbiased: true });
    for (const each of some(claims, 8)) await claim(each);
    for (const each of some(fc.record({ ...spend, isReversed: fc.boolean() }), 2)) await vendorPayment(each);
  }
  return { ...staff, top, below, project, people, types, costs, act };
}

test.each([1, 2])(
  'in random company %i every report, and every list behind one, is a plain sum',
  async (number) => {
    const { accountant, leader, top, below, project, people, types, costs, act } = await company();
    const reach = new Map([
      [leader, people.slice(0, 2)],
      [people[2], [people[2]]],
    ]);

    function plainSums(who, query, from = '0', to = '9') {
      const { report, by, basis, include, personAs, typeId, departmentId, projectId, personId } = query;
      const dayOf = (cost) => (basis === 'payment' && cost.paidOn) || cost.date;
      const counted = costs.filter(
        (cost) =>
          (report === 'vendors' ? cost.kind === 'vendor' : cost.kind === 'paid' || include.includes(cost.kind)) &&
          (reach.get(who)?.some(({ id }) => id === cost.applicant || id === cost.chargeTo) ?? true) &&
          dayOf(cost) >= from &&
          dayOf(cost) <= to &&
          (!typeId || cost.type === typeId) &&
          (!departmentId || [departmentId, below.id].includes(cost.department)) &&
          (!projectId || cost.project === projectId) &&
          (!personId || cost[personAs] === personId),
      );
      const keyOf = (cost) =>
        by === 'month' ? `${dayOf(cost).slice(0, 7)}-01` : cost[by === 'person' ? personAs : by];
      const sumOf = (own) => sumBy(own, (cost) => (report === 'over_standard' ? cost.over : cost.amount));
      return pickBy(
        mapValues(
          groupBy(counted, (cost) => keyOf(cost) ?? NO_ROW),
          sumOf,
        ),
        Boolean,
      );
    }

    async function linesOf(who, query, cursor?: string) {
      const { items, nextCursor } = await who.listReportLines({ query: { ...query, limit: 4, cursor } });
      return nextCursor ? [...items, ...(await linesOf(who, query, nextCursor))] : items;
    }

    const day = oneOf([...DAYS, shiftDate(today, -1), today]);
    const spans = fc.tuple(day, day).map((days) => days.sort());
    const queries = oneOf(['spending', 'spending', 'vendors', 'over_standard']).chain((report) =>
      fc.record({
        report: fc.constant(report),
        by: oneOf(REPORTS[report].groupings),
        basis: oneOf(report === 'vendors' ? ['payment'] : ['payment', 'expense']),
        include: fc.subarray(['approved', 'pending', 'vendor']).map(String),
        personAs: oneOf(PERSON_ROLES),
        typeId: sometimes(types.map(({ id }) => id)),
        departmentId: sometimes([top.id, below.id]),
        projectId: sometimes([project.id]),
        personId: sometimes(people.map(({ id }) => (report === 'vendors' ? undefined : id))),
      }),
    );
    const readers = oneOf([accountant, accountant, ...reach.keys()]);
    const agrees = fc.asyncProperty(
      readers,
      queries,
      fc.option(spans, { freq: 2 }),
      spans,
      async (who, chosen, span, earlier) => {
        const query = {
          ...chosen,
          ...(span && { from: span[0], to: span[1], compareFrom: earlier[0], compareTo: earlier[1] }),
        };
        const expected = plainSums(who, query, query.from, query.to);
        const totalOf = (sums) => sumBy(Object.values(sums), Number);
        const { rows, total, against } = await who.getReport({ query });
        expect(
          pickBy(Object.fromEntries(rows.map(({ id, amount }) => [id ?? NO_ROW, minor(amount)])), Boolean),
        ).toEqual(expected);
        expect([minor(total), minor(against)]).toEqual([
          totalOf(expected),
          span ? totalOf(plainSums(who, query, ...earlier)) : 0,
        ]);
        for (const { id, amount } of rows.slice(-1))
          expect(sumBy(await linesOf(who, { ...query, row: id ?? NO_ROW }), (line) => minor(line.amount))).toBe(
            minor(amount),
          );
      },
    );

    // The second round adds to days that are in memory already.
    for (const round of [1, 2]) {
      await act(fc.readConfigureGlobal().seed + number * 10 + round);
      await fc.assert(agrees, { numRuns: 5, unbiased: true });
      await server.app.get(PaidShares).catchUp();
      await fc.assert(agrees, { numRuns: 50, unbiased: true });
    }

    const query = { by: 'department', include: 'approved,pending,vendor' };
    const own = plainSums(accountant, query);
    const { rows } = await accountant.getReport({ query: { ...query, rollUp: 'true' } });
    expect(rows.filter(({ id }) => id)).toMatchObject([
      { id: top.id, depth: 0, amount: money(own[top.id] + own[below.id]) },
      { id: below.id, depth: 1, amount: money(own[below.id]) },
    ]);
  },
  120_000,
);
