import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { Inject, Module, type OnModuleInit } from '@nestjs/common';
import { Clock, DAY_MS } from '../platform/clock';
import { Database } from '../platform/database/database';
import { Jobs } from '../platform/jobs/jobs';
import { SETTINGS, type Settings } from '../platform/settings';

/** Only the embedded database is backed up unasked: a PostgreSQL server has an operator with backups of their own. */
export async function keepBackup(db: Database, settings: Settings, series: 'daily' | 'before-upgrade', at: Date) {
  const { DATABASE_URL, DEFRAY_BACKUPS_KEPT: kept, DEFRAY_DATA_DIR } = settings;
  const { DEFRAY_BACKUP_DIR: folder = join(DEFRAY_DATA_DIR, 'backups') } = settings;
  if (DATABASE_URL || kept === 0) return;

  const { saveBackup, streamBackup } = await import('./write-backup');
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const stamp = at.toISOString().slice(0, 19).replaceAll(':', '');
  await saveBackup(streamBackup(db, settings), join(folder, `${series}-${stamp}.tar.gz`));

  const made = (await readdir(folder)).filter((name) =>
    RegExp(`^${series}-[\\dT-]+\\.tar\\.gz(\\.partial)?$`).test(name),
  );
  const newest = made
    .filter((name) => name.endsWith('.gz'))
    .sort()
    .slice(-kept);
  for (const name of made) if (!newest.includes(name)) await rm(join(folder, name));
}

@Module({})
export class DailyBackups implements OnModuleInit {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
  ) {}

  onModuleInit() {
    this.jobs.every('back up', DAY_MS, () => keepBackup(this.db, this.settings, 'daily', this.clock.now()));
  }
}
