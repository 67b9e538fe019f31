import { compact } from 'es-toolkit';
import type { SoakRun } from '../soak/soak';
import { IN_A_CROWD, Simulation, type Step } from './simulation';
import { withWorld } from './world';

/** Every step checks the whole database, so a long run is a row of small worlds, each with the next seed. */
const WORLD_STEPS = 1000;
const STEPS_PER_CROWD = 100;
const STEPS_SHOWN = 5;

const describe = ({ what, request, mishap = '', outcome = '' }: Step) =>
  `  ${what} ${JSON.stringify(request)} ${mishap} → ${outcome}`;

/** Plays one world, and gives its steps. */
export async function playWorld({ seed, count }: SoakRun): Promise<Step[]> {
  const steps: Step[] = [];
  await withWorld(seed, async (world) => {
    const simulation = new Simulation(world, steps);
    for (let step = 0; step < count; step++) await simulation.step();
    for (let crowd = 0; crowd < count / STEPS_PER_CROWD; crowd++) await simulation.crowd();
  }).catch((cause: unknown) => {
    const replay = `npm run soak -- simulation --seed ${seed} --count ${count}`;
    const last = steps.slice(-STEPS_SHOWN).map(describe);
    throw new Error([`Step ${steps.length} failed. To replay it: ${replay}`, ...last].join('\n'), { cause });
  });
  return steps;
}

function talliesOf({ what, outcome, mishap }: Step) {
  if (!outcome || mishap === IN_A_CROWD) return [mishap ?? what];
  return compact([outcome === 'accepted' ? outcome : 'refused', outcome === 'stale_version' && 'stale', mishap]);
}

/** A world that fails is reported at once, and the others still run. */
export async function simulate({ seed, count }: SoakRun) {
  const figures: Record<string, number> = {};
  const routes = new Set<string>();
  const failedSeeds: number[] = [];
  for (let world = 0; world * WORLD_STEPS < count; world++) {
    try {
      const steps = await playWorld({ seed: seed + world, count: Math.min(WORLD_STEPS, count - world * WORLD_STEPS) });
      for (const tally of steps.flatMap(talliesOf)) figures[tally] = (figures[tally] ?? 0) + 1;
      for (const { what, outcome } of steps) if (outcome === 'accepted') routes.add(what);
      console.log(`Seed ${seed + world} passed`);
    } catch (error) {
      console.error(error);
      failedSeeds.push(seed + world);
    }
  }
  if (failedSeeds.length > 0) throw new Error(`These seeds failed: ${failedSeeds.join(', ')}`, { cause: figures });
  return { ...figures, 'routes accepted': routes.size };
}
