import { scratchDatabase } from '@defray/server/testing';
import { launch, scratchFolder, type Launched } from '../../servers';

const HEAP_MB = 512;

/** The built server, with no outside source set, and a heap so small that an input which runs away ends it. */
export async function withCappedServer<Result>(work: (server: Launched) => Promise<Result>): Promise<Result> {
  const database = await scratchDatabase();
  const server = await launch({
    DEFRAY_DATA_DIR: scratchFolder(),
    DATABASE_URL: database?.url,
    DEFRAY_FARE_SOURCES: '',
    DEFRAY_RATE_FEED: '',
    DEFRAY_CRM_ORIGINS: '',
    NODE_OPTIONS: `--max-old-space-size=${HEAP_MB}`,
  });
  return work(server).finally(() => server.stop('SIGKILL').then(() => database?.drop()));
}
