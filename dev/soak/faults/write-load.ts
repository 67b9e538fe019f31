import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { on, paidAdvance, ProblemError, signIn, staffedCompany } from '@defray/server/testing';
import type { CallOptions, Person } from '@defray/server/testing';
import type { Problem } from '@defray/core';

const WRITERS = 4;
const ADVANCE = 1_000_000;
const RETRY_MS = 100;
/** A server that has not answered a call this long after it started has not recovered by itself. */
const PATIENCE_MS = 180_000;

/**
 * Writers that take claims from a receipt to its payment. As the app does, they repeat a call under the same
 * Idempotency-Key until it is answered. `address` gives the running server's, and waits while there is none.
 */
export async function startWriteLoad(address: () => Promise<string>) {
  const staff = await staffedCompany(await address());
  const { employee, leader, accountant, cashier } = staff;
  const advance = await paidAdvance(staff, await staff.hire('Kai Roth', { leaderUserId: leader.id }), String(ADVANCE));
  const typeId = (await employee.listExpenseTypes()).items[0]?.id;
  const filed: { id: string; receipt: { id: string }; bytes: Buffer }[] = [];
  const figures: Record<string, number> = {};
  const tally = (name: string) => (figures[name] = (figures[name] ?? 0) + 1);
  let isWanted = true;

  async function answered<Reply>(person: Person, call: (options: CallOptions) => Promise<Reply>): Promise<Reply> {
    const options = { headers: { 'Idempotency-Key': randomUUID() } };
    let tried = '';
    for (let deadline = Date.now() + PATIENCE_MS; Date.now() < deadline; await sleep(RETRY_MS)) {
      const url = await address();
      if (url !== tried) deadline = Date.now() + PATIENCE_MS;
      person.url = tried = url;
      try {
        const reply = await call(options);
        tally('answered');
        return reply;
      } catch (error) {
        const problem = error as Problem;
        if (error instanceof TypeError) tally('cut off');
        else if (!(error instanceof ProblemError)) throw error;
        else if (problem.status > 500) tally(problem.code);
        else if (problem.status !== 401) throw error;
        else person.session = (await signIn(person.url, person).catch(() => person)).session;
      }
    }
    throw new Error('The server did not recover');
  }

  async function fileAndPay() {
    const [receipt, line, bytes] = [{ id: randomUUID() }, { id: randomUUID() }, randomBytes(20_000)];
    const { path } = await answered(employee, (key) => employee.uploadFile(on(receipt, bytes), key));
    const expense = { amount: '100', typeId, merchant: line.id, receiptPaths: [path] };
    await answered(employee, (key) => employee.saveLine(on(line, expense), key));
    const claim = await answered(employee, (key) => employee.saveClaim({ body: { lineIds: [line.id] } }, key));
    await answered(employee, (key) => employee.submitDocument(on(claim), key));
    await answered(leader, (key) => leader.postMessage(on(claim, { text: 'Thanks' }), key));
    await answered(leader, (key) => leader.approveDocument(on(claim), key));
    await answered(accountant, (key) => accountant.approveDocument(on(claim), key));
    await answered(cashier, (key) => cashier.payDocument(on(claim), key));
    await answered(cashier, (key) => cashier.recordRepayment(on(advance, { amount: '1', method: 'cash' }), key));
    filed.push({ id: claim.id, receipt, bytes });
  }

  async function checkNothingIsLostOrDoubled() {
    for (const { receipt, bytes, ...claim } of filed) {
      const { timeline, chat, payment } = await answered(employee, () => employee.getDocument(on(claim)));
      assert.deepEqual(
        [timeline.map(({ type }) => type), chat?.count, payment?.amount],
        [['submitted', 'approved', 'approved', 'paid'], 1, '100.00'],
      );
      assert.deepEqual(await answered(employee, () => employee.downloadFile(on(receipt))), bytes);
    }
    let listed = 0;
    for (let cursor: string | null | undefined; cursor !== null;) {
      const query: { cursor?: string } = { cursor };
      const page = await answered(employee, () => employee.listDocuments({ query }));
      listed += page.items.length;
      cursor = page.nextCursor;
    }
    assert.equal(listed, filed.length);
    const repaid = await answered(cashier, () => cashier.getDocument(on(advance)));
    assert.equal(repaid.kind === 'advance' && repaid.outstanding, `${ADVANCE - filed.length}.00`);
  }

  const writers = Promise.allSettled(
    Array.from({ length: WRITERS }, async () => {
      while (isWanted) await fileAndPay();
    }),
  );

  return {
    figures,
    /** Lets each writer finish its claim, and holds the books to what was acknowledged. */
    async finish(): Promise<typeof figures> {
      isWanted = false;
      for (const writer of await writers) if (writer.status === 'rejected') throw writer.reason;
      const written = { 'claims paid': filed.length, ...figures };
      await checkNothingIsLostOrDoubled();
      return written;
    },
  };
}
