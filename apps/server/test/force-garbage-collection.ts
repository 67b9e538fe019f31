import { onTestFinished } from 'vitest';

/** Collects garbage every `intervalMs` until the current test finishes. `vitest.config.ts` exposes `gc`. */
export function forceGarbageCollection(intervalMs = 100) {
  const timer = setInterval(gc, intervalMs);
  onTestFinished(() => clearInterval(timer));
}
