import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { approveAll, approvedTrip, draftClaim, on, recordExpense } from '../../test';
import { staffedCompany, submitClaim, submitTrip } from '../../test';
import { startServer } from '../../test/server';

const server = await startServer();
const { admin, employee, leader, accountant, cashier, hire, typeNamed } = await staffedCompany(server.url);
const { date: today } = await recordExpense(employee);
const year = Number(today.slice(0, 4));

const department = (fields) => admin.createDepartment({ body: { name: randomUUID(), ...fields } });
const project = (fields) => admin.createProject({ body: { name: randomUUID(), ...fields } });
const allTo = (target) => ({
  allocations: [{ targetType: 'active' in target ? 'project' : 'dept', targetId: target.id, ratio: 100 }],
});
const spend = (target, amount, line = {}) => submitClaim(employee, allTo(target), { amount, ...line });
const budgetFlags = ({ flags }) => flags.filter((flag) => flag.includes('budget'));
const preview = async (charge, travelRequestId?) =>
  (await employee.checkBudgets({ body: { charges: [{ ...charge, expenseDate: today }], travelRequestId } })).budgets;
const useOf = async ({ id }, query = {}) =>
  (await accountant.listBudgets({ query })).items.find(({ targetId }) => targetId === id);
const tripToday = { estCost: 1000, start: today, end: today };
const payTripVendor = (trip, fields = {}) =>
  cashier.recordDirectPayment({
    body: { vendor: 'Bund Hotel', amount: 400, typeId: typeNamed('Hotel').id, travelRequestId: trip.id, ...fields },
  });

test('a budget warns from 80%, is over only above 100%, and never blocks', async () => {
  const sales = await department({ budgetAnnual: 1000 });
  expect(budgetFlags(await spend(sales, '799.99'))).toEqual([]);
  expect(budgetFlags(await spend(sales, '0.01'))).toEqual(['budget_warning']);
  expect(budgetFlags(await spend(sales, '200'))).toEqual(['budget_warning']);

  const draft = await draftClaim(employee, allTo(sales), { amount: '0.01' });
  const figures = [{ used: '1000.00', amount: '0.01', left: '-0.01', level: 'over', percent: 101, year }];
  expect(await preview({ departmentId: sales.id, amount: '0.01' })).toMatchObject(figures);
  expect(budgetFlags(await employee.submitDocument(on(draft)))).toEqual(['over_budget']);
  expect((await leader.getDocument(on(draft))).budgets).toMatchObject(figures);
});

test('no budget means no check, and a budget of zero is a budget', async () => {
  expect((await spend(await department(), 5000)).budgets).toEqual([]);
  expect((await spend(await project({ budget: 0 }), 1)).budgets).toMatchObject([{ level: 'over', percent: null }]);
});

test('a department’s budget goes by the expense’s year and includes those below it; a project’s is for its life', async () => {
  const [parent, atlas] = [await department({ budgetAnnual: 1000 }), await project({ budget: 1000 })];
  const child = await department({ parentId: parent.id });
  for (const target of [child, atlas]) await spend(target, 700, { date: `${year - 1}-12-31` });
  expect((await spend(child, 400)).budgets).toMatchObject([{ targetId: parent.id, used: '0.00', left: '600.00' }]);
  expect((await spend(atlas, 400)).budgets).toMatchObject([{ year: null, used: '700.00', level: 'over' }]);
  expect(await useOf(parent, { year: year - 1 })).toMatchObject({ used: '700.00' });
});

test('use is told by stage, and a draft or a withdrawn claim uses nothing', async () => {
  const sales = await department({ budgetAnnual: 1000 });
  await cashier.payDocument(on(await approveAll(await spend(sales, 100), [leader, accountant])));
  await approveAll(await spend(sales, 20), [leader, accountant]);
  await spend(sales, 3);
  await employee.withdrawDocument(on(await spend(sales, 400)));
  await draftClaim(employee, allTo(sales));
  expect(await useOf(sales)).toMatchObject({ paid: '100.00', approved: '20.00', pending: '3.00', left: '877.00' });
});

test('a trip holds its estimate under both targets, and its claim takes that place', async () => {
  const [sales, atlas] = [await department({ budgetAnnual: 1000 }), await project({ budget: 5000 })];
  const trip = await approveAll(
    await submitTrip(employee, { deptId: sales.id, projectId: atlas.id, estCost: 900, start: today, end: today }),
    [leader],
  );
  expect(budgetFlags(trip)).toEqual(['budget_warning']);

  const draft = await draftClaim(employee, { travelRequestId: trip.id }, { amount: 600 });
  const figures = [{ used: '300.00', amount: '600.00', left: '100.00' }, { left: '4100.00' }];
  expect(await preview({ departmentId: sales.id, projectId: atlas.id, amount: 600 }, trip.id)).toMatchObject(figures);
  expect((await employee.submitDocument(on(draft))).budgets).toMatchObject(figures);
});

test('of claims submitted together, those that overrun the budget cannot miss it', async () => {
  const parent = await department({ budgetAnnual: 1000 });
  const drafts = [];
  for (const month of ['01', '02', '03', '04']) {
    const claim = await spend(await department({ parentId: parent.id }), 600, { date: `${year - 1}-${month}-10` });
    drafts.push(await employee.withdrawDocument(on(claim)));
  }
  const submitted = await Promise.all(drafts.map((draft) => employee.submitDocument(on(draft))));
  expect(submitted.flatMap(budgetFlags)).toEqual(Array(3).fill('over_budget'));
});

