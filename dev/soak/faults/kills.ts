import { scratchDatabase } from '@defray/server/testing';
import type { Soak } from '../soak';
import { underLoad } from './under-load';

export const kills: Soak = {
  unit: 'kills',
  count: 100,
  async run(run) {
    const database = await scratchDatabase();
    return underLoad(run, { DATABASE_URL: database?.url }, (killAndRestart) => killAndRestart()).finally(() =>
      database?.drop(),
    );
  },
};
