import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from './database';

/** Serial numbers without gaps: one that a refused request took is given back with its transaction. */
@Injectable()
export class Counters {
  constructor(private readonly db: Database) {}

  async next(companyId: string, name: string): Promise<number> {
    const { value } = await this.db.row<{ value: number }>(sql`
      INSERT INTO counters (company_id, name, value) VALUES (${companyId}, ${name}, 1)
      ON CONFLICT (company_id, name) DO UPDATE SET value = counters.value + 1
      RETURNING value`);
    return value;
  }
}
