import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { dateIn } from '@defray/core';
import { uniq } from 'es-toolkit';
import { afterAll, describe, expect, test } from 'vitest';
import {
  approveAll,
  foundCompany,
  on,
  openStream,
  paidAdvance,
  signIn,
  signUp,
  staffedCompany,
  submitClaim,
} from '../../test';
import { eventually, pushesOf } from '../../test/live';
import { startMailServer } from '../../test/mail-server';
import { startServer } from '../../test/server';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../platform/clock';
import { Deliveries } from '../platform/deliveries/deliveries';
import { Jobs } from '../platform/jobs/jobs';
import { Reminders } from './reminders';

const mail = await startMailServer();
afterAll(mail.stop);
const sms = { status: 202, sent: [] };
const gateway = createServer(({ url }, response) => {
  const fields = Object.fromEntries(new URL(url, 'http://gateway').searchParams);
  if (sms.status === 202) sms.sent.push({ ...fields, at: server.clock.now() });
  response.writeHead(sms.status).end();
}).listen(0, '127.0.0.1');
await once(gateway, 'listening');
afterAll(() => void gateway.close());

const settings = {
  SMTP_URL: mail.url,
  DEFRAY_SMS_URL: `http://127.0.0.1:${gateway.address().port}/cgi-bin/sendsms?username=defray&password=hush`,
  DEFRAY_PUBLIC_URL: 'https://defray.example.com',
};
const server = await startServer(settings);
const { DATABASE_URL, DEFRAY_DATA_DIR } = server.settings;
// The embedded database serves one server, which then plays both parts.
const second = DATABASE_URL ? await startServer({ ...settings, DATABASE_URL, DEFRAY_DATA_DIR }) : server;
const servers = uniq([server, second]);

const advance = (ms) => servers.forEach(({ clock }) => clock.advance(ms));
const smsTo = (phone) => sms.sent.filter(({ to }) => to === phone);

async function settle() {
  await Promise.all(servers.map(({ deliverEvents }) => deliverEvents()));
  await Promise.all(servers.map(({ app }) => app.get(Deliveries).drain()));
}

async function requestCode(person) {
  const { phone } = await person.sendPhoneCode({ body: { phone: `138 ${randomInt(1e7, 1e8)}`, region: 'cn' } });
  await settle();
  return { phone, code: /\d{6}/.exec(smsTo(phone)[0].text)[0] };
}

async function addPhone(person) {
  const { phone, code } = await requestCode(person);
  await person.verifyPhone({ body: { code } });
  return phone;
}

test('a request clears for everyone once anyone has acted', async () => {
  const { employee, leader, accountant, hire } = await staffedCompany(server.url);
  const colleague = await hire('Bo Chen', { roles: ['accountant'] });
  const stream = await openStream(colleague);
  const claim = await leader.approveDocument(on(await submitClaim(employee)));
  await settle();
  expect((await colleague.listNotifications()).items).toMatchObject([
    { kind: 'approval_needed', read: false, settled: false },
  ]);

  await accountant.approveDocument(on(claim));
  await settle();
  expect((await colleague.listNotifications()).items).toMatchObject([{ read: true, settled: true }]);
  await eventually(() => expect(stream.events).toContainEqual({ type: 'cleared', tag: pushesOf(stream)[0].tag }));
});

