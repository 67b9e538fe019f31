import { copyInviteCode, createAccount, createCompany, giveRoles, joinCompany, signIn } from './accounts';
import { addExpense, approve, pay, startClaim, submit } from './claims';
import { expectShown, fill, press, sheet, visit } from './controls';
import { expect, test, type Open } from './test';

/** Three new users found a company and pay a claim, all through the screens. */
export async function takeClaimToPayment(open: Open, url: string, beforePaying?: () => Promise<void>) {
  const [ada, jun, lin] = [await open(url), await open(url), await open(url)];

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

  await beforePaying?.();
  await test.step('Ada pays it', async () => {
    await visit(ada, '/');
    await press(ada, 'To pay: 1');
    await press(ada, /Lin Wu.*186\.50/);
    await pay(ada, 'Lin Wu', '186.50', '6222 0210 0111 4821');
  });

  await Promise.all([ada, jun, lin].map((page) => page.close()));
  return { login, claim };
}

type Job = Awaited<ReturnType<typeof takeClaimToPayment>>;

/** Lin finds all of it on another device. */
export async function expectClaimKept(open: Open, url: string, { login, claim }: Job) {
  const page = await open(url, claim.path);
  await signIn(page, login);
  await press(page, /^Harbour Works/);
  await expectShown(page, 'Airport run', /^Paid$/, '186.50', /ICBC.*4821/, 'Jun Park approved', 'Ada Moreno paid');
  await press(page, /Dazhong Taxi/);
  await expect(sheet(page).locator('img').first()).toHaveJSProperty('naturalWidth', 600);
  await page.close();
}
