import { defineConfig } from 'vitest/config';

export default defineConfig({
  oxc: { decorator: { legacy: true, emitDecoratorMetadata: true } },
  test: {
    include: ['{packages/core,apps/server,dev}/**/*.test.ts'],
    setupFiles: 'packages/core/test/seed.ts',
    // West of UTC, where a calendar date that passes through a Date slips back a day.
    env: { TZ: 'America/Los_Angeles' },
    isolate: false,
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
