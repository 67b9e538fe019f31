import assert from 'node:assert/strict';
import { diceOf } from '../../../apps/server/test/fuzz/dice';
import { Outcomes } from '../../../apps/server/test/fuzz/outcomes';
import { fuzzParsers } from '../../../apps/server/test/fuzz/parsers';
import { fuzzRequests } from '../../../apps/server/test/fuzz/requests';
import type { Soak } from '../soak';
import { withCappedServer } from './capped-server';

/** Each round has a new company, since what gets through wears the last one out. */
const inRounds =
  (fuzz: typeof fuzzRequests, perRound: number): Soak['run'] =>
  ({ seed, count }) =>
    withCappedServer(async ({ url }) => {
      const [dice, outcomes] = [diceOf(seed), new Outcomes()];
      for (let left = count; left > 0; left -= perRound) await fuzz(url, dice, outcomes, Math.min(left, perRound));
      const faults = Object.entries(outcomes.faults).map((fault) => fault.join(': '));
      assert(faults.length === 0, faults.join('\n'));
      return outcomes.counts;
    });

export const requestFuzzing: Soak = { unit: 'calls of each route', count: 200, run: inRounds(fuzzRequests, 25) };

export const parserFuzzing: Soak = { unit: 'inputs for each reader', count: 2000, run: inRounds(fuzzParsers, 250) };
