import { Controller } from '@nestjs/common';
import { once } from 'es-toolkit';
import sql from 'sql-template-tag';
import { Database } from '../database/database';
import { refuse } from '../refused';
import { Serves, type Reply } from './call';
import { describeApi } from './open-api';

@Controller()
export class ServiceController {
  private readonly description = once(describeApi);

  constructor(private readonly db: Database) {}

  @Serves('getHealth')
  async health(): Reply<'getHealth'> {
    await this.db.rows(sql`SELECT 1`).catch(() => refuse('database_unavailable'));
    return { status: 'ok' };
  }

  @Serves('getOpenApi')
  async openApi(): Reply<'getOpenApi'> {
    return this.description();
  }
}
