import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { StartupError } from './startup-error';

/** Calls the default export of the module that a setting names. */
export async function loadFactory<Made>(setting: string, path: string): Promise<Made> {
  try {
    const { default: create } = await import(pathToFileURL(resolve(path)).href);
    return await create();
  } catch (cause) {
    throw new StartupError(`${setting} cannot be loaded: ${String(cause)}`, { cause });
  }
}
