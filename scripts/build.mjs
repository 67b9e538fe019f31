// Builds whichever of the server and the web app is missing or stale: `node scripts/build.mjs [server] [web]`.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { globSync } from 'tinyglobby';
import { bundleOptions } from './bundle.mjs';

const SHARED_SOURCES = [
  'package.json',
  'package-lock.json',
  'tsconfig.base.json',
  'scripts/{build,bundle}.mjs',
  'packages/core/src/**',
];
const NOT_SOURCES = [
  '**/node_modules/**',
  '**/dist/**',
  '**/*.test.*',
  '**/*.d.ts',
  '**/*.tsbuildinfo',
  '**/{android,ios,test}/**',
];

async function buildServer() {
  const { build } = await import('rolldown');
  await build(bundleOptions({ cli: './apps/server/src/cli/main.ts' }, 'dist/server'));
}

function buildWeb() {
  const expo = createRequire(resolve('apps/mobile/package.json')).resolve('expo/bin/cli');
  execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', resolve('dist/web')], {
    cwd: 'apps/mobile',
    stdio: 'inherit',
    env: { ...process.env, NODE_ENV: 'production', DEFRAY_WEB_BASE: '/app', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  for (const path of globSync('dist/web/**/*.{js,css,ttf}')) {
    const bytes = readFileSync(path);
    writeFileSync(`${path}.gz`, gzipSync(bytes, { level: 9 }));
    writeFileSync(`${path}.br`, brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }));
  }
}

const TARGETS = {
  server: { says: 'Building the server…', sources: 'apps/server/**', build: buildServer },
  web: {
    says: 'Building the web app. The first time takes a minute or two…',
    sources: 'apps/mobile/**',
    build: buildWeb,
  },
};

function fingerprintOf(sources) {
  const hash = createHash('sha256');
  for (const path of globSync([...SHARED_SOURCES, sources], { ignore: NOT_SOURCES }).sort())
    hash.update(path).update(readFileSync(path));
  return hash.digest('hex');
}

const named = process.argv.slice(2);
for (const [name, { says, sources, build }] of Object.entries(TARGETS)) {
  if (named.length > 0 && !named.includes(name)) continue;
  const stamp = `.cache/built/${name}`;
  const fingerprint = fingerprintOf(sources);
  if (existsSync(`dist/${name}`) && existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) continue;

  console.log(says);
  mkdirSync('.cache/built', { recursive: true });
  writeFileSync(stamp, 'unfinished');
  await build();
  writeFileSync(stamp, fingerprint);
}
