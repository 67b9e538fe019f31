import assert from 'node:assert/strict';
import { appendFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { noop } from 'es-toolkit';
import { scratchFolder } from '../../servers';
import type { Soak } from '../soak';
import { hold } from './hold';
import { underLoad } from './under-load';

const DISK_MB = 300;
const FULL_MS = 2000;

/** The embedded database and the files share a small disk in memory, mounted where only this soak sees it. Needs Linux. */
export const fullDisk: Soak = {
  unit: 'times full',
  count: 20,
  async run(run) {
    const folder = scratchFolder();
    const disk = await hold(
      ['unshare', '--map-root-user', '--mount'],
      `mount -t tmpfs -o size=${DISK_MB}m none "${folder}" && echo "/proc/$$/root${folder}"`,
    );
    const ballast = join(disk.said, 'ballast');
    const figures = await underLoad(run, { DEFRAY_DATA_DIR: join(disk.said, 'data') }, async () => {
      await appendFile(ballast, Buffer.alloc(DISK_MB * 2 ** 20)).catch(noop);
      await sleep(FULL_MS);
      await rm(ballast);
    }).finally(disk.release);
    assert('storage_full' in figures, 'No call met the full disk');
    return figures;
  },
};
