import { createApp } from '../create-app';
import type { Settings } from '../platform/settings';
import { verify } from '../verify/verify';

const IDS_SHOWN = 5;

export async function printVerification(settings: Settings): Promise<void> {
  const app = await createApp(settings);
  for (const { invariant, brokenBy } of await verify(app).finally(() => app.close())) {
    if (brokenBy.length > 0) process.exitCode = 1;
    console.log(
      brokenBy.length > 0
        ? `BROKEN  ${invariant} (${brokenBy.length}): ${brokenBy.slice(0, IDS_SHOWN).join(', ')}`
        : `ok      ${invariant}`,
    );
  }
}
