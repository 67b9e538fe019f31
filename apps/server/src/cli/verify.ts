import { json } from 'node:stream/consumers';
import type { Settings } from '../platform/settings';
import type { Finding } from '../verify/verify';
import { operate } from './operator-port';

const IDS_SHOWN = 5;

export async function printVerification(settings: Settings): Promise<void> {
  const findings = (await operate(settings, { operation: 'verify' }, json)) as Finding[];
  for (const { invariant, brokenBy } of findings) {
    if (brokenBy.length > 0) process.exitCode = 1;
    console.log(
      brokenBy.length > 0
        ? `BROKEN  ${invariant} (${brokenBy.length}): ${brokenBy.slice(0, IDS_SHOWN).join(', ')}`
        : `ok      ${invariant}`,
    );
  }
}
