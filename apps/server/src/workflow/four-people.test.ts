import { describe, expect, test } from 'vitest';
import { accountNumber, approveAll, draftClaim, on, staffedCompany, type Person } from '../../test';
import { startServer } from '../../test/server';

const server = await startServer();
const { admin, accountant, cashier, hire } = await staffedCompany(server.url);

/** A, B, C and D each have a department, a bank account and a leader of their own. Their leaders are a, b, c and d. */
const people: Record<string, Person> = {};
const departmentOf: Record<string, string> = {};
const accountOf: Record<string, string> = {};
for (const letter of 'ABCD') {
  const leader = await hire(letter.toLowerCase());
  departmentOf[letter] = (await admin.createDepartment({ body: { name: letter, headUserId: leader.id } })).id;
  people[letter] = await hire(letter, { departmentId: departmentOf[letter] });
  people[leader.name] = leader;
  accountOf[letter] = accountNumber();
  await people[letter].addBankAccount({ body: { number: accountOf[letter] } });
}
const everyone = [...Object.values(people), accountant];
const namesOf = (ids: string[]) => ids.map((id) => everyone.find((person) => person.id === id)?.name).join('');

/** Which of A to D get the document, and find `action` on it. */
async function whoMay(action: string, document: { id: string }) {
  const allowed = [];
  for (const letter of 'ABCD') {
    const seen = await people[letter].getDocument(on(document)).catch((error) => void expect(error.status).toBe(404));
    if (seen && [...seen.actions, 'read'].includes(action)) allowed.push(letter);
  }
  return allowed.join('');
}

describe('the 15 ways in which filer, applicant, charge-to person and payee can coincide', () => {
  test.each`
    cast      | confirms | leaders | authors | readers
    ${'AAAA'} | ${''}    | ${'a'}  | ${'A'}  | ${'A'}
    ${'AAAB'} | ${''}    | ${'a'}  | ${'A'}  | ${'AB'}
    ${'AABA'} | ${''}    | ${'ab'} | ${'A'}  | ${'AB'}
    ${'AABB'} | ${''}    | ${'ab'} | ${'A'}  | ${'AB'}
    ${'AABC'} | ${''}    | ${'ab'} | ${'A'}  | ${'ABC'}
    ${'ABAA'} | ${'B'}   | ${'ba'} | ${'AB'} | ${'AB'}
    ${'ABAB'} | ${''}    | ${'ba'} | ${'AB'} | ${'AB'}
    ${'ABAC'} | ${'B'}   | ${'ba'} | ${'AB'} | ${'ABC'}
    ${'ABBA'} | ${'B'}   | ${'b'}  | ${'AB'} | ${'AB'}
    ${'ABBB'} | ${''}    | ${'b'}  | ${'AB'} | ${'AB'}
    ${'ABBC'} | ${'B'}   | ${'b'}  | ${'AB'} | ${'ABC'}
    ${'ABCA'} | ${'B'}   | ${'bc'} | ${'AB'} | ${'ABC'}
    ${'ABCB'} | ${''}    | ${'bc'} | ${'AB'} | ${'ABC'}
    ${'ABCC'} | ${'B'}   | ${'bc'} | ${'AB'} | ${'ABC'}
    ${'ABCD'} | ${'B'}   | ${'bc'} | ${'AB'} | ${'ABCD'}
  `('$cast', async ({ cast: [filer, applicant, chargeTo, payee], confirms, leaders, authors, readers }) => {
    const named = { applicantId: people[applicant].id, chargeToId: people[chargeTo].id, payeeId: people[payee].id };
    const draft = await draftClaim(people[filer], named);
    expect(draft).toMatchObject({ ...named, filedById: people[filer].id });
    expect(await whoMay('read', draft)).toBe(authors);
    expect(await whoMay('edit', draft)).toBe(authors);

    const submitted = await people[filer].submitDocument(on(draft));
    const asked = (kind: string) =>
      namesOf(submitted.steps.filter((step) => step.kind === kind).flatMap((step) => step.approverIds));
    expect(submitted.status).toBe(confirms ? 'submitted' : 'in_approval');
    expect(asked('confirm')).toBe(confirms);
    expect(asked('approve')).toBe(leaders + accountant.name);
    expect(submitted.flags.includes('payee_differs')).toBe(payee !== applicant);
    expect(await whoMay('read', draft)).toBe(readers);
    expect(await whoMay('withdraw', draft)).toBe(authors);
    expect(await whoMay('object', draft)).toBe(readers.replace(filer, ''));

    await approveAll(submitted, everyone);
    for (const reader of [...everyone, admin]) {
      const replies = await Promise.allSettled([
        reader.getDocument(on(draft)),
        reader.listDocuments({ query: { box: 'all' } }),
        reader.listBankAccounts({ query: { userId: named.payeeId } }),
      ]);
      expect(JSON.stringify(replies).includes(accountOf[payee]), reader.name).toBe(reader.name === payee);
    }
    expect((await cashier.getDocument(on(draft))).payeeAccount).toBe(accountOf[payee]);

    expect(await cashier.payDocument(on(draft))).toMatchObject({
      payeeAccount: `···· ${accountOf[payee].slice(-4)}`,
      allocations: [{ targetType: 'dept', targetId: departmentOf[chargeTo], amount: '100.00' }],
    });
  });
});
