import type { MigrationInterface, QueryRunner } from 'typeorm';
import { foundation } from './001-foundation';
import { organisation } from './002-organisation';
import { documents } from './003-documents';
import { books } from './004-books';
import { journal } from './005-journal';
import { travel } from './006-travel';
import { control } from './007-control';
import { cashier } from './008-cashier';
import { messages } from './009-messages';
import { crm } from './010-crm';

/** TypeORM orders migrations by the 13 digits that end their name. */
const migration = (serial: number, title: string, statements: string) =>
  class implements MigrationInterface {
    name = `${title}${1e12 + serial}`;

    up(runner: QueryRunner) {
      return runner.query(statements);
    }

    down(): never {
      throw new Error('Migrations only go forward. Restore a backup to go back.');
    }
  };

export const MIGRATIONS = [
  migration(1, 'Foundation', foundation),
  migration(2, 'Organisation', organisation),
  migration(3, 'Documents', documents),
  migration(4, 'Books', books),
  migration(5, 'Journal', journal),
  migration(6, 'Travel', travel),
  migration(7, 'Control', control),
  migration(8, 'Cashier', cashier),
  migration(9, 'Messages', messages),
  migration(10, 'Crm', crm),
];
