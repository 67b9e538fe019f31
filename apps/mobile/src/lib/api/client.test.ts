import { keychain } from 'expo-secure-store';
import { answer, COMPANY, ME, refusal, requestsTo, signInAs } from '@/test/fake-server';
import { signIn, signOut, useSession } from '../session';
import { storage } from '../storage';
import { client, readServerAddress } from '.';

const RENEWED = { user: ME, accessToken: 'new-access', refreshToken: 'new-refresh' };

function expireToken(...names) {
  for (const name of names)
    answer(name, ({ headers }) => {
      if (headers.Authorization !== 'Bearer new-access') throw refusal('unauthenticated');
      return {};
    });
}

beforeEach(() => signInAs());
afterEach(() => jest.useRealTimers());

test('any number of refused calls share one refresh, and each keeps its key', async () => {
  expireToken('getHome', 'approveDocument');
  answer('refresh', RENEWED);
  await Promise.all([client.getHome(), client.getHome(), client.approveDocument({ params: { id: 'a' } })]);

  expect(requestsTo('refresh')).toHaveLength(1);
  const [first, second] = requestsTo('approveDocument').map(({ headers }) => headers);
  expect(first['Idempotency-Key']).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
  expect(second).toMatchObject({ 'Idempotency-Key': first['Idempotency-Key'], 'X-Company-Id': COMPANY.id });
});

test('a refresh uses the token that another tab has stored meanwhile', async () => {
  for (const key of keychain.keys()) keychain.set(key, JSON.stringify({ accessToken: 'x', refreshToken: 'rotated' }));
  expireToken('getHome');
  answer('refresh', RENEWED);
  await client.getHome();
  expect(requestsTo('refresh')[0].body).toEqual({ refreshToken: 'rotated' });
});

test.each([
  ['a network fault', new Error('down'), ME],
  ['a server fault', refusal('internal'), ME],
  ['a 401', refusal('unauthenticated'), null],
])('a refresh that meets %s signs out only if it was refused', async (_, fault, user) => {
  expireToken('getHome');
  answer('refresh', () => Promise.reject(fault));
  await expect(client.getHome()).rejects.toThrow();
  expect(useSession.getState().user).toEqual(user);
});

test('a call is cancelled at 15 s, and an upload only once it has stalled that long', async () => {
  jest.useFakeTimers();
  const failures = [];
  let progress;
  answer('getHome', () => new Promise(() => {}));
  answer('uploadFile', (_, config) => new Promise(() => (progress = config.onUploadProgress)));
  client.getHome().catch(({ kind }) => failures.push(`read ${kind}`));
  client
    .uploadFile({ params: { id: 'a' }, body: new ArrayBuffer(1) })
    .catch(({ kind }) => failures.push(`upload ${kind}`));

  await jest.advanceTimersByTimeAsync(14_999);
  expect(failures).toEqual([]);
  progress();
  await jest.advanceTimersByTimeAsync(14_999);
  expect(failures).toEqual(['read timeout']);
  await jest.advanceTimersByTimeAsync(1);
  expect(failures).toEqual(['read timeout', 'upload timeout']);
});

test('tokens live in the keychain alone, and signing out offline removes them', async () => {
  answer('signIn', RENEWED);
  await signIn({ email: ME.email, password: crypto.randomUUID() });
  expect([...keychain.values()].join()).toContain('new-refresh');
  expect(
    storage
      .getAllKeys()
      .map((key) => storage.getString(key))
      .join(),
  ).not.toContain('new-');

  await signOut();
  expect(keychain.size).toBe(0);
  expect(useSession.getState()).toEqual({ user: null, company: null, removedFrom: null });
});

test('work that began for one user is never sent as another', async () => {
  await signInAs({ ...ME, id: 'other' });
  await expect(client.deleteLine({ params: { id: 'a' } }, { userId: ME.id })).rejects.toMatchObject({ status: 401 });
  expect(requestsTo('deleteLine')).toEqual([]);
});

test.each([
  ['expenses.example.com', 'https://expenses.example.com'],
  [' https://Expenses.example.com/app/sign-in ', 'https://expenses.example.com'],
  ['http://localhost:3000/', 'http://localhost:3000'],
  ['ftp://example.com', undefined],
  ['', undefined],
])('the server address %j reads as %j', (typed, address) => {
  expect(readServerAddress(typed)).toBe(address);
});
