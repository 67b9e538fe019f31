import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { anonymous, foundCompany, on, signIn, signUp, type Person } from '../../test';
import { startMailServer } from '../../test/mail-server';
import { startServer } from '../../test/server';
import { DAY_MS, MINUTE_MS } from '../platform/clock';
import { Deliveries } from '../platform/deliveries/deliveries';

const mail = await startMailServer();
afterAll(mail.stop);
const server = await startServer({
  SMTP_URL: mail.url,
  DEFRAY_PUBLIC_URL: 'https://expenses.example.com',
  DEFRAY_SIGN_UP: 'invited',
});
const visitor = anonymous(server.url);
const founder = await signUp(server.url, 'Ada Moreno');
const { company } = await foundCompany(founder);

const newEmail = () => `${randomUUID()}@example.com`;
const newCompany = async () => foundCompany(await signIn(server.url, founder));

async function arrive(email: string, inviteCode = String(company.inviteCode), displayName = 'Newcomer') {
  const login = { email, password: randomUUID() };
  await visitor.signUp({ body: { ...login, displayName, inviteCode } });
  return signIn(server.url, login);
}

async function accept(admin: Person, email: string) {
  const { code, name } = (await admin.listInvitations()).items.filter((invitation) => invitation.email === email)[0];
  const person = await arrive(email, code, name || undefined);
  await person.joinCompany({ body: { inviteCode: code } });
  return person;
}

async function mailsTo(email: string) {
  await server.app.get(Deliveries).drain();
  return mail.mailTo(email).map(({ text }) => String(text));
}

const codeSentTo = async (email: string) => String((await mailsTo(email)).at(-1)?.match(/\b\d{8}\b/));
const memberOf = async (admin: Person, { id }: Person) =>
  (await admin.listMembers()).items.find(({ userId }) => userId === id);

describe('invitations', () => {
  test('with sign-up limited, an account needs a code, and only an admin founds a company', async () => {
    await expect(signUp(server.url, 'Stranger')).rejects.toMatchObject({ code: 'invitation_required' });
    await expect(arrive(newEmail(), 'ABCDEFGHJK')).rejects.toMatchObject({ code: 'invite_code_unknown' });
    await expect(foundCompany(await arrive(newEmail()))).rejects.toMatchObject({ code: 'founding_limited' });
  });

  test('a mailed link works once, for its own address, and applies its settings', async () => {
    const email = newEmail();
    const terms = {
      departmentId: (await founder.createDepartment({ body: { name: 'Sales' } })).id,
      leaderUserId: founder.id,
    };
    await founder.invite({ body: { emails: [email.toUpperCase()], roles: ['cashier'], ...terms } });
    const inviteCode = String((await mailsTo(email))[0].match(/https:\/\/expenses\.example\.com\/app\/join\?code=\w+/));
    expect(await visitor.previewInvitation({ body: { inviteCode } })).toMatchObject({ companyName: 'Test Co', email });

    await expect((await arrive(newEmail())).joinCompany({ body: { inviteCode } })).rejects.toMatchObject({
      code: 'invitation_for_another',
    });
    const person = await accept(founder, email);
    expect(await memberOf(founder, person)).toMatchObject({ roles: ['employee', 'cashier'], ...terms });
    await person.leaveCompany();
    await expect(person.joinCompany({ body: { inviteCode } })).rejects.toMatchObject({ code: 'invitation_spent' });
  });

  test('the company’s code applies an invitation only to an address that was proved', async () => {
    const [proved, unproved] = [await arrive(newEmail()), await arrive(newEmail())];
    await founder.invite({ body: { emails: [proved.email, unproved.email], roles: ['accountant'] } });
    await mailsTo(proved.email);
    await proved.sendEmailCode();
    expect(await proved.verifyEmail({ body: { code: await codeSentTo(proved.email) } })).toMatchObject({
      emailVerified: true,
    });
    const body = { inviteCode: String(company.inviteCode) };
    expect((await proved.joinCompany({ body })).roles).toEqual(['employee', 'accountant']);
    expect((await unproved.joinCompany({ body })).roles).toEqual(['employee']);
  });

  test('a code ends when it is renewed or withdrawn, and one with a role when an admin who could read it goes', async () => {
    const { admin } = await newCompany();
    const [second, third] = [newEmail(), newEmail()];
    await admin.invite({ body: { emails: [second], roles: ['admin'] } });
    const [old] = (await admin.invite({ body: { emails: [third], roles: ['cashier'] } })).items;
    await admin.removeMember({ params: { userId: (await accept(admin, second)).id } });
    await expect(arrive(third, old.code)).rejects.toMatchObject({ code: 'invitation_spent' });

    const renewed = await admin.renewInvitation(on(old));
    expect(renewed.expired).toBe(false);
    await expect(arrive(third, old.code)).rejects.toMatchObject({ code: 'invite_code_unknown' });
    await admin.withdrawInvitation(on(old));
    await expect(arrive(third, renewed.code)).rejects.toMatchObject({ code: 'invite_code_unknown' });
  });
});

