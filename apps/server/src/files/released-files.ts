import { Injectable, type OnModuleInit } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Clock, HOUR_MS } from '../platform/clock';
import { Database } from '../platform/database/database';
import { BlobStore } from '../platform/files/blob-store';
import { Jobs } from '../platform/jobs/jobs';

/** Outlasts an upload of the same bytes, or a backup, that was under way. */
const GRACE_MS = HOUR_MS;

/** Equal files share their bytes, also between companies. The bytes go once no row is left that names them. */
@Injectable()
export class ReleasedFiles implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly blobs: BlobStore,
    private readonly jobs: Jobs,
  ) {}

  onModuleInit() {
    this.jobs.every('remove released files', HOUR_MS, async () => {
      while (await this.db.transaction(() => this.removeNext()));
    });
  }

  /** In the transaction that deletes the files' rows. */
  async release(hashes: readonly string[]): Promise<void> {
    await this.db.rows(sql`
      INSERT INTO released_files SELECT DISTINCT unnest(${hashes}::text[]), ${this.clock.now()}::timestamptz
      ON CONFLICT (hash) DO UPDATE SET released_at = excluded.released_at`);
  }

  /** Before storing bytes. If they are being removed at that moment, this waits until they are gone. */
  async keep(hash: string): Promise<void> {
    await this.db.rows(sql`DELETE FROM released_files WHERE hash = ${hash}`);
  }

  private async removeNext() {
    const [file] = await this.db.rows<{ hash: string; held: boolean }>(sql`
      DELETE FROM released_files r
      WHERE hash = (SELECT hash FROM released_files WHERE released_at <= ${this.clock.after(-GRACE_MS)} LIMIT 1)
      RETURNING hash, EXISTS (SELECT FROM files WHERE files.hash = r.hash) AS held`);
    if (file && !file.held) await this.blobs.remove(file.hash);
    return Boolean(file);
  }
}
