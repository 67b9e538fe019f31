import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { anonymous, signUp } from '../../test';
import { startServer } from '../../test/server';
import { DAY_MS, MINUTE_MS } from '../platform/clock';

const server = await startServer();
const guest = anonymous(server.url);
const refresh = (body: { refreshToken: string }) => guest.refresh({ body });
const SIGNED_OUT = { status: 401 };

test('an account is found by its email in any case, and its password is stored as argon2id', async () => {
  const { id, email, password } = await signUp(server.url, 'Lin Wu');
  const typed = { email: ` ${email.toUpperCase()} `, password };
  expect((await guest.signIn({ body: typed })).user).toEqual({ id, email, displayName: 'Lin Wu' });
  await expect(signUp(server.url, 'Again', typed)).rejects.toMatchObject({ status: 409, code: 'email_taken' });
  expect(await server.db.row(sql`SELECT password_hash FROM users WHERE id = ${id}`)).toEqual({
    passwordHash: expect.stringMatching(/^\$argon2id\$/),
  });
});

test('a wrong password and an unknown email get the same answer', async () => {
  const { email, password } = await signUp(server.url, 'Lin Wu');
  for (const body of [
    { email, password: randomUUID() },
    { email: `x${email}`, password },
  ]) {
    await expect(guest.signIn({ body })).rejects.toMatchObject({ status: 401, code: 'wrong_credentials' });
  }
});

test('a password that everyone would try is refused, in any letter case', async () => {
  const refusal = { code: 'password_common', field: 'password' };
  await expect(signUp(server.url, 'Lin Wu', { password: 'PassWord' })).rejects.toMatchObject(refusal);
  const person = await signUp(server.url, 'Lin Wu');
  const body = { currentPassword: person.password, password: '12345678' };
  await expect(person.changePassword({ body })).rejects.toMatchObject(refusal);
});

test('guessing one account is stopped, while colleagues at the same address keep signing in', async () => {
  const [target, colleague] = [await signUp(server.url, 'Target'), await signUp(server.url, 'Colleague')];
  const guesses = Array.from({ length: 12 }, () =>
    guest.signIn({ body: { email: target.email, password: randomUUID() } }).catch(({ status }) => status),
  );
  expect((await Promise.all(guesses)).filter((status) => status === 429)).toHaveLength(2);
  for (let time = 0; time < 12; time++) expect((await guest.signIn({ body: colleague })).user.id).toBe(colleague.id);
});

test('an access token lasts 15 minutes, and a refresh token is not one', async () => {
  const person = await signUp(server.url, 'Lin Wu');
  await expect(
    person.listCompanies({}, { headers: { Authorization: `Bearer ${person.session.refreshToken}` } }),
  ).rejects.toMatchObject(SIGNED_OUT);
  server.clock.advance(15 * MINUTE_MS);
  await expect(person.listCompanies()).rejects.toMatchObject(SIGNED_OUT);
  person.session = await refresh(person.session);
  expect((await person.listCompanies()).items).toEqual([]);
});

test('two tabs that refresh together both stay signed in', async () => {
  const { session } = await signUp(server.url, 'Lin Wu');
  const tabs = await Promise.all([refresh(session), refresh(session)]);
  for (const tab of tabs) expect((await refresh(tab)).user).toEqual(session.user);
});

test('a refresh whose reply was lost can be repeated days later', async () => {
  const { session } = await signUp(server.url, 'Lin Wu');
  await refresh(session);
  server.clock.advance(3 * DAY_MS);
  expect((await refresh(await refresh(session))).user).toEqual(session.user);
});

test('a session ends after 180 days, however much it is used', async () => {
  let { session } = await signUp(server.url, 'Lin Wu');
  for (const days of [59, 59, 59]) {
    server.clock.advance(days * DAY_MS);
    session = await refresh(session);
  }
  server.clock.advance(4 * DAY_MS);
  await expect(refresh(session)).rejects.toMatchObject(SIGNED_OUT);
});

test('using a token whose successor was used ends the session', async () => {
  const { session: first } = await signUp(server.url, 'Lin Wu');
  const third = await refresh(await refresh(first));
  await expect(refresh(first)).rejects.toMatchObject(SIGNED_OUT);
  await expect(refresh(third)).rejects.toMatchObject(SIGNED_OUT);
});

test('signing out ends that device’s tokens at once, and no other’s', async () => {
  const person = await signUp(server.url, 'Lin Wu');
  const otherDevice = await guest.signIn({ body: person });
  await guest.signOut({ body: person.session });
  await expect(person.listCompanies()).rejects.toMatchObject(SIGNED_OUT);
  await expect(refresh(person.session)).rejects.toMatchObject(SIGNED_OUT);
  expect((await refresh(otherDevice)).user.id).toBe(person.id);
});
