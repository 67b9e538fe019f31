import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { draftClaim, foundCompany, on, signUp, staffedCompany } from '../../test';
import { startServer } from '../../test/server';

const server = await startServer();
const { company, admin, leader, employee, hire } = await staffedCompany(server.url);

describe('companies', () => {
  test('a new company works at once', async () => {
    const { admin: founder, company: created } = await foundCompany(await signUp(server.url, 'Founder'));
    expect(created.roles).toContain('admin');
    expect(await founder.getHome()).toMatchObject({ toApprove: 0, toPay: 0, drafts: 0, setup: { invited: false } });
    expect((await founder.listDepartments()).items).toHaveLength(1);
    expect((await founder.listFlows()).items).toHaveLength(3);
    const { items: types } = await founder.listExpenseTypes();
    expect(types.length).toBeGreaterThan(5);
    expect(new Set(types.map(({ subjectId }) => subjectId)).size).toBe(types.length);
  });

  test('an invite code, however it is typed, gives the employee role, and admins are told', async () => {
    const joiner = await signUp(server.url, '曾乐');
    const inviteCode = ` ${company.inviteCode?.toLowerCase().replace(/^.{5}/, '$&-')} `;
    expect(await joiner.joinCompany({ body: { inviteCode } })).toMatchObject({
      id: company.id,
      roles: ['employee'],
      inviteCode: null,
    });
    expect((await joiner.listMembers()).items).toContainEqual(
      expect.objectContaining({ userId: joiner.id, pinyin: 'zeng le zengle zl' }),
    );
    await server.deliverEvents();
    expect((await admin.listNotifications()).items[0]).toMatchObject({ kind: 'member_joined', actorId: joiner.id });
  });

  test('a replaced code stops working, and guessing is limited', async () => {
    const {
      admin: founder,
      company: { inviteCode },
    } = await foundCompany(await signUp(server.url, 'Founder'));
    await founder.replaceInviteCode();
    const guesser = await signUp(server.url, 'Guesser');
    const guess = () => guesser.joinCompany({ body: { inviteCode: String(inviteCode) } });
    for (let time = 0; time < 10; time++) await expect(guess()).rejects.toMatchObject({ code: 'invite_code_unknown' });
    await expect(guess()).rejects.toMatchObject({ status: 429 });
  });

  test('the home currency changes only while no amount would change its meaning', async () => {
    const { admin: founder } = await foundCompany(await signUp(server.url, 'Founder'));
    const change = (homeCurrency: string) => founder.updateCompany({ body: { homeCurrency } });
    await founder.createProject({ body: { name: 'Atlas', budget: '500.50' } });
    await expect(change('JPY')).rejects.toMatchObject({ code: 'currency_has_amounts' });
    expect((await change('usd')).homeCurrency).toBe('USD');
    const draft = await draftClaim(founder, { payMethod: 'cash' });
    await expect(change('EUR')).rejects.toMatchObject({ code: 'currency_has_drafts' });
    await founder.submitDocument(on(draft));
    await expect(change('EUR')).rejects.toMatchObject({ code: 'currency_fixed' });
    expect(await founder.getOverview()).toMatchObject({
      members: 1,
      budgets: 1,
      claimSteps: 3,
      currencyFixed: true,
      server: { loopbackOnly: true },
    });
  });

  test('the audit log calls a record what it was called at the time', async () => {
    const project = await admin.createProject({ body: { name: 'Old name' } });
    await admin.updateProject(on(project, { budget: 10 }));
    await admin.updateProject(on(project, { name: 'New name' }));
    const first = await admin.listAuditEntries({ query: { limit: 1 } });
    const second = await admin.listAuditEntries({ query: { limit: 1, cursor: String(first.nextCursor) } });
    expect([...first.items, ...second.items]).toMatchObject([
      { known: { name: 'New name' }, before: { name: 'Old name' } },
      { known: { name: 'Old name' }, before: { budget: null }, after: { budget: '10' } },
    ]);
  });

  test('only a member of several companies has to name one', async () => {
    const person = await hire('Two jobs');
    person.companyId = undefined;
    expect((await person.getHome()).drafts).toBe(0);
    await person.createCompany({ body: { name: 'Own', homeCurrency: 'eur' } });
    await expect(person.getHome()).rejects.toMatchObject({ status: 400, code: 'company_required' });
  });
});

