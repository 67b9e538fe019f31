import { closeSync, mkdirSync, openSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { StartupError } from './startup-error';

/** Where the server that holds the lock takes the operator's commands. */
export const OPERATOR_FILE = 'operator.json';

export class FolderInUse extends StartupError {}

export function createDataFolder(folder: string): void {
  try {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
  } catch (cause) {
    throw new StartupError(`DEFRAY_DATA_DIR cannot be used: ${(cause as Error).message}`, { cause });
  }
}

/** The operating system holds this lock, so it ends with the process, however the process ends. */
export async function lockDataFolder(folder: string): Promise<() => void> {
  const { tryLock } = await import('fs-native-extensions');
  const descriptor = openSync(join(folder, 'lock'), 'a+');
  const release = () => closeSync(descriptor);
  if (tryLock(descriptor)) {
    // Any program may have taken an earlier server's port since.
    rmSync(join(folder, OPERATOR_FILE), { force: true });
    return release;
  }
  release();
  throw new FolderInUse(`The data folder ${folder} is in use by another Defray. Stop it, or set DEFRAY_DATA_DIR.`);
}
