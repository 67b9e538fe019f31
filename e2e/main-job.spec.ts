import { launch, scratchFolder } from '../dev/servers';
import { expectClaimKept, takeClaimToPayment } from './support/main-job';
import { test } from './support/test';

test('three new users take a claim from its receipt to its payment, and a restart loses nothing', async ({ open }) => {
  test.slow();
  const DEFRAY_DATA_DIR = scratchFolder();
  const start = () => launch({ DEFRAY_DATA_DIR }, ['npm', 'start', '--silent']);
  const server = await start();
  const job = await takeClaimToPayment(open, server.url);
  await server.stop();

  const restarted = await start();
  await expectClaimKept(open, restarted.url, job);
  await restarted.stop();
});
