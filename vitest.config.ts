import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { build } from 'rolldown';
import { defineConfig, type Plugin } from 'vitest/config';
import { bundleOptions } from './scripts/bundle.mjs';

/** The process that reads files is plain Node, which runs no TypeScript, so tests start it from a bundle too. */
const bundledReader: Plugin = {
  name: 'bundled-reader',
  enforce: 'pre',
  async transform(code, id) {
    if (!id.endsWith('/reader-process.ts')) return undefined;
    const dir = resolve('.cache/test-workers');
    await build(bundleOptions({}, dir));
    return { code: code.replace('./reading-worker.mjs', `${pathToFileURL(dir)}/reading-worker.mjs`), map: null };
  },
};

export default defineConfig({
  plugins: [bundledReader],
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
