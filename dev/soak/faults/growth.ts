import { execFileSync } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { approveAll, on, recordExpense, staffedCompany } from '@defray/server/testing';
import { median, range } from 'es-toolkit';
import type { Soak } from '../soak';
import { withCappedServer } from './capped-server';

const MESSAGES_PER_LINE = 10;
/** Either database notices within a minute that a table has grown. People take longer than that to fill one. */
const STATISTICS_MS = 65_000;

async function timed(work: () => Promise<unknown>, times = 1) {
  const durations = [];
  while (durations.length < times) {
    const started = performance.now();
    await work();
    durations.push(performance.now() - started);
  }
  return Math.round(median(durations));
}

/** The same work on a claim and its thread at one size and at ten times that size. */
export const growth: Soak = {
  unit: 'lines',
  count: 500,
  run: ({ count }) =>
    withCappedServer(async ({ url, pid }) => {
      const { employee, leader, accountant, cashier } = await staffedCompany(url);
      const typeId = (await employee.listExpenseTypes()).items[0]?.id;

      async function record(lines: number) {
        const lineIds: string[] = [];
        for (const line of range(lines))
          lineIds.push((await recordExpense(employee, { typeId, merchant: `Shop ${line} of ${lines}` })).id);
        return lineIds;
      }

      async function measure(lineIds: string[]): Promise<Record<string, number>> {
        const claim = await employee.saveClaim();
        const post = () => employee.postMessage(on(claim, { text: 'Is this the hotel?' }));
        const onTheClaim = {
          'save, ms': await timed(() => employee.saveClaim({ body: { id: claim.id, lineIds } })),
          'submit, ms': await timed(() => employee.submitDocument(on(claim))),
          'open, ms': await timed(() => leader.getDocument(on(claim)), 9),
          'approve twice, ms': await timed(async () =>
            approveAll(await leader.getDocument(on(claim)), [leader, accountant]),
          ),
          'pay, ms': await timed(() => cashier.payDocument(on(claim))),
        };
        await timed(post, lineIds.length * MESSAGES_PER_LINE);
        return {
          ...onTheClaim,
          'post a message, ms': await timed(post, 9),
          'open the thread, ms': await timed(() => leader.listMessages(on(claim)), 9),
          'server’s memory, MB': Math.round(Number(execFileSync('ps', ['-o', 'rss=', '-p', String(pid)])) / 1024),
        };
      }

      const [few, many] = [await record(Math.ceil(count / 10)), await record(count)];
      await sleep(STATISTICS_MS);
      await measure(await record(1));
      const [small, large] = [await measure(few), await measure(many)];
      return Object.fromEntries(Object.keys(small).map((name) => [name, `${small[name]} → ${large[name]}`]));
    }),
};
