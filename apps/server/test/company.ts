import { randomInt } from 'node:crypto';
import type { Api, RequestOf } from '@defray/core';
import { signUp, type Person } from './person';

type MemberSettings = RequestOf<Api['updateMember']>['body'];
type CompanySettings = Partial<RequestOf<Api['createCompany']>['body']>;

export const accountNumber = (last4 = String(randomInt(1000, 10_000))) => `6222${randomInt(1e7, 1e8)}${last4}`;

/** A new company with only its admin. */
export async function foundCompany(admin: Person, settings: CompanySettings = {}) {
  const company = await admin.createCompany({
    body: { name: 'Test Co', homeCurrency: 'CNY', timeZone: 'Asia/Shanghai', ...settings },
  });
  admin.companyId = company.id;
  const { items: types } = await admin.listExpenseTypes();

  async function admit(person: Person, member?: MemberSettings) {
    person.companyId = (await person.joinCompany({ body: { inviteCode: company.inviteCode ?? '' } })).id;
    if (member) await admin.updateMember({ params: { userId: person.id }, body: member });
    return person;
  }

  function typeNamed(name: string) {
    const type = types.find((candidate) => candidate.name === name);
    if (!type) throw new Error(`A new company has no type named ${name}`);
    return type;
  }

  const hire = async (name: string, member?: MemberSettings) => admit(await signUp(admin.url, name), member);
  return { company, admin, admit, hire, typeNamed };
}

/** A company with one member in each role. The employee reports to the leader and has a bank account. */
export async function staffedCompany(url: string, settings?: CompanySettings) {
  const founded = await foundCompany(await signUp(url, 'Ada Moreno'), settings);
  const leader = await founded.hire('Jun Park', { roles: ['leader'] });
  const accountant = await founded.hire('Ana Silva', { roles: ['accountant'] });
  const cashier = await founded.hire('Carl Berg', { roles: ['cashier'] });
  const employee = await founded.hire('Lin Wu', { leaderUserId: leader.id });
  await employee.addBankAccount({ body: { bank: 'ICBC', number: accountNumber('4821') } });
  return { ...founded, leader, accountant, cashier, employee };
}

export type Staff = Awaited<ReturnType<typeof staffedCompany>>;
