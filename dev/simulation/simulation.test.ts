import { uniq } from 'es-toolkit';
import { expect, test } from 'vitest';
import { MISHAPS } from './network';
import { playWorld } from './simulate';

const SEED = 2;
const REPLAYED = 100;

const outline = (steps) => steps.slice(0, REPLAYED).map(({ what, mishap, outcome }) => [what, mishap, outcome]);

test('a short simulation keeps to the model and the invariants, and its seed repeats it', async () => {
  const steps = await playWorld({ seed: SEED, count: 600 });
  const accepted = uniq(steps.filter(({ outcome }) => outcome === 'accepted').map(({ what }) => what));
  expect(accepted.length).toBeGreaterThan(30);
  expect(accepted).toEqual(expect.arrayContaining(['payDocument', 'reversePayment', 'createPayRun']));
  expect(uniq(steps.map(({ mishap }) => mishap))).toEqual(expect.arrayContaining([...MISHAPS]));

  expect(outline(await playWorld({ seed: SEED, count: REPLAYED }))).toEqual(outline(steps));
}, 300_000);
