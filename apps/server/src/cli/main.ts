#!/usr/bin/env node
import { program } from 'commander';
import { description, version } from '../../../../package.json';
import { readSettings } from '../platform/settings';
import { StartupError } from '../platform/startup-error';

// Each command loads its own code, so that --help answers at once.
program.name('defray').description(description).version(version);

program
  .command('serve')
  .description('serve the API and the web app')
  .action(async () => (await import('./serve')).serve(readSettings(process.env)));

program
  .command('verify')
  .description('check that the books, the documents and the files agree')
  .action(async () => (await import('./verify')).printVerification(readSettings(process.env)));

program
  .command('read')
  .argument('<file...>')
  .description('print what Defray reads in each file, as one JSON line')
  .action(async (files: string[]) => (await import('./read')).printReadings(files));

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
});
