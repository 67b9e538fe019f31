import { globSync } from 'tinyglobby';
import { basename, isAbsolute } from 'node:path';

export const SERVER_ENTRIES = { cli: './apps/server/src/cli/main.ts' };

const WORKERS = Object.fromEntries(
  globSync('apps/server/src/**/*-worker.mjs').map((path) => [basename(path, '.mjs'), `./${path}`]),
);

/**
 * Rolldown's options for a program that holds the server. It is the one bundler at hand that emits the decorator
 * metadata that Nest needs. The workspace's own packages are inlined, and each worker lands beside the code that starts it.
 * @type {(entries: Record<string, string>, dir: string) => import('rolldown').BuildOptions}
 */
export const bundleOptions = (entries, dir) => ({
  input: { ...entries, ...WORKERS },
  platform: 'node',
  tsconfig: true,
  external: (id) =>
    !id.startsWith('.') &&
    !id.startsWith('@defray/') &&
    !id.startsWith('@oxc-project/') &&
    !id.startsWith('\0') &&
    !isAbsolute(id),
  output: { dir, cleanDir: true, entryFileNames: '[name].mjs', chunkFileNames: '[name]-[hash].mjs' },
});

/** These load native code, WebAssembly or data from beside their own files. */
const STAY_INSTALLED =
  /^(@electric-sql|@embedpdf|@gutenye|@node-rs|fs-native-extensions|onnxruntime-web|sharp|zxing-wasm)(\/|$)/;

/** What Nest and TypeORM would load for features that Defray does not use. */
const UNUSED_PEERS =
  /^(@nestjs\/(microservices|websockets|platform-express)|@fastify\/(multipart|view)|class-(validator|transformer)|expo-sqlite)(\/|$)/;

/**
 * The product has its libraries inlined too, since finding and opening their thousands of files doubles its time to start.
 * @type {(dir: string) => import('rolldown').BuildOptions}
 */
export function productOptions(dir) {
  const { output, ...options } = bundleOptions(SERVER_ENTRIES, dir);
  return {
    ...options,
    external: [STAY_INSTALLED, UNUSED_PEERS],
    output: { ...output, charset: 'ascii', comments: { legal: true, annotation: false, jsdoc: false } },
  };
}
