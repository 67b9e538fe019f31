import fc from 'fast-check';

export function diceOf(seed: number) {
  const [rolls] = fc.sample(fc.noBias(fc.infiniteStream(fc.nat(), { noHistory: true })), { seed, numRuns: 1 });
  const below = (limit: number): number => rolls?.next().value % limit;
  return {
    below,
    oneIn: (count: number) => below(count) === 0,
    pick: <Item>(items: readonly Item[]) => items[below(items.length)] as Item,
  };
}

export type Dice = ReturnType<typeof diceOf>;
