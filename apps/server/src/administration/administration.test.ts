import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { foundCompany, on, signUp, staffedCompany } from '../../test';
import { startServer } from '../../test/server';
import { Events } from '../platform/events/events';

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
    expect((await server.app.get(Events).historyOf(company.id, 'member', person.id)).at(-1)).toMatchObject({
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
