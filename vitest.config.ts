import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { build } from 'rolldown';
import { defineConfig, type Plugin } from 'vitest/config';
import { bundleOptions } from './scripts/bundle.mjs';

const WORKERS = resolve('.cache/test-workers');
const TASK_WORKER = /\.\/((reading|parsing)-worker\.mjs)/;
let bundling: Promise<unknown> | undefined;

/** The processes that read files are plain Node, which runs no TypeScript, so tests start them from a bundle too. */
const bundledWorkers: Plugin = {
  name: 'bundled-workers',
  enforce: 'pre',
  async transform(code) {
    if (!TASK_WORKER.test(code)) return undefined;
    await (bundling ??= build(bundleOptions({}, WORKERS)));
    return { code: code.replace(TASK_WORKER, `${pathToFileURL(WORKERS)}/$1`), map: null };
  },
};

export default defineConfig({
  plugins: [bundledWorkers],
  oxc: { decorator: { legacy: true, emitDecoratorMetadata: true } },
  test: {
    include: ['{packages/core,apps/server,dev}/**/*.test.ts'],
    setupFiles: 'packages/core/test/seed.ts',
    // West of UTC, where a calendar date that passes through a Date slips back a day.
    env: { TZ: 'America/Los_Angeles' },
    execArgv: ['--expose-gc'],
    isolate: false,
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
