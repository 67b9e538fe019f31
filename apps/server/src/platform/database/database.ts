import { AsyncLocalStorage } from 'node:async_hooks';
import type { OnApplicationShutdown } from '@nestjs/common';
import { memoize } from 'es-toolkit';
import type { Sql } from 'sql-template-tag';
import type { DataSource, EntityManager } from 'typeorm';

interface OpenTransaction {
  manager: EntityManager;
  afterCommit: (() => void)[];
  hasFailed?: boolean;
}

const propertyOf = memoize((column: string) => column.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase()));

function toRow<Row>(record: Record<string, unknown>): Row {
  const row: Record<string, unknown> = {};
  for (const column in record) row[propertyOf(column)] = record[column];
  return row as Row;
}

/** The one way to the database. Whatever runs inside `transaction` joins it without being handed anything. */
export class Database implements OnApplicationShutdown {
  private readonly open = new AsyncLocalStorage<OpenTransaction>();

  constructor(
    private readonly source: DataSource,
    readonly onApplicationShutdown: () => Promise<void>,
  ) {}

  get manager(): EntityManager {
    const transaction = this.open.getStore();
    // Work that ran beside whatever failed would be sent after the ROLLBACK, and be committed on its own.
    if (transaction?.hasFailed) throw new Error('This transaction has been rolled back');
    return transaction?.manager ?? this.source.manager;
  }

  async transaction<Result>(work: () => Promise<Result>): Promise<Result> {
    if (this.open.getStore()) return work();
    const afterCommit: (() => void)[] = [];
    const result = await this.source.transaction(async (manager) => {
      const transaction: OpenTransaction = { manager, afterCommit };
      try {
        return await this.open.run(transaction, work);
      } catch (error) {
        transaction.hasFailed = true;
        throw error;
      }
    });
    for (const callback of afterCommit) callback();
    return result;
  }

  afterCommit(callback: () => void): void {
    const transaction = this.open.getStore();
    if (!transaction) throw new Error('This write belongs in a transaction');
    transaction.afterCommit.push(callback);
  }

  /** For joins and set-wise writes. Columns come back in camel case, as entities have them. */
  async rows<Row>({ text, values }: Sql): Promise<Row[]> {
    const joined = this.manager.queryRunner;
    const runner = joined ?? this.source.createQueryRunner();
    try {
      const { records } = await runner.query(text, values, true);
      return records.map(toRow<Row>);
    } finally {
      if (!joined) await runner.release();
    }
  }

  /** For a statement that always gives exactly one row. */
  async row<Row>(statement: Sql): Promise<Row> {
    const [row] = await this.rows<Row>(statement);
    if (!row) throw new Error(`No row from ${statement.text}`);
    return row;
  }
}
