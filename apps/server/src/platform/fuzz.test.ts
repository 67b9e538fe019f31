import { expect, test } from 'vitest';
import { diceOf } from '../../test/fuzz/dice';
import { Outcomes } from '../../test/fuzz/outcomes';
import { fuzzParsers } from '../../test/fuzz/parsers';
import { fuzzRequests } from '../../test/fuzz/requests';
import { startServer } from '../../test/server';

const server = await startServer();

test.each([
  ['every route', fuzzRequests, 4],
  ['every reader', fuzzParsers, 25],
])('%s takes awkward input or refuses it', async (_, fuzz, times) => {
  const outcomes = new Outcomes();
  await fuzz(server.url, diceOf(Number(process.env.SEED ?? 1)), outcomes, times);
  expect(outcomes.faults).toEqual({});
  expect(outcomes.counts.taken).toBeGreaterThan(outcomes.counts.refused / 5);
});
