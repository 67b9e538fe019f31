import type { Minor } from '@defray/core';
import { sumBy } from 'es-toolkit';
import type { Selection } from './selection';

export const KEY_COLUMNS = [
  ...['source', 'paid_on', 'expense_date', 'type_id', 'subject_id', 'department_id', 'project_id'],
  ...['applicant_id', 'charge_to_id', 'payee_id'],
];

type Key = string | null;

/** Some shares, column by column. `keys` is in the order of `KEY_COLUMNS`. */
export type ShareBatch = { keys: Key[][]; amounts: Minor[]; excesses: Minor[] };

export type Block = { keys: (Uint16Array | Uint32Array)[] } & Record<Selection['measure'], Float64Array>;

export const bytesOf = ({ keys, amount, over_by }: Block) =>
  sumBy([...keys, amount, over_by], ({ byteLength }) => byteLength);

/** For each of some columns, which codes are wanted. A share passes if any one column has a wanted code. */
type Test = { place: number; wanted: Uint8Array }[];

/** Counts in `passed` how many of the tests in a row each share has passed. */
function run(tests: readonly Test[], { keys }: Block, passed: Uint8Array) {
  passed.fill(0);
  for (const [earlier, test] of tests.entries()) {
    for (const { place, wanted } of test) {
      const codes = keys[place] ?? [];
      for (let row = 0; row < codes.length; row++)
        if (passed[row] === earlier && wanted[codes[row] ?? 0]) passed[row] = earlier + 1;
    }
  }
}

/** Packs one company's shares into arrays of numbers, in which each id and date has a small code, and sums them. */
export class ShareColumns {
  private readonly codes = new Map<Key, number>();
  private readonly keys: Key[] = [];
  private longest = 0;

  pack({ keys, amounts, excesses }: ShareBatch): Block {
    const coded = keys.map((column) => column.map((key) => this.codeOf(key)));
    const Codes = this.keys.length > 2 ** 16 ? Uint32Array : Uint16Array;
    this.longest = Math.max(this.longest, amounts.length);
    return {
      keys: coded.map((column) => new Codes(column)),
      amount: new Float64Array(amounts),
      over_by: new Float64Array(excesses),
    };
  }

  /** Sums by one column. `add` takes the blocks that are packed by now, and says how many of their shares count. */
  summing({ measure, sources, day, from, to, matches }: Selection, column: string) {
    const inPeriod = this.keys.filter((key) => key !== null && key >= from && key <= to);
    const tests = [...matches, { source: sources }, { [day]: inPeriod }].map((match) =>
      Object.entries(match).map(([name, keys]) => ({ place: KEY_COLUMNS.indexOf(name), wanted: this.maskOf(keys) })),
    );
    const passed = new Uint8Array(this.longest);
    const sums = new Float64Array(this.keys.length);

    function add(block: Block) {
      run(tests, block, passed);
      const [codes = [], amounts] = [block.keys[KEY_COLUMNS.indexOf(column)], block[measure]];
      let count = 0;
      for (let row = 0; row < codes.length; row++) {
        const amount = amounts[row];
        if (passed[row] !== tests.length || !amount) continue;
        const code = codes[row] ?? 0;
        sums[code] = (sums[code] ?? 0) + amount;
        count++;
      }
      return count;
    }
    const result = () => this.keys.map((id, code) => ({ id, amount: sums[code] ?? 0 })).filter(({ amount }) => amount);
    return { add, result };
  }

  private codeOf(key: Key) {
    const known = this.codes.get(key);
    if (known !== undefined) return known;
    this.codes.set(key, this.keys.length);
    return this.keys.push(key) - 1;
  }

  private maskOf(keys: readonly Key[]) {
    const mask = new Uint8Array(this.keys.length);
    for (const code of keys.map((key) => this.codes.get(key))) if (code !== undefined) mask[code] = 1;
    return mask;
  }
}
