// Runs a TypeScript program of the tooling, which may hold the server: `node scripts/run.mjs FILE [ARGUMENT…]`.
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { build } from 'rolldown';
import { bundleOptions } from './bundle.mjs';

const [entry] = process.argv.splice(2, 1);
const dir = resolve('.cache/programs', entry.replace(/\W+/g, '-'));
await build(bundleOptions({ main: resolve(entry) }, dir));
await import(pathToFileURL(resolve(dir, 'main.mjs')).href);
