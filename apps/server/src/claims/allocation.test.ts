import { expect, test } from 'vitest';
import { approveAll, draftClaim, on, recordExpense, staffedCompany, submitClaim } from '../../test';
import { startServer } from '../../test/server';

const server = await startServer();

async function company(settings?) {
  const staff = await staffedCompany(server.url, settings);
  const department = async (name) => (await staff.admin.createDepartment({ body: { name } })).id;
  const [sales, support, legal] = [
    await department('Sales'),
    await department('Support'),
    await department('Legal'),
  ].map((targetId) => ({ targetType: 'dept', targetId }));
  const atlas = { targetType: 'project', targetId: (await staff.admin.createProject({ body: { name: 'Atlas' } })).id };
  return { ...staff, sales, support, legal, atlas };
}

const { admin, employee, leader, accountant, cashier, sales, support, legal, atlas, ...staff } = await company();
const amountsOf = ({ allocations }) => allocations.map(({ amount }) => amount);
const byRatio = (...ratios) => ratios.map((ratio, at) => ({ ...[sales, atlas, support][at], ratio }));
const byAmount = (...amounts) => amounts.map((amount, at) => ({ ...[sales, atlas, support][at], amount }));

test('a wrong total saves as a draft and blocks submit, and the right one reaches the ledger and the reports', async () => {
  const draft = await draftClaim(employee, { allocations: byRatio(60, 30) }, { amount: '1000' });
  expect(draft).toMatchObject({ allocationMode: 'whole', allocations: [{ ratio: '60' }, { amount: '300.00' }] });
  await expect(employee.submitDocument(on(draft))).rejects.toMatchObject({
    status: 422,
    detail: 'Allocation must total 100%',
  });

  await employee.updateClaim(on(draft, { allocations: byRatio(60, 40) }));
  const paid = await cashier.payDocument(
    on(await approveAll(await employee.submitDocument(on(draft)), [leader, accountant])),
  );
  expect(amountsOf(paid)).toEqual(['600.00', '400.00']);
  const { rows } = await accountant.getSpendingReport({ query: { by: 'project' } });
  expect(rows).toContainEqual(expect.objectContaining({ id: atlas.targetId, amount: '400.00' }));
});

test('C5: yen split four ways', async () => {
  const yen = await company({ homeCurrency: 'JPY' });
  const allocations = [yen.sales, yen.support, yen.legal, yen.atlas].map((target) => ({ ...target, ratio: 25 }));
  expect(amountsOf(await submitClaim(yen.employee, { allocations }, { amount: 103 }))).toEqual([
    '26',
    '26',
    '26',
    '25',
  ]);
  expect(amountsOf(await submitClaim(yen.employee, { allocations }, { amount: 2 }))).toEqual(['1', '1', '0', '0']);
});

test('C33: each line is split by itself', async () => {
  const first = await recordExpense(employee, { amount: '1000', allocations: byAmount(200, 300) });
  const second = await recordExpense(employee, { amount: '14.84', allocations: byRatio(37.5, 62.5) });
  expect(amountsOf(second)).toEqual(['5.57', '9.27']);
  const draft = await draftClaim(employee, { lineIds: [first.id, second.id] });
  expect(draft.allocationMode).toBe('perLine');
  await expect(employee.submitDocument(on(draft))).rejects.toMatchObject({
    detail: 'Allocation is 500.00 short of the total',
    params: { lineId: first.id },
  });

  await employee.saveLine(on(first, { amount: '1000', typeId: first.typeId, allocations: byAmount(200, 300, 500) }));
  expect(amountsOf(await employee.submitDocument(on(draft)))).toEqual(['205.57', '309.27', '500.00']);
});

test('switching the mode keeps what was entered in the other', async () => {
  const draft = await draftClaim(employee, { allocations: byRatio(50, 50) }, { allocations: byAmount(10, 90) });
  expect(amountsOf(await employee.updateClaim(on(draft, { allocationMode: 'perLine' })))).toEqual(['10.00', '90.00']);
  expect(amountsOf(await employee.updateClaim(on(draft, { allocationMode: 'whole' })))).toEqual(['50.00', '50.00']);
});

test('an archived or foreign target, mixed entries and half a cent are refused', async () => {
  await admin.updateDepartment(on({ id: legal.targetId }, { archived: true }));
  const refused = (allocations) => submitClaim(employee, { allocations }).catch(({ code }) => code);
  expect(await refused([{ ...legal, ratio: 100 }])).toBe('department_unknown');
  expect(await refused([{ ...(await company()).atlas, ratio: 100 }])).toBe('project_unknown');
  expect(await refused([...byRatio(50), { ...atlas, amount: 50 }])).toBe('malformed');
  expect(await refused(byAmount('50.005', '49.995'))).toBe('amount_precision');
});

test('an accountant changes the allocation until payment, and the timeline has before and after', async () => {
  const claim = await approveAll(await submitClaim(employee, { allocations: byRatio(100) }), [leader, accountant]);
  const change = on(claim, { allocations: byAmount(70, 30), comment: 'Project work' });
  await expect(employee.reallocateClaim(change)).rejects.toMatchObject({ status: 403 });
  await expect(accountant.reallocateClaim(on(claim, { allocations: byAmount(70, 40) }))).rejects.toMatchObject({
    code: 'allocation_over',
  });

  const changed = await accountant.reallocateClaim(change);
  expect(changed.status).toBe('approved');
  expect(changed.timeline.at(-1)).toMatchObject({
    comment: 'Project work',
    changes: [{ field: 'allocation', before: 'Sales 100.00', after: 'Sales 70.00 · Atlas 30.00' }],
  });
  const lines = [{ id: claim.lines[0].id, allocations: byRatio(10, 90) }];
  await accountant.reallocateClaim(on(claim, { lines }));
  expect(await cashier.payDocument(on(claim))).toMatchObject({
    allocationMode: 'perLine',
    allocations: [{ amount: '10.00' }, { amount: '90.00' }],
  });
  await expect(accountant.reallocateClaim(change)).rejects.toMatchObject({ code: 'wrong_status' });
});

test('entered amounts keep their proportions when an approver lowers or strikes a line', async () => {
  const lineIds = [(await recordExpense(employee, { amount: 200 })).id, (await recordExpense(employee)).id];
  const whole = await submitClaim(employee, { lineIds, allocations: byAmount(100, 200) });
  const struck = await leader.strikeLine({
    params: { id: whole.id, lineId: lineIds[0] },
    body: { comment: 'Private' },
  });
  expect(amountsOf(struck)).toEqual(['33.33', '66.67']);

  const { id, lines } = await submitClaim(employee, {}, { allocations: byAmount(25, 25, 50) });
  const body = { amount: '80.02', comment: 'Less the minibar' };
  const lowered = await leader.lowerLine({ params: { id, lineId: lines[0].id }, body });
  for (const split of [lowered, lowered.lines[0]]) expect(amountsOf(split)).toEqual(['20.01', '20.00', '40.01']);
});

test('a submitted claim stays with its department when the person moves and a line is recoded', async () => {
  const mover = await staff.hire('Mo Reyes', { departmentId: sales.targetId });
  const claim = await submitClaim(mover);
  await admin.updateMember({ params: { userId: mover.id }, body: { departmentId: support.targetId } });
  const params = { id: claim.id, lineId: claim.lines[0].id };
  const recoded = await accountant.recodeLine({ params, body: { typeId: staff.typeNamed('Taxi').id } });
  expect(recoded.allocations).toMatchObject([sales]);
});
