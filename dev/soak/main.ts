import { randomInt } from 'node:crypto';
import { Argument, InvalidArgumentError, program } from 'commander';
import { SOAKS } from './soaks';

function whole(text: string) {
  if (/^[1-9]\d*$/.test(text)) return Number(text);
  throw new InvalidArgumentError('Expected a whole number above 0.');
}

const options = program
  .name('npm run soak --')
  .addArgument(new Argument('[soaks...]', 'only these').choices(Object.keys(SOAKS)))
  .option('--seed <number>', 'repeat an earlier run (default: a random one)', whole)
  .option('--count <number>', 'how many steps, kills or inputs (default: each soak’s own)', whole)
  .parse()
  .opts<{ seed?: number; count?: number }>();

const { seed = randomInt(1, 2 ** 31) } = options;
const chosen = Object.entries(SOAKS).filter(([name]) => program.args.length === 0 || program.args.includes(name));

for (const [name, soak] of chosen) {
  const { count = soak.count } = options;
  const started = performance.now();
  console.log(`${name}: ${count} ${soak.unit}, seed ${seed}`);
  try {
    const figures = await soak.run({ seed, count });
    console.table({ ...figures, seconds: Math.round((performance.now() - started) / 1000) });
  } catch (error) {
    console.error(`${name} failed with seed ${seed}.`, error);
    process.exitCode = 1;
  }
}
