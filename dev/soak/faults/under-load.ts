import { execFile } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import fc from 'fast-check';
import { CLI, ISOLATED, launch, scratchFolder, type Environment } from '../../servers';
import type { SoakRun } from '../soak';
import { startWriteLoad } from './write-load';

const MAX_PAUSE_MS = 600;
const RECOVERY_MS = 60_000;

/** Runs the built server under a write load, lets `fault` strike `count` times, and then checks all that was written. */
export async function underLoad(
  { seed, count }: SoakRun,
  storage: Environment,
  fault: (killAndRestart: () => Promise<unknown>) => Promise<unknown>,
) {
  const settings = { DEFRAY_DATA_DIR: scratchFolder(), ...storage };
  let running = launch(settings);
  const restart = () => (running = running.then(({ stop }) => stop('SIGKILL')).then(() => launch(settings)));
  try {
    const load = await startWriteLoad(async () => (await running).url);
    for (const pause of fc.sample(fc.noBias(fc.nat(MAX_PAUSE_MS)), { seed, numRuns: count })) {
      const [before, deadline] = [load.figures.answered, Date.now() + RECOVERY_MS];
      while (load.figures.answered === before && Date.now() < deadline) await sleep(20);
      if (load.figures.answered === before) await load.finish().then(() => Promise.reject(new Error('Writes stalled')));
      await sleep(pause);
      await fault(restart);
    }
    const figures = await load.finish();
    await promisify(execFile)(process.execPath, [CLI, 'verify'], { env: { ...process.env, ...ISOLATED, ...settings } });
    return figures;
  } finally {
    await (await running).stop('SIGKILL');
  }
}
