import { setImmediate as otherWork } from 'node:timers/promises';

const SLICE_MS = 4;

/** `map` for a long list, which lets other requests be served in between. */
export async function mapInSlices<Item, Result>(
  items: Iterable<Item>,
  resultOf: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceEnd = performance.now() + SLICE_MS;
  for (const item of items) {
    results.push(resultOf(item, results.length));
    if (performance.now() < sliceEnd) continue;
    await otherWork();
    sliceEnd = performance.now() + SLICE_MS;
  }
  return results;
}
