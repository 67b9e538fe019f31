import { createHash } from 'node:crypto';
import { sumBy } from 'es-toolkit';

/** Thrown when a move needs something that its company does not have yet. Another move is tried. */
export class NothingToPick extends Error {}

/** Every choice of a simulation. The same seed gives the same throws. */
export class Dice {
  private throws = 0;

  constructor(private readonly seed: number) {}

  between(least: number, most: number): number {
    return least + (this.bytes().readUIntBE(0, 6) % (most - least + 1));
  }

  chance(percent: number): boolean {
    return this.between(1, 100) <= percent;
  }

  maybe<Value>(percent: number, value: () => Value): Value | undefined {
    return this.chance(percent) ? value() : undefined;
  }

  pick<const Item>(items: readonly Item[]): Item {
    if (items.length === 0) throw new NothingToPick();
    return items[this.between(0, items.length - 1)] as Item;
  }

  /** At least one, if there is any. */
  some<Item>(items: readonly Item[], most: number): Item[] {
    const left = [...items];
    const length = Math.min(this.between(1, most), left.length);
    return Array.from({ length }, () => left.splice(this.between(0, left.length - 1), 1)).flat() as Item[];
  }

  weighted<Item>(items: readonly Item[], weightOf: (item: Item) => number): Item {
    let left = this.between(1, sumBy(items, weightOf));
    return items.find((item) => (left -= weightOf(item)) <= 0) as Item;
  }

  uuid(): string {
    return this.bytes()
      .toString('hex')
      .replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
  }

  private bytes() {
    return createHash('sha256').update(`${this.seed} ${this.throws++}`).digest();
  }
}
