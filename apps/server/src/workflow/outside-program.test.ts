import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startServer } from '../../test/server';

const server = await startServer();

/** Plain HTTP with the fewest fields: no typed client, company header, version or idempotency key. */
const callerWith = (accessToken?: string) => async (route: string, body?: object) => {
  const [method, path] = route.split(' ');
  const reply = await fetch(server.url + path, {
    method,
    body: JSON.stringify(body),
    headers: { 'content-type': 'application/json', ...(accessToken && { authorization: `Bearer ${accessToken}` }) },
  });
  const text = await reply.text();
  return text ? JSON.parse(text) : { status: reply.status };
};

const anyone = callerWith();

async function signUp(displayName: string) {
  const login = { email: `${randomUUID()}@example.com`, password: randomUUID() };
  const { accessToken, user } = await anyone('POST /auth/sign-up', { ...login, displayName });
  return Object.assign(callerWith(accessToken), { id: user.id, login });
}

test('a session is opened, refreshed and ended', async () => {
  const { refreshToken } = await anyone('POST /auth/sign-in', (await signUp('Ada')).login);
  const renewed = await anyone('POST /auth/refresh', { refreshToken });
  const ada = callerWith(renewed.accessToken);
  expect(renewed.user).toMatchObject({ displayName: 'Ada' });
  expect(await ada('GET /companies')).toEqual({ items: [], nextCursor: null });
  await ada('POST /auth/sign-out');
  expect(await ada('GET /companies')).toMatchObject({ status: 401 });
});

test('a company is set up, and a trip goes from its request to the report', async () => {
  const [ada, jun, lin] = [await signUp('Ada'), await signUp('Jun'), await signUp('Lin')];
  const { inviteCode } = await ada('POST /companies', { name: 'Test Co', homeCurrency: 'CNY' });
  for (const person of [jun, lin]) await person('POST /companies/join', { inviteCode });
  expect(await ada('GET /home')).toMatchObject({ toApprove: 0, toPay: 0, drafts: 0 });

  async function record(path: string, fields: object, changes: object) {
    const { id } = await ada(`POST ${path}`, fields);
    await ada(`PATCH ${path}/${id}`, changes);
    expect((await ada(`GET ${path}`)).items).toContainEqual(expect.objectContaining({ id, ...changes }));
    return id;
  }
  const deptId = await record('/departments', { name: 'Sales', budgetAnnual: 9000 }, { budgetAnnual: '8000.00' });
  const projectId = await record('/projects', { name: 'Fair', budget: 5000, active: true }, { crmAccountId: 'A-1' });
  const subjectId = await record('/subjects', { code: '0660', name: 'Stands' }, { name: 'Fair stands' });
  const typeId = await record(
    '/expense-types',
    { name: 'Stand', subjectId, perDayLimit: 2000 },
    { perItemLimit: '500.00' },
  );
  await record('/direct-payments', { vendor: 'Eastway', amount: 160, typeId, deptId }, { vendor: 'Eastway Travel' });
  await ada(`PATCH /members/${jun.id}`, { roles: ['leader'] });
  await ada(`PATCH /members/${lin.id}`, { departmentId: deptId, leaderUserId: jun.id });
  await ada('POST /rates', { from: 'USD', to: 'CNY', date: '2025-03-01', rate: 7.2 });
  expect(await lin('GET /rates?from=USD&to=CNY&date=2025-03-04')).toMatchObject({ rate: '7.2', date: '2025-03-01' });
  expect(await lin('GET /flights?from=PEK&to=SHA&date=2025-03-04')).toMatchObject({ items: [], sources: [] });

  async function approved(path: string, fields: object) {
    const { id } = await lin(`POST ${path}`, fields);
    expect(await lin(`POST /documents/${id}/submit`)).toMatchObject({ status: 'in_approval' });
    expect(await jun('GET /documents?box=inbox')).toMatchObject({ items: [{ id }] });
    return jun(`POST /documents/${id}/approve`);
  }
  const flightChoice = {
    carrier: 'CA',
    flightNo: 'CA1501',
    depart: '2025-03-04T08:00',
    platform: 'A',
    price: 1260,
    currency: 'CNY',
  };
  const plan = {
    purpose: 'Fair',
    cities: ['Beijing', 'Shanghai'],
    start: '2025-03-04',
    end: '2025-03-06',
    flightChoice,
  };
  const trip = await approved('/travel-requests', { ...plan, estCost: 2000, projectId, deptId });
  expect(trip).toMatchObject({ ...plan, status: 'approved', estCost: '2000.00' });
  const linked = { travelRequestId: trip.id, payeeAccount: '6222021001114821' };
  const advance = await approved('/advances', { ...linked, amount: 500 });
  expect(await ada(`POST /documents/${advance.id}/pay`)).toMatchObject({
    status: 'paid',
    outstanding: '500.00',
    paidAt: expect.any(String),
  });

  const lineIds = [randomUUID(), randomUUID()];
  const line = { date: '2025-03-04', typeId, amount: 100, currency: 'USD', invoiceNo: '0042', overReason: 'Corner' };
  expect(await lin(`PUT /lines/${lineIds[0]}`, line)).toMatchObject({ homeAmount: '720.00', overStandard: true });
  expect(await lin(`PUT /lines/${lineIds[1]}`, line)).toMatchObject({ status: 409 });
  await lin(`PUT /lines/${lineIds[1]}`, { ownerId: lin.id, typeId, amount: '280' });
  const allocations = [
    { targetType: 'dept', targetId: deptId, ratio: 60 },
    { targetType: 'project', targetId: projectId, ratio: 40 },
  ];
  const { id } = await approved('/claims', { ...linked, lineIds, allocations });

  const message = await jun(`POST /documents/${id}/messages`, { text: 'Between us', confidential: true });
  expect(await lin(`POST /messages/${message.id}/read`)).toMatchObject({ text: 'Between us' });
  expect(await lin(`GET /documents/${id}/messages`)).toMatchObject({
    items: [{ docId: id, senderId: jun.id, confidential: true, readBy: [lin.id], text: null }],
  });

  await ada(`POST /documents/${id}/approve`);
  expect(await ada(`POST /documents/${id}/pay`, { offsets: [{ advanceId: advance.id, amount: 300 }] })).toMatchObject({
    status: 'paid',
    totalHome: '1000.00',
    advanceOffset: '300.00',
    allocationMode: 'whole',
    payeeAccount: expect.stringMatching(/4821$/),
    allocations: [{ amount: '600.00' }, { amount: '400.00' }],
    steps: [jun, ada].map((person) => ({ approverId: person.id, decision: 'approved' })),
  });
  expect(await ada('GET /reports/spending?by=type&from=2025-01-01&to=2099-12-31')).toMatchObject({
    rows: [{ id: typeId, name: 'Stand', amount: '1000.00' }],
    total: '1000.00',
  });

  expect(await lin('POST /companies/leave')).toMatchObject({ status: 422 });
  await ada(`POST /advances/${advance.id}/repayments`, { amount: 200, method: 'cash' });
  expect(await lin(`GET /documents/${advance.id}`)).toMatchObject({ status: 'repaid', outstanding: '0.00' });
  await lin('POST /companies/leave');
  await ada(`DELETE /members/${jun.id}`);
  expect((await ada('GET /members')).items.filter(({ status }) => status === 'active')).toMatchObject([
    { userId: ada.id },
  ]);
});