describe('members', () => {
  test('a change of roles acts at once, and is recorded with before and after', async () => {
    const person = await hire('Promoted');
    const createSubject = () => person.createSubject({ body: { code: '0410', name: 'Repairs' } });
    await expect(createSubject()).rejects.toMatchObject({ status: 403 });
    await admin.updateMember({ params: { userId: person.id }, body: { roles: ['accountant'] } });
    expect((await createSubject()).code).toBe('0410');
    expect((await person.listAuditEntries({ query: { topic: 'people' } })).items[0]).toMatchObject({
      subjectId: person.id,
      actorId: admin.id,
      before: { roles: ['employee'] },
      after: { roles: ['employee', 'accountant'] },
    });
  });

  test('a company keeps an admin, even when two demote themselves at once', async () => {
    const { admin: first, hire: hireThere } = await foundCompany(await signUp(server.url, 'First'));
    await expect(first.removeMember({ params: { userId: first.id } })).rejects.toMatchObject({ code: 'last_admin' });
    const second = await hireThere('Second', { roles: ['admin'] });
    const results = await Promise.allSettled(
      [first, second].map((person) => person.updateMember({ params: { userId: person.id }, body: { roles: [] } })),
    );
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([{ reason: { code: 'last_admin' } }]);
  });

  test('several members change alike, all or none, and keep what was not named', async () => {
    const team = [await hire('Head', { roles: ['leader'] }), await hire('Clerk', { roles: ['cashier'] })];
    const userIds = team.map(({ id }) => id);
    const body = { userIds, leaderUserId: userIds[0] };
    await expect(admin.updateMembers({ body: { ...body, gradeId: randomUUID() } })).rejects.toMatchObject({
      code: 'grade_unknown',
    });
    await admin.updateMembers({ body: { ...body, addRoles: ['accountant'], removeRoles: ['cashier'] } });
    expect((await admin.listMembers()).items.filter(({ userId }) => userIds.includes(userId))).toMatchObject([
      { roles: ['employee', 'accountant'], leaderUserId: userIds[0] },
      { roles: ['employee', 'leader', 'accountant'], leaderUserId: null },
    ]);
  });

  test('nobody becomes their own leader’s leader', async () => {
    for (const leaderUserId of [employee.id, leader.id]) {
      await expect(admin.updateMember({ params: { userId: leader.id }, body: { leaderUserId } })).rejects.toMatchObject(
        { code: 'leader_cycle' },
      );
    }
  });
});

describe('departments and projects', () => {
  test('a department cannot become its own ancestor, and is archived only when empty', async () => {
    const sales = await admin.createDepartment({
      body: { name: 'Sales', budgetAnnual: 50_000, headUserId: leader.id },
    });
    const north = await admin.createDepartment({ body: { name: 'North', parentId: sales.id } });
    expect(sales.budgetAnnual).toBe('50000.00');
    await expect(admin.updateDepartment(on(sales, { parentId: north.id }))).rejects.toMatchObject({
      code: 'department_cycle',
    });
    await expect(admin.updateDepartment(on(sales, { parentId: randomUUID() }))).rejects.toMatchObject({
      code: 'department_unknown',
    });
    await expect(admin.updateDepartment(on(sales, { archived: true }))).rejects.toMatchObject({
      code: 'department_in_use',
    });
    await expect(admin.createDepartment({ body: { name: 'SALES' } })).rejects.toMatchObject({ code: 'name_taken' });
    await admin.updateDepartment(on(north, { archived: true }));
    await expect(
      admin.updateMember({ params: { userId: employee.id }, body: { departmentId: north.id } }),
    ).rejects.toMatchObject({ code: 'department_unknown' });
  });

  test('changing one field of a project leaves the others', async () => {
    const project = await admin.createProject({ body: { name: 'Atlas', budget: '1200.5', crmAccountId: 'ACC-7' } });
    expect(await admin.updateProject(on(project, { active: false }))).toEqual({
      id: project.id,
      name: 'Atlas',
      budget: '1200.50',
      crmAccountId: 'ACC-7',
      active: false,
    });
    await expect(admin.updateProject(on(project, { budget: -1 }))).rejects.toMatchObject({ code: 'amount_negative' });
  });
});
