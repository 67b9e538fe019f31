import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { draftClaim, draftTrip, foundCompany, on, recordExpense, signUp, staffedCompany } from '../../test';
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

  test('the home currency changes until something is submitted', async () => {
    const { admin: founder } = await foundCompany(await signUp(server.url, 'Founder'));
    const change = (homeCurrency: string) => founder.updateCompany({ body: { homeCurrency } });
    await founder.createProject({ body: { name: 'Atlas', budget: '500.50' } });
    expect((await change('usd')).homeCurrency).toBe('USD');
    const draft = await draftClaim(founder, { payMethod: 'cash' });
    await change('EUR');
    expect(await founder.getDocument(on(draft))).toMatchObject({ amount: '0.00', lines: [{ ratePending: true }] });
    await change('USD');
    expect((await founder.submitDocument(on(await founder.getDocument(on(draft))))).amount).toBe(draft.amount);
    await expect(change('EUR')).rejects.toMatchObject({ code: 'currency_fixed' });
    expect(await founder.getOverview()).toMatchObject({
      members: 1,
      budgets: 1,
      claimSteps: 3,
      currencyFixed: true,
      server: { loopbackOnly: true },
    });
  });

  test.each([
    { to: 'JPY', rate: '20.5', figure: '501', converted: '2051', parts: ['513', '1538'], trip: '1002', overBy: '1550' },
    {
      to: 'KWD',
      rate: '0.0425',
      figure: '500.500',
      converted: '4.252',
      parts: ['1.063', '3.189'],
      trip: '1001.000',
      overBy: null,
    },
  ])('in $to, expenses are converted again and typed figures stay', async ({ to, rate, figure, ...expected }) => {
    const { admin: founder } = await foundCompany(await signUp(server.url, 'Founder'));
    const typed = '500.50';
    const project = await founder.createProject({ body: { name: 'Atlas', budget: typed } });
    const [[department], [type]] = [(await founder.listDepartments()).items, (await founder.listExpenseTypes()).items];
    await founder.updateDepartment(on(department, { budgetAnnual: typed }));
    await founder.updateExpenseType(on(type, { perItemLimit: typed, receiptAbove: typed }));
    await founder.updateCompany({ body: { cardAmounts: true } });
    await founder.saveRate({ body: { from: 'CNY', to, date: '2020-01-01', rate } });
    const line = await recordExpense(founder, { typeId: type.id, amount: '100.04' });
    const byCard = await recordExpense(founder, { amount: '10', currency: 'USD', cardAmount: '71.23' });
    const allocations = [
      { targetType: 'project', targetId: project.id, amount: '25.01' },
      { targetType: 'dept', targetId: department.id, amount: '75.03' },
    ];
    const claim = await draftClaim(founder, { lineIds: [line.id], allocations });
    const advance = await founder.saveAdvance({ body: { amount: typed, reason: 'Fair' } });
    const quote = {
      id: randomUUID(),
      flightNo: 'MU5101',
      depart: '2031-03-04T08:00',
      platform: 'Agent',
      price: '100.04',
      currency: 'CNY',
    };
    const leg = {
      from: 'Beijing',
      to: 'Shanghai',
      date: '2031-03-04',
      estimate: typed,
      quotes: [quote],
      offerId: quote.id,
    };
    const trip = await draftTrip(founder, { cities: undefined, legs: [leg], otherCosts: typed });

    await founder.updateCompany({ body: { homeCurrency: to } });
    expect((await founder.listProjects()).items).toMatchObject([{ budget: figure }]);
    expect((await founder.listDepartments()).items).toMatchObject([{ budgetAnnual: figure }]);
    expect((await founder.listExpenseTypes()).items[0]).toMatchObject({ perItemLimit: figure, receiptAbove: figure });
    expect(await founder.getLine(on(byCard))).toMatchObject({ amount: '10.00', cardAmount: null, ratePending: true });
    expect(await founder.getDocument(on(claim))).toMatchObject({
      amount: expected.converted,
      lines: [{ amount: '100.04', currency: 'CNY', homeAmount: expected.converted, overBy: expected.overBy }],
      allocations: expected.parts.map((amount) => ({ amount })),
    });
    expect((await founder.getDocument(on(advance))).amount).toBe(figure);
    expect(await founder.getDocument(on(trip))).toMatchObject({
      amount: expected.trip,
      legs: [{ choice: null, estimate: figure, quotes: [{ price: '100.04', homePrice: expected.converted }] }],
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

  describe('the audit log names a record that was created with the company', () => {
    const listKnownFields = async (person, topic) =>
      (await person.listAuditEntries({ query: { topic } })).items.map(({ known }) => known);

    test('an expense type', async () => {
      const { admin: founder, typeNamed } = await foundCompany(await signUp(server.url, 'Founder'));
      await founder.updateExpenseType(on(typeNamed('Meals'), { perDayLimit: '150' }));
      expect(await listKnownFields(founder, 'chart')).toEqual([{ name: 'Meals' }]);
    });

    test('a subject', async () => {
      const { admin: founder, typeNamed } = await foundCompany(await signUp(server.url, 'Founder'));
      await founder.updateSubject(on({ id: typeNamed('Meals').subjectId }, { code: '6119' }));
      expect(await listKnownFields(founder, 'chart')).toEqual([{ code: '6119', name: 'Travel meals' }]);
    });

    test('a department that was renamed later', async () => {
      const { admin: founder } = await foundCompany(await signUp(server.url, 'Founder'));
      const [department] = (await founder.listDepartments()).items;
      await founder.updateDepartment(on(department, { budgetAnnual: '1000' }));
      await founder.updateDepartment(on(department, { name: 'Head office' }));
      expect(await listKnownFields(founder, 'budgets')).toEqual([{ name: 'Head office' }, { name: 'General' }]);
    });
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

test('up to 200 people are invited at a time, and up to 2,000 invitations are open', async () => {
  const { admin: founder } = await foundCompany(await signUp(server.url, 'Founder'));
  const invite = (length: number) =>
    founder.invite({ body: { emails: Array.from({ length }, () => `${randomUUID()}@example.com`) } });
  await expect(invite(201)).rejects.toMatchObject({ code: 'malformed', field: 'emails' });
  for (let batch = 0; batch < 10; batch++) await invite(200);
  await expect(invite(1)).rejects.toMatchObject({ code: 'too_many_invitations' });
  expect((await founder.listInvitations({ query: { limit: 5000 } })).items).toHaveLength(2000);
});
