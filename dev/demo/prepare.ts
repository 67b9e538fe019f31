import { rmSync } from 'node:fs';
import { parseArgs } from 'node:util';
import type { Environment } from '../servers';
import { STUB_SETTINGS } from '../stub-settings';
import { CAST, loginOf, PART_NAMES, PASSWORD } from './cast';
import { fillDemo } from './fill';

const FOLDER = '.cache/demo';

/** Gives the settings that serve the demo. What visitors change in it stays until the command is given `--reset`. */
export async function prepareDemo(): Promise<Environment> {
  const { values } = parseArgs({ options: { reset: { type: 'boolean' } } });
  if (values.reset) rmSync(FOLDER, { recursive: true, force: true });
  await fillDemo(FOLDER);
  return { ...STUB_SETTINGS, DEFRAY_DATA_DIR: FOLDER, PORT: process.env.PORT, HOST: process.env.HOST };
}

export function printLogins(): void {
  console.log(`\nSign in with the password ${PASSWORD} as:\n`);
  for (const part of PART_NAMES) {
    const { shows } = CAST[part];
    if (shows) console.log(`  ${loginOf(part).email.padEnd(24)}${shows}`);
  }
  console.log();
}
