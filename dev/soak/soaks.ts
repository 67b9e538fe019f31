import { simulate } from '../simulation/simulate';
import { databaseRestarts } from './faults/database-restarts';
import { fullDisk } from './faults/full-disk';
import { parserFuzzing, requestFuzzing } from './faults/fuzz';
import { growth } from './faults/growth';
import { heavyWork } from './faults/heavy-work';
import { kills } from './faults/kills';
import type { Soak } from './soak';

export const SOAKS: Record<string, Soak> = {
  simulation: { unit: 'steps', count: 100_000, run: simulate },
  kills,
  'database-restarts': databaseRestarts,
  'full-disk': fullDisk,
  requests: requestFuzzing,
  parsers: parserFuzzing,
  growth,
  'heavy-work': heavyWork,
};
