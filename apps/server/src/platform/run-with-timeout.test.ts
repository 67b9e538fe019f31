import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { forceGarbageCollection } from '../../test/force-garbage-collection';
import { HOUR_MS } from './clock';
import { runWithTimeout } from './run-with-timeout';

const waitUntilAborted = (signal: AbortSignal) => sleep(HOUR_MS, undefined, { signal });

test('aborts the task at the timeout, even after a garbage collection', async () => {
  forceGarbageCollection();

  const result = runWithTimeout(waitUntilAborted, 500, new AbortController().signal);

  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
});

test('aborts the task when the parent signal aborts', async () => {
  const parent = new AbortController();
  const result = runWithTimeout(waitUntilAborted, HOUR_MS, parent.signal);

  parent.abort();

  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
});
