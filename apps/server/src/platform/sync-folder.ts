import { closeSync, fsyncSync, openSync } from 'node:fs';
import { open } from 'node:fs/promises';

// Windows cannot flush a folder.
const IS_POSSIBLE = process.platform !== 'win32';

/** A file's name is kept in its folder, so a power cut can take a new or renamed file until that is flushed too. */
export async function syncFolder(folder: string): Promise<void> {
  if (!IS_POSSIBLE) return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

export function syncFolderNow(folder: string): void {
  if (!IS_POSSIBLE) return;
  const descriptor = openSync(folder, 'r');
  try {
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}
