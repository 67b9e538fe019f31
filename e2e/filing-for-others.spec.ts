import { accountNumber, on, recordExpense, type Person, type Staff } from '@defray/server/testing';
import { addExpense, approve, confirm, enterExpense, namePerson, pay, submit } from './support/claims';
import { expectShown, pick, press, sheet, shown, visit } from './support/controls';
import { expect, test, type Open } from './support/test';

const HOTEL = { amount: '860.00', type: 'Hotel', merchant: 'Jinli Courtyard' };

/** A new department with its head and one member, whose account ends in `last4`. */
async function department({ admin, hire }: Staff, name: string, headName: string, memberName: string, last4: string) {
  const head = await hire(headName, { roles: ['leader'] });
  const { id } = await admin.createDepartment({ body: { name, headUserId: head.id } });
  const member = await hire(memberName, { departmentId: id });
  await member.addBankAccount({ body: { bank: 'CMB', number: accountNumber(last4) } });
  return { head, member };
}

async function openPeople(open: Open, filer: Person) {
  const page = await open(filer, '/claims/new');
  await press(page, 'Change');
  return page;
}

async function approveInTurn(open: Open, path: string, approvers: Person[]) {
  for (const approver of approvers) await approve(await open(approver, path));
}

const costsByDepartment = async ({ accountant }: Staff) =>
  (await accountant.getSpendingReport({ query: { by: 'department' } })).rows;

test('an assistant files an executive’s trip, and the executive is paid', async ({ staff, open }) => {
  const { head, member: executive } = await department(staff, 'Board', 'Noor Aziz', 'Grace Liang', '8806');
  const page = await openPeople(open, staff.employee);
  await namePerson(page, 'Applicant', 'Grace Liang');
  await addExpense(page, HOTEL);
  await expectShown(
    page,
    /Grace Liang’s expense, charged to Grace Liang \(Board\) and paid to Grace Liang at CMB.*8806/,
    /approval to Noor Aziz/,
  );
  const { path } = await submit(page);

  await approveInTurn(open, path, [head, staff.accountant]);
  await pay(await open(staff.cashier, path), 'Grace Liang', /8806$/);

  await expectShown(await open(executive, '/notifications'), 'Lin Wu filed in your name', /You were paid.*860\.00/);
});

test('a colleague who paid another’s hotel is paid, once the traveller confirms', async ({ staff, open }) => {
  const { head, member: traveller } = await department(staff, 'Support', 'Noor Aziz', 'Priya Nair', '3358');
  const page = await openPeople(open, staff.employee);
  await namePerson(page, 'Applicant', 'Priya Nair');
  await namePerson(page, 'Payee', 'Lin Wu');
  await addExpense(page, HOTEL);
  await expectShown(
    page,
    /Priya Nair’s expense.* paid to you at ICBC.*4821/,
    'Priya Nair confirms that the money goes to you',
  );
  const { path } = await submit(page);

  await confirm(await open(traveller, path));
  const noor = await open(head, path);
  await expectShown(noor, 'The money goes to Lin Wu, not to the applicant, Priya Nair');
  await approve(noor);
  await approveInTurn(open, path, [staff.accountant]);
  await pay(await open(staff.cashier, path), 'Lin Wu', /4821$/);

  expect(await costsByDepartment(staff)).toMatchObject([{ name: 'Support', amount: '860.00' }]);
});

test('an engineer’s trip for a sales deal is borne by Sales, whose leader also approves', async ({ staff, open }) => {
  const sales = await department(staff, 'Sales', '王芳', '张伟', '1163');
  const page = await openPeople(open, staff.employee);
  await namePerson(page, 'Charge to', '张伟', 'zhangwei');
  await addExpense(page, HOTEL);
  await expectShown(page, /Your expense, charged to 张伟 \(Sales\) and paid to you/, /approval to Jun Park, then 王芳/);
  const { path } = await submit(page);

  await approveInTurn(open, path, [staff.leader, sales.head, staff.accountant]);
  await pay(await open(staff.cashier, path), 'Lin Wu', /4821$/);

  expect(await costsByDepartment(staff)).toMatchObject([{ name: 'Sales', amount: '860.00' }]);
});

test('filer, applicant, charge-to person and payee all differ, in four departments', async ({ staff, open }) => {
  const service = await department(staff, 'Service', 'Noor Aziz', 'Priya Nair', '3358');
  const sales = await department(staff, 'Sales', '王芳', '张伟', '1163');
  const exports = await department(staff, 'Export', 'Ines Duarte', 'Omar Haddad', '9420');
  const page = await openPeople(open, staff.employee);
  await namePerson(page, 'Applicant', 'Priya Nair');
  await namePerson(page, 'Charge to', '张伟');
  await namePerson(page, 'Payee', 'Omar Haddad', 'export');
  await addExpense(page, HOTEL);
  await expectShown(page, /Priya Nair’s expense, charged to 张伟 \(Sales\) and paid to Omar Haddad at CMB.*9420/);
  const claim = await submit(page);

  await confirm(await open(service.member, claim.path));
  await approveInTurn(open, claim.path, [service.head, sales.head, staff.accountant]);
  await pay(await open(staff.cashier, claim.path), 'Omar Haddad', /9420$/);

  expect(await staff.accountant.getDocument(on(claim))).toMatchObject({
    status: 'paid',
    filedById: staff.employee.id,
    applicantId: service.member.id,
    chargeToId: sales.member.id,
    payeeId: exports.member.id,
  });
  expect(await costsByDepartment(staff)).toMatchObject([{ name: 'Sales', amount: '860.00' }]);
});

test('a delegate claims what the person recorded, and loses access when the delegation ends', async ({
  staff,
  open,
}) => {
  const { employee } = staff;
  const assistant = await staff.hire('Mia Novak');
  await recordExpense(employee, { amount: '54', merchant: 'Noodle Lane' });

  const lin = await open(employee, '/profile/delegations');
  await press(lin, 'Add a delegate');
  await pick(lin, /^Delegate:/, 'Mia Novak');
  await press(lin, 'Save');
  await expect(sheet(lin)).toBeHidden();

  const mia = await open(assistant, '/profile/delegations');
  await press(mia, 'Record an expense');
  await enterExpense(mia, HOTEL);
  await press(mia, 'Start their claim');
  await expectShown(mia, 'Noodle Lane', 'Jinli Courtyard');
  const claim = await submit(mia);
  expect(await employee.getDocument(on(claim))).toMatchObject({
    amount: '914.00',
    filedById: assistant.id,
    payeeId: employee.id,
  });

  await recordExpense(employee);
  expect((await assistant.listLines()).items).toHaveLength(1);
  await press(lin, /Mia Novak/);
  await press(lin, 'End');
  await press(lin.getByRole('dialog').filter({ hasText: 'End this delegation?' }), 'End');
  await expectShown(lin, 'You have no delegate');

  await visit(mia, '/profile/delegations');
  await expectShown(mia, 'You have no delegate');
  await expect(shown(mia, 'Lin Wu')).toBeHidden();
  expect((await assistant.listLines()).items).toEqual([]);
});
