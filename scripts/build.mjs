// Builds what is missing or stale: `node scripts/build.mjs [server] [web] [phones]`, by default the first two.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { globSync } from 'tinyglobby';
import { productOptions } from './bundle.mjs';
import { expoCommand } from './expo.mjs';

const SHARED_SOURCES = [
  'package.json',
  'package-lock.json',
  'tsconfig.base.json',
  'scripts/{build,bundle,service-worker}.mjs',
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

async function buildServer(folder) {
  const { build } = await import('rolldown');
  await build(productOptions(folder));
}

const exportApp = (folder, words, settings) =>
  execFileSync(
    ...expoCommand(['export', '--output-dir', resolve(folder), ...words], { NODE_ENV: 'production', ...settings }),
  );

function buildPhones(folder) {
  // Hermes ships no compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  exportApp(folder, ['--platform', 'ios', '--platform', 'android', ...bytecode]);
}

async function buildWeb(folder) {
  exportApp(folder, ['--platform', 'web'], { DEFRAY_WEB_BASE: '/app' });
  const { writeServiceWorker } = await import('./service-worker.mjs');
  await writeServiceWorker(folder);
  for (const path of globSync(`${folder}/**/*.{js,css,ttf}`)) {
    const bytes = readFileSync(path);
    writeFileSync(`${path}.gz`, gzipSync(bytes, { level: 9 }));
    writeFileSync(`${path}.br`, brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }));
  }
}

const TARGETS = {
  server: { says: 'Building the server…', sources: 'apps/server/**', folder: 'dist/server', build: buildServer },
  web: {
    says: 'Building the web app. The first time takes a minute or two…',
    sources: '{apps/mobile,dev/push}/**',
    folder: 'dist/web',
    build: buildWeb,
  },
  phones: {
    says: 'Bundling the app for iOS and Android…',
    sources: '{apps/mobile,dev/push}/**',
    folder: '.cache/phones',
    build: buildPhones,
  },
};

function fingerprintOf(sources) {
  const hash = createHash('sha256').update(process.env.DEFRAY_PUSH_GATEWAY ?? '');
  for (const path of globSync([...SHARED_SOURCES, sources], { ignore: NOT_SOURCES }).sort())
    hash.update(path).update(readFileSync(path));
  return hash.digest('hex');
}

const named = process.argv.length > 2 ? process.argv.slice(2) : ['server', 'web'];
for (const [name, { says, sources, folder, build }] of Object.entries(TARGETS)) {
  if (!named.includes(name)) continue;
  const stamp = `.cache/built/${name}`;
  const fingerprint = fingerprintOf(sources);
  if (existsSync(folder) && existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) continue;

  console.log(says);
  mkdirSync('.cache/built', { recursive: true });
  writeFileSync(stamp, 'unfinished');
  await build(folder);
  writeFileSync(stamp, fingerprint);
}