describe('email', () => {
  test('waits out a server that is down, in sight of the admins, and then arrives once', async () => {
    const { company, employee, leader, admin } = await staffedCompany(server.url);
    const { admin: outsider } = await foundCompany(await signUp(server.url, 'Outsider'));
    await settle();
    await mail.stop();
    const claim = await submitClaim(employee, { title: '<b>Fair</b>\r\nBcc: x@example.com' });
    await settle();
    advance(31_000);
    await settle();
    const [failed] = (await admin.listFailedDeliveries()).items;
    expect(failed).toMatchObject({
      channel: 'email',
      userId: leader.id,
      attempts: 2,
      error: expect.stringContaining('ECONNREFUSED'),
    });
    expect((await outsider.listFailedDeliveries()).items).toEqual([]);

    await mail.start();
    advance(31_000);
    await settle();
    expect(mail.mailTo(leader.email)).toEqual([]);
    advance(31_000);
    await settle();
    const [letter, ...more] = mail.mailTo(leader.email);
    expect([more, letter.bcc, (await admin.listFailedDeliveries()).items]).toEqual([[], undefined, []]);
    expect(letter.subject).toContain('Your approval is needed for Lin Wu');
    expect(letter.html).toContain('&lt;b&gt;Fair');
    expect(letter.text).toContain(
      `https://defray.example.com/app/open?company=${company.id}&next=%2Fdocuments%2F${claim.id}`,
    );
  });

  test('to an address that is refused is given up at once', async () => {
    const { admin, hire } = await foundCompany(await signUp(server.url, 'Nobody', { email: 'nobody@example.com' }));
    await hire('Bo Chen');
    await settle();
    expect((await admin.listFailedDeliveries()).items).toMatchObject([{ attempts: 1, nextTryAt: null }]);
  });

  test('comes once for a run of messages, and never holds a confidential one', async () => {
    const { employee, leader } = await staffedCompany(server.url);
    const claim = await submitClaim(employee);
    for (const text of ['First', 'Second']) await leader.postMessage(on(claim, { text })).then(settle);
    await employee.readThread(on(claim)).then(settle);
    await leader.postMessage(on(claim, { text: 'Hush', confidential: true })).then(settle);
    const letters = mail.mailTo(employee.email);
    expect(letters.map(({ text }) => text)).toEqual([
      expect.stringContaining('“First”'),
      expect.stringContaining('a confidential message'),
    ]);
    expect(JSON.stringify(letters)).not.toContain('Hush');
  });
});

test('each topic goes only through the channels chosen for it', async () => {
  const { employee, leader, accountant, cashier } = await staffedCompany(server.url);
  const phone = await addPhone(employee);
  const claim = await approveAll(await submitClaim(employee, { title: 'Fair' }), [leader, accountant]);
  await settle();
  expect([mail.mailTo(employee.email).length, smsTo(phone).length]).toEqual([2, 1]);

  await employee.updatePreferences({ body: { topics: { progress: { email: false, sms: true } } } });
  await employee.updatePreferences({ body: { topics: { progress: { push: false } } } });
  const stream = await openStream(employee);
  await cashier.payDocument(on(claim)).then(settle);
  await eventually(() => expect(stream.events.at(-1).type).toBe('changed'));
  expect([mail.mailTo(employee.email).length, pushesOf(stream)]).toEqual([2, []]);
  expect(smsTo(phone)[1]).toMatchObject({ text: 'Defray: You were paid ¥100.00\nFair', coding: '0' });
});

describe('a phone number', () => {
  const verdictOn = (person, code) =>
    person.verifyPhone({ body: { code } }).then(
      ({ phone }) => phone,
      (error) => error.code,
    );

  test('is verified by a code that works once', async () => {
    const person = await signUp(server.url, 'Lin Wu');
    await expect(person.sendPhoneCode({ body: { phone: '12345' } })).rejects.toMatchObject({ code: 'phone_invalid' });
    const { phone, code } = await requestCode(person);
    expect((await person.getPreferences()).phone).toBeNull();
    expect(await verdictOn(await signUp(server.url, 'Another'), code)).toBe('code_expired');
    expect(await verdictOn(person, `${code.slice(0, 3)} ${code.slice(3)}`)).toBe(phone);
    expect(await verdictOn(person, code)).toBe('code_expired');
  });

  test('has a code that allows five tries, expires, and is sent five times an hour', async () => {
    const person = await signUp(server.url, 'Lin Wu');
    const guessed = await requestCode(person);
    const verdicts = await Promise.all(Array.from({ length: 8 }, () => verdictOn(person, 'x')));
    expect(verdicts.filter((verdict) => verdict === 'code_wrong')).toHaveLength(4);
    expect(await verdictOn(person, guessed.code)).toBe('code_expired');

    const late = await requestCode(person);
    advance(11 * MINUTE_MS);
    expect(await verdictOn(person, late.code)).toBe('code_expired');
    for (let sent = 2; sent < 5; sent++) await requestCode(person);
    await expect(requestCode(person)).rejects.toMatchObject({ code: 'rate_limited' });
  });

  test('gets its code when an admin tries a refused gateway again, whose password shows nowhere', async () => {
    const { admin } = await foundCompany(await signUp(server.url, 'Ada Moreno'));
    sms.status = 403;
    const { phone } = await admin.sendPhoneCode({ body: { phone: '0049 151 2345 6789' } });
    await settle();
    expect((await admin.listFailedDeliveries()).items).toMatchObject([
      { error: 'The SMS gateway answered 403', nextTryAt: null },
    ]);
    sms.status = 202;
    await admin.retryDeliveries().then(settle);
    expect([phone, smsTo(phone).length]).toEqual(['+4915123456789', 1]);
  });
});

