import { Controller, StreamableFile } from '@nestjs/common';
import { once } from 'es-toolkit';
import sql from 'sql-template-tag';
import { Database } from '../database/database';
import { refuse } from '../refused';
import { Serves, type Reply } from './call';
import { describeApi } from './open-api';

@Controller()
export class ServiceController {
  /** The route is public, and serializing the description blocks the event loop for tens of milliseconds. */
  private readonly serializeDescription = once(() => Buffer.from(JSON.stringify(describeApi())));

  constructor(private readonly db: Database) {}

  @Serves('getHealth')
  async health(): Reply<'getHealth'> {
    await this.db.rows(sql`SELECT 1`).catch(() => refuse('database_unavailable'));
    return { status: 'ok' };
  }

  @Serves('getOpenApi')
  getOpenApi(): StreamableFile {
    return new StreamableFile(this.serializeDescription(), { type: 'application/json; charset=utf-8' });
  }
}
