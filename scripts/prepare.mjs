// A packed or git-installed Defray must come built. A developer's own install need not wait for that.
import { relative } from 'node:path';

const { npm_command: command, INIT_CWD: startedIn = '.' } = process.env;
const isOwnInstall = !['pack', 'publish'].includes(command) && !relative('.', startedIn).startsWith('..');

if (!isOwnInstall) {
  await import('./install.mjs');
  await import('./build.mjs');
}
