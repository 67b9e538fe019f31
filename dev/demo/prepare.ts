import { rmSync } from 'node:fs';
import { parseArgs } from 'node:util';
import type { Environment } from '../servers';
import { STUB_SETTINGS } from '../stub-settings';
import { CAST, loginOf, PART_NAMES, PASSWORD } from './cast';
import { fillDemo } from './fill';

/** Gives the settings that serve the demo. What visitors change in it stays until the command is given `--reset`. */
export async function prepareDemo(): Promise<Environment> {
  const { values } = parseArgs({
    options: { reset: { type: 'boolean' }, folder: { type: 'string', default: '.cache/demo' } },
  });
  if (values.reset) rmSync(values.folder, { recursive: true, force: true });
  await fillDemo(values.folder);
  return { ...STUB_SETTINGS, DEFRAY_DATA_DIR: values.folder, PORT: process.env.PORT, HOST: process.env.HOST };
}

export function printLogins(): void {
  console.log(`\nSign in with the password ${PASSWORD} as:\n`);
  for (const part of PART_NAMES) {
    const { shows } = CAST[part];
    if (shows) console.log(`  ${loginOf(part).email.padEnd(24)}${shows}`);
  }
  console.log();
}
