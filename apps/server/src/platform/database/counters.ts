import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from './database';

/** Serial numbers without gaps: one that a refused request took is given back with its transaction. */
@Injectable()
export class Counters {
  constructor(private readonly db: Database) {}

  /** Takes `count` numbers in a row, and gives the first. */
  async next(companyId: string, name: string, count = 1): Promise<number> {
    const { value } = await this.db.row<{ value: number }>(sql`
      INSERT INTO counters (company_id, name, value) VALUES (${companyId}, ${name}, ${count})
      ON CONFLICT (company_id, name) DO UPDATE SET value = counters.value + excluded.value
      RETURNING value`);
    return value - count + 1;
  }
}
