import { launch, scratchFolder } from '../dev/servers';
import { copyInviteCode, createAccount, createCompany, giveRoles, joinCompany, signIn } from './support/accounts';
import { addExpense, approve, pay, startClaim, submit } from './support/claims';
import { expectShown, fill, press, sheet, visit } from './support/controls';
import { expect, test } from './support/test';

test('three new users take a claim from its receipt to its payment, and a restart loses nothing', async ({ open }) => {
  test.slow();
  const DEFRAY_DATA_DIR = scratchFolder();
  const start = () => launch({ DEFRAY_DATA_DIR }, ['npm', 'start', '--silent']);
  const server = await start();
  const [ada, jun, lin] = [await open(server.url), await open(server.url), await open(server.url)];

  const login = await test.step('Ada creates the company, and Jun and Lin join it', async () => {
    await createAccount(ada, 'Ada Moreno');
    await createCompany(ada, 'Harbour Works', 'CNY');
    const inviteCode = await copyInviteCode(ada);
    await createAccount(jun, 'Jun Park');
    await joinCompany(jun, inviteCode);
    await giveRoles(ada, 'Jun Park', ['Leader', 'Accountant']);
    const created = await createAccount(lin, 'Lin Wu');
    await joinCompany(lin, inviteCode);
    return created;
  });

  const claim = await test.step('Lin files a claim', async () => {
    await startClaim(lin);
    await fill(lin, 'Title', 'Airport run');
    await addExpense(lin, { amount: '186.50', type: 'Taxi', merchant: 'Dazhong Taxi' });
    await press(lin, 'Submit');
    await press(sheet(lin), /^Add an account/);
    await fill(lin, 'Account number or IBAN', '6222 0210 0111 4821');
    await fill(lin, 'Bank', 'ICBC');
    await press(lin, 'Save');
    await expect(sheet(lin)).toBeHidden();
    return submit(lin);
  });

  await test.step('Jun approves it', async () => {
    await jun.reload();
    await press(jun, 'To approve: 1');
    await press(jun, /Airport run/);
    await approve(jun);
  });

  await test.step('Ada pays it', async () => {
    await visit(ada, '/');
    await press(ada, 'To pay: 1');
    await press(ada, /Lin Wu.*186\.50/);
    await pay(ada, 'Lin Wu', '186.50', '6222 0210 0111 4821');
  });

  await Promise.all([ada, jun, lin].map((page) => page.close()));
  await server.stop();
  const restarted = await start();

  await test.step('Lin finds all of it on another device', async () => {
    const page = await open(restarted.url, claim.path);
    await signIn(page, login);
    await press(page, /^Harbour Works/);
    await expectShown(page, 'Airport run', /^Paid$/, '186.50', /ICBC.*4821/, 'Jun Park approved', 'Ada Moreno paid');
    await press(page, /Dazhong Taxi/);
    await expect(sheet(page).locator('img').first()).toHaveJSProperty('naturalWidth', 600);
    await page.close();
  });
  await restarted.stop();
});