describe('a staff list', () => {
  const query = { kind: 'staff' } as const;
  const file = (...rows: string[]) => ({
    query,
    body: Buffer.from(['Name,Email,Department,Leader,Grade,Roles', ...rows].join('\n')),
  });

  test('gives each person their settings, in whichever order they join, and mails nobody twice', async () => {
    const { admin } = await newCompany();
    const [boss, early, late] = [newEmail(), newEmail(), newEmail()];
    const list = file(
      `Early,${early},Sales / North,the boss,P5,`,
      `The Boss,${boss},Sales,,P7,"Manager, 会计"`,
      `Late,Late <${late}>,sales/north,${boss.toUpperCase()},p5,`,
      `Ada,${admin.email},Sales,The Boss,,Employee`,
    );
    await admin.applyImport(list);
    expect((await admin.previewImport(list)).counts).toMatchObject({ unchanged: 4 });
    await admin.applyImport(file(`Late,${late},,,,Cashier`));
    expect(await mailsTo(late)).toHaveLength(1);

    const people = [await accept(admin, early), await accept(admin, boss), await accept(admin, late), admin];
    const { items: departments } = await admin.listDepartments();
    const [sales, north] = ['Sales', 'North'].map((name) => departments.find((one) => one.name === name));
    const gradeId = (await admin.listGrades()).items.find(({ name }) => name === 'P5')?.id;
    const report = { departmentId: north?.id, leaderUserId: people[1].id, gradeId };
    expect([departments.length, north?.parentId]).toEqual([3, sales?.id]);
    expect(await Promise.all(people.map((person) => memberOf(admin, person)))).toMatchObject([
      { ...report, roles: ['employee'] },
      { departmentId: sales?.id, leaderUserId: null, roles: ['employee', 'leader', 'accountant'] },
      { ...report, roles: ['employee', 'cashier'] },
      { departmentId: sales?.id, leaderUserId: people[1].id, roles: ['employee', 'admin'] },
    ]);

    const body = await admin.exportTable({ query: { ...query, language: 'zh-CN' } });
    expect((await admin.previewImport({ query, body })).counts).toMatchObject({ unchanged: 4 });
  });

  test('the preview lists the leader and the extra roles of each new person', async () => {
    const { rows } = await founder.previewImport(file('Hana,hana@example.com,,,,Admin', 'Leo,leo@example.com,,Hana,,'));
    expect(rows.map(({ changes }) => changes)).toEqual([
      [{ column: 'roles', before: '', after: 'Admin' }],
      [{ column: 'leader', before: '', after: 'hana@example.com' }],
    ]);
  });

  test('names each fault by its row', async () => {
    const { rows } = await founder.previewImport(
      file(
        'A,a@example.com,,B,,',
        'B,b@example.com,,a@example.com,,',
        'C,A@example.com,,,,',
        'D,not an address,,,,',
        'Twin,e@example.com,,Nobody,,',
        'Twin,f@example.com,,,,',
        'G,g@example.com,,Twin,,',
        'H,h@example.com,,,,Pilot',
      ),
    );
    expect(Object.fromEntries(rows.map(({ row, problems }) => [row, problems[0]?.code]))).toEqual({
      2: 'leader_cycle',
      3: 'leader_cycle',
      4: 'listed_twice',
      5: 'cell_not_email',
      6: 'leader_unknown',
      8: 'holder_ambiguous',
      9: 'cell_not_choice',
    });
  });
});

