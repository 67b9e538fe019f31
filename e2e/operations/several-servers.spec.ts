import { randomUUID } from 'node:crypto';
import { anonymous } from '@defray/server/testing';
import { launch, scratchFolder } from '../../dev/servers';
import { startBalancer, withCluster } from '../support/cluster';
import { defray } from '../support/command';
import { expectClaimKept, takeClaimToPayment } from '../support/main-job';
import { expect, test } from '../support/test';

// The event streams of the killed server break off.
test.use({ expectedErrors: [/ERR_INCOMPLETE_CHUNKED_ENCODING/] });

test('the main job alternates between two servers while one is killed', ({ open }) =>
  withCluster(async (cluster) => {
    const shared = { ...cluster, DEFRAY_SECRET: randomUUID() };
    const start = () => launch({ ...shared, DEFRAY_DATA_DIR: scratchFolder() });
    const [doomed, survivor] = await Promise.all([start(), start()]);
    const balancer = await startBalancer([doomed.url, survivor.url]);

    await test.step('the two count wrong passwords together', async () => {
      const body = { email: 'nobody@example.com', password: randomUUID() };
      const guess = () => anonymous(balancer.url).signIn({ body });
      for (let tries = 0; tries < 10; tries++) await expect(guess()).rejects.toMatchObject({ status: 401 });
      await expect(guess()).rejects.toMatchObject({ status: 429 });
    });

    const job = await takeClaimToPayment(open, balancer.url, () => doomed.stop('SIGKILL'));
    await expectClaimKept(open, balancer.url, job);
    expect(Math.min(...balancer.answered)).toBeGreaterThan(20);
    expect(await defray(['verify'], shared)).toMatchObject({ status: 0 });
    await survivor.stop();
  }));
