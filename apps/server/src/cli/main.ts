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
  .command('backup')
  .argument('<file>')
  .description('write the database, the files and the secret to one file, also while the server runs')
  .action(async (file: string) => (await import('./backup')).backUpTo(readSettings(process.env), file));

program
  .command('restore')
  .argument('<file>')
  .description('fill a new database and file store from a backup')
  .action(async (file: string) => (await import('./backup')).restoreFrom(readSettings(process.env), file));

program
  .command('verify')
  .description('check that the books, the documents and the files agree')
  .action(async () => (await import('./verify')).printVerification(readSettings(process.env)));

program
  .command('reset-password')
  .argument('<email>')
  .description('give an account a new random password, and sign its devices out')
  .action(async (email: string) => (await import('./reset-password')).resetPassword(readSettings(process.env), email));

program
  .command('read')
  .argument('<file...>')
  .description('print what Defray reads in each file, as one JSON line')
  .action(async (files: string[]) => (await import('./read')).printReadings(files));

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
});