test('an overrun alerts the leader, the head and the accountants, once for each document', async () => {
  const head = await hire('Hana Ito');
  const sales = await department({ name: 'Field sales', budgetAnnual: 100 });
  const parent = await department({ name: 'Commerce', budgetAnnual: 120, headUserId: head.id });
  await admin.updateDepartment(on(sales, { parentId: parent.id }));
  await spend(sales, 90);
  const claim = await spend(sales, 40);
  await employee.submitDocument(on(await employee.withdrawDocument(on(claim))));
  await server.deliverEvents();

  const alertsOf = async (person) =>
    (await person.listNotifications()).items.filter(
      ({ kind, params }) => kind === 'over_budget' && params.name.includes('Commerce'),
    );
  for (const person of [leader, accountant])
    expect(await alertsOf(person)).toMatchObject([
      { document: { id: claim.id }, params: { name: 'Field sales, Commerce' } },
    ]);
  expect(await alertsOf(head)).toMatchObject([{ document: null }]);
  for (const person of [employee, cashier]) expect(await alertsOf(person)).toEqual([]);
});

test('a vendor payment uses a budget until it is reversed, and alerts too', async () => {
  const booth = await project({ name: 'Booth', budget: 500 });
  const body = { vendor: 'Expo Build', amount: 600, typeId: typeNamed('Taxi').id, deptId: (await department()).id };
  const payment = await cashier.recordDirectPayment({ body: { ...body, projectId: booth.id } });
  expect(await useOf(booth)).toMatchObject({ paid: '600.00', level: 'over' });
  await server.deliverEvents();
  expect((await accountant.listNotifications()).items[0]).toMatchObject({
    kind: 'over_budget',
    params: { name: 'Booth' },
  });

  await cashier.reverseDirectPayment(on(payment, { comment: 'Paid twice' }));
  expect(await useOf(booth)).toMatchObject({ used: '0.00' });
});

test('a trip’s vendor payment uses the trip’s budgets by default', async () => {
  const [sales, atlas] = [await department({ budgetAnnual: 5000 }), await project({ budget: 5000 })];
  const trip = await approvedTrip(employee, [leader], { ...tripToday, deptId: sales.id, projectId: atlas.id });
  await payTripVendor(trip);
  for (const target of [sales, atlas])
    expect(await useOf(target)).toMatchObject({ paid: '400.00', approved: '600.00', used: '1000.00' });
});

test('a trip’s vendor payment can name another department and no project', async () => {
  const [service, atlas] = [await department(), await project()];
  const trip = await approvedTrip(employee, [leader], { ...tripToday, projectId: atlas.id });
  const targets = { deptId: service.id, projectId: null };
  expect(await payTripVendor(trip, targets)).toMatchObject(targets);
});

test('a resubmitted trip draws only what its vendor payments left of its estimate', async () => {
  const sales = await department({ budgetAnnual: 5000 });
  const trip = await approvedTrip(employee, [leader], { ...tripToday, deptId: sales.id });
  await payTripVendor(trip, { deptId: (await department()).id });
  await accountant.sendBackDocument(on(trip, { comment: 'Wrong purpose' }));
  expect((await employee.submitDocument(on(trip))).budgets).toMatchObject([
    { used: '0.00', amount: '600.00', left: '4400.00' },
  ]);
});

test('moving a cost moves the flag', async () => {
  const claim = await spend(await department({ budgetAnnual: 50 }), 100);
  const moved = await accountant.reallocateClaim(on(claim, allTo(await project({ budget: 120 }))));
  expect(budgetFlags(moved)).toEqual(['budget_warning']);
});

const sheet = (text) => ({ query: { kind: 'budget-used' }, body: Buffer.from(text) });

test('what was used before moving in counts toward the budget, once however often it is imported', async () => {
  const [west, site] = [
    await department({ name: 'West', budgetAnnual: 2000 }),
    await project({ name: 'Site', budget: 90 }),
  ];
  await department({ name: 'Field', parentId: west.id });
  const file = sheet('Budget use\n\n部门;项目;已用金额\nwest/field;;1.200,50\nWEST;;300\n;Site;40\n');
  await accountant.applyImport(file);
  await accountant.applyImport(file);
  expect(await useOf(site)).toMatchObject({ opening: '40.00', paid: '0.00', left: '50.00' });
  expect(await useOf(west, { year: year + 1 })).toMatchObject({ used: '0.00' });
  expect((await spend(west, 100)).budgets).toMatchObject([{ used: '1500.50', level: 'warning' }]);

  const exported = await accountant.exportTable({ query: { kind: 'budget-used' } });
  const { counts } = await accountant.previewImport(sheet(exported));
  expect(counts).toMatchObject({ error: 0, new: 0, changed: 0 });
});

test('an import names what it cannot place', async () => {
  for (const name of ['East', 'South']) await department({ name: 'Desk', parentId: (await department({ name })).id });
  const rows = ['Desk,,,1', 'Nowhere,,,1', 'East,Site,,1', 'East,,27,1', 'East,,,-1', 'South,,,1', 'south,,,2'];
  const preview = await accountant.previewImport(sheet(['Department,Project,Year,Used', ...rows].join('\n')));
  expect(preview.rows.flatMap(({ problems }) => problems.map(({ code }) => code))).toEqual([
    'opening_name_unclear',
    'opening_name_unknown',
    'opening_one_target',
    'opening_year',
    'amount_negative',
    'listed_twice',
  ]);
});
