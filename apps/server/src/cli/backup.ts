import { stat } from 'node:fs/promises';
import { restore } from '../backup/restore';
import { saveBackup } from '../backup/write-backup';
import type { Settings } from '../platform/settings';
import { MEGABYTE } from '../platform/sizes';
import { StartupError } from '../platform/startup-error';
import { operate } from './operator-port';

export async function backUpTo(settings: Settings, path: string): Promise<void> {
  await operate(settings, { operation: 'backup' }, (backup) =>
    saveBackup(backup, path).catch((cause: Error) => {
      throw new StartupError(`No backup was made: ${cause.message}`, { cause });
    }),
  );
  const megabytes = ((await stat(path)).size / MEGABYTE).toFixed(1);
  console.log(`Backed up to ${path} (${megabytes} MB). It holds the secret: keep it as safe as the server.`);
}

export async function restoreFrom(settings: Settings, path: string): Promise<void> {
  const { createdAt } = await restore(settings, path).catch((cause: Error) => {
    throw new StartupError(`Nothing was restored. ${cause.message}`, { cause });
  });
  console.log(`Restored the backup of ${createdAt}.`);
}
