import { AsyncLocalStorage } from 'node:async_hooks';
import type { OnApplicationShutdown } from '@nestjs/common';
import type { Sql } from 'sql-template-tag';
import { QueryFailedError, QueryRunnerAlreadyReleasedError, type DataSource, type EntityManager } from 'typeorm';
import type { PreparingClient } from './preparing-client';
import { toRows } from './to-rows';

interface OpenTransaction {
  manager: EntityManager;
  afterCommit: (() => void)[];
  hasFailed?: boolean;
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
    if (runner.isReleased) throw new QueryRunnerAlreadyReleasedError();
    const client: PreparingClient = await runner.connect();
    try {
      return toRows(await client.run(text, values, 'array'));
    } catch (error) {
      throw new QueryFailedError(text, values, error as Error);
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