describe('reminders', () => {
  /** To midnight in Shanghai. */
  const endTheDay = () => advance(DAY_MS - ((server.clock.now().getTime() + 8 * HOUR_MS) % DAY_MS));

  async function pass(hours) {
    for (let hour = 0; hour < hours; hour++) {
      advance(HOUR_MS);
      await Promise.all([server, second].map(({ app }) => app.get(Reminders).sendDue()));
      await settle();
    }
  }

  test('three days give exactly three, by day, across two companies and two servers', async () => {
    endTheDay();
    const { employee, leader } = await staffedCompany(server.url);
    const phone = await addPhone(leader);
    await submitClaim(employee, { title: 'Fair' });
    const other = await foundCompany(await signUp(server.url, 'Bo Chen'), { name: 'Other Co', timeZone: 'Asia/Tokyo' });
    await other.admit({ ...leader }, { roles: ['leader'] });
    await submitClaim(other.admin, { title: 'Audit' });

    await pass(24);
    expect(smsTo(phone)).toHaveLength(1);
    const stream = await openStream(await signIn(second.url, leader));
    await pass(72);

    const reminders = smsTo(phone).slice(1);
    expect(reminders.map(({ at }) => (at.getUTCHours() + 8) % 24)).toEqual([9, 9, 9]);
    expect(reminders[0].text).toMatch(/for your approval: 2\nFair, CL-\S+, Test Co\nAudit, CL-\S+, Other Co$/);
    await eventually(() => expect(pushesOf(stream)).toHaveLength(3));
  });

  test('it names the user’s own advance from the day after it is due until it is repaid', async () => {
    endTheDay();
    advance(10 * HOUR_MS);
    const staff = await staffedCompany(server.url);
    const advanced = await paidAdvance(staff, staff.employee, '500', {
      settleBy: dateIn('Asia/Shanghai', server.clock.now()),
    });
    const named = () =>
      mail
        .mailTo(staff.employee.email)
        .filter(({ subject }) => subject.startsWith(`Your advance is overdue: ${advanced.number}`));
    await pass(13);
    expect(named()).toHaveLength(0);
    await pass(12);
    expect(named()).toHaveLength(1);
    expect((await (await signIn(server.url, staff.employee)).listNotifications()).items[0].kind).toBe(
      'advances_overdue',
    );
    await (await signIn(server.url, staff.cashier)).recordRepayment(on(advanced, { amount: '500', method: 'cash' }));
    await pass(24);
    expect(named()).toHaveLength(1);
  });

  test('the wait starts again at each step, and the job sends it', async () => {
    endTheDay();
    const { employee, leader, accountant } = await staffedCompany(server.url);
    const claim = await submitClaim(employee);
    advance(20 * HOUR_MS);
    await (await signIn(server.url, leader)).approveDocument(on(claim));
    const remindersAfter = async (hours) => {
      advance(hours * HOUR_MS);
      await Promise.all(servers.map(({ app }) => app.get(Jobs).runDue())).then(settle);
      return mail.mailTo(accountant.email).filter(({ subject }) => subject.includes('Waiting over a day')).length;
    };
    expect([await remindersAfter(16), await remindersAfter(24)]).toEqual([0, 1]);
  });
});