describe('an account', () => {
  test('a new name shows in its companies at once', async () => {
    await founder.listMembers();
    await founder.renameAccount({ body: { displayName: '张伟' } });
    expect(await memberOf(founder, founder)).toMatchObject({ displayName: '张伟', pinyin: 'zhang wei zhangwei zw' });
  });

  test('its devices are listed and can be signed out, by nobody else; a new password signs the others out', async () => {
    const here = await arrive(newEmail());
    await here.signOutOtherDevices();
    const firefox = 'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:130.0) Gecko/20100101 Firefox/130.0';
    const body = { email: here.email, password: here.password };
    for (const agent of [firefox, 'okhttp/4.12.0'])
      await visitor.signIn({ body }, { headers: { 'User-Agent': agent } });
    const { items } = await here.listDevices();
    expect(items).toMatchObject([
      { current: true },
      { name: 'Defray · Android', isPhone: true },
      { name: 'Firefox · Windows' },
    ]);
    await founder.signOutDevice(on(items[1]));
    await here.signOutDevice(on(items[2]));
    expect((await here.listDevices()).items).toEqual(items.slice(0, 2));

    const password = randomUUID();
    await expect(here.changePassword({ body: { currentPassword: password, password } })).rejects.toMatchObject({
      code: 'password_wrong',
    });
    await here.changePassword({ body: { currentPassword: here.password, password } });
    expect((await here.listDevices()).items).toHaveLength(1);
    expect((await signIn(server.url, { ...body, password })).id).toBe(here.id);
  });

  test('a mailed code resets the password once, and signs every device out', async () => {
    const person = await arrive(newEmail());
    const { email } = person;
    await visitor.sendResetCode({ body: { email } });
    const body = { email, code: await codeSentTo(email), password: randomUUID() };
    await expect(visitor.resetPassword({ body: { ...body, password: '12345678' } })).rejects.toMatchObject({
      code: 'password_common',
    });
    expect((await visitor.resetPassword({ body })).user.id).toBe(person.id);
    await expect(visitor.resetPassword({ body })).rejects.toMatchObject({ code: 'code_expired' });
    await expect(person.getAccount()).rejects.toMatchObject({ status: 401 });
    await expect(signIn(server.url, person)).rejects.toMatchObject({ code: 'wrong_credentials' });
    expect((await signIn(server.url, body)).id).toBe(person.id);
  });

  test('a reset answers alike for an address with and without an account', async () => {
    async function answersFor(email: string) {
      const answers = [];
      for (let time = 0; time < 6; time++) answers.push(await visitor.sendResetCode({ body: { email } }).catch(String));
      for (let time = 0; time < 6; time++)
        answers.push(await visitor.resetPassword({ body: { email, code: '0', password: randomUUID() } }).catch(String));
      return answers;
    }
    const unknown = newEmail();
    expect(await answersFor(unknown)).toEqual(await answersFor((await arrive(newEmail())).email));
    expect(await mailsTo(unknown)).toEqual([]);
  });

  test('codes and invitations expire', async () => {
    const [invitation] = (await founder.invite({ body: { emails: [newEmail()] } })).items;
    const { email } = await arrive(newEmail());
    await visitor.sendResetCode({ body: { email } });
    const body = { email, code: await codeSentTo(email), password: randomUUID() };
    server.clock.advance(11 * MINUTE_MS);
    await expect(visitor.resetPassword({ body })).rejects.toMatchObject({ code: 'code_expired' });
    server.clock.advance(30 * DAY_MS);
    await expect(arrive(invitation.email, invitation.code)).rejects.toMatchObject({ code: 'invitation_spent' });
  });
});
