import { execFile } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import type { Soak } from '../soak';
import { hold } from './hold';
import { underLoad } from './under-load';

const AWAY_MS = 500;

/** Always on a cluster of its own, whatever DATABASE_URL names. Orderly stops and crashes take turns. */
export const databaseRestarts: Soak = {
  unit: 'restarts',
  count: 20,
  async run(run) {
    const cluster = await hold(['scripts/with-postgres.sh'], 'echo "$DATABASE_URL $PG_CTL"');
    const [url, control = ''] = cluster.said.split(' ');

    let stops = 0;
    return underLoad(run, { DATABASE_URL: url }, async () => {
      await promisify(execFile)(control, ['stop', '--mode', stops++ % 2 ? 'fast' : 'immediate']);
      await sleep(AWAY_MS);
      await promisify(execFile)(control, ['start']);
    }).finally(cluster.release);
  },
};
