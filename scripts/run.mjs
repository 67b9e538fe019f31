// Runs a TypeScript program of the tooling, which may hold the server: `node scripts/run.mjs FILE [ARGUMENT…]`.
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { build } from 'rolldown';
import { bundleOptions } from './bundle.mjs';

// Dying of a signal would skip the exit handlers that stop a program's servers and remove its scratch folders.
for (const signal of ['SIGINT', 'SIGTERM'])
  process.once(signal, () => process.listenerCount(signal) > 0 || process.exit(1));

const [entry] = process.argv.splice(2, 1);
const dir = resolve('.cache/programs', entry.replace(/\W+/g, '-'));
await build(bundleOptions({ main: resolve(entry) }, dir));
await import(pathToFileURL(resolve(dir, 'main.mjs')).href);
