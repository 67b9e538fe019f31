import type { Minor } from '@defray/core';
import { invariant, sumBy } from 'es-toolkit';
import type { Match, Selection } from './selection';

export const KEY_COLUMNS = [
  ...['source', 'paid_on', 'expense_date', 'type_id', 'subject_id', 'department_id', 'project_id'],
  ...['applicant_id', 'charge_to_id', 'payee_id'],
];

const NO_CODES = new Uint16Array();

type Key = string | null;

/** Some shares, column by column. For each of `KEY_COLUMNS`, `keys` has its values with the rows that hold them. */
export type ShareBatch = { keys: [key: Key, rows: number[]][][]; amounts: Minor[]; excesses: Minor[] } & Spent;

/** The earliest and the latest expense date among some shares. */
type Spent = { since: string; until: string };

export type Block = { keys: (Uint16Array | Uint32Array)[] } & Record<Selection['measure'], Float64Array> & Spent;

export const bytesOf = ({ keys, amount, over_by }: Block) =>
  sumBy([...keys, amount, over_by], ({ byteLength }) => byteLength);

/** Gives each share the bit that `bits` has for its code. It has no branch, which makes it several times quicker. */
function mark(marks: Uint8Array, codes: Block['keys'][number], bits: Uint8Array) {
  for (let row = 0; row < codes.length; row++) marks[row] = (marks[row] ?? 0) | (bits[codes[row] ?? 0] ?? 0);
}

/** Packs one company's shares into arrays of numbers, in which each id and date has a small code, and sums them. */
export class ShareColumns {
  private readonly codes = new Map<Key, number>();
  private readonly keys: Key[] = [];
  private longest = 0;

  pack({ keys, amounts, excesses, since, until }: ShareBatch): Block {
    this.longest = Math.max(this.longest, amounts.length);
    return {
      keys: keys.map((column) => {
        const codes = new (this.keys.length + column.length > 2 ** 16 ? Uint32Array : Uint16Array)(amounts.length);
        for (const [key, rows] of column) {
          const code = this.codeOf(key);
          for (const row of rows) codes[row] = code;
        }
        return codes;
      }),
      since,
      until,
      amount: new Float64Array(amounts),
      over_by: new Float64Array(excesses),
    };
  }

  /** Sums by one column. `add` takes a block of the selection's payment days that is packed by now, and counts its hits. */
  summing({ measure, sources, day, from, to, matches }: Selection, column: string) {
    const conditions: Match[] = [...matches, { source: sources }];
    if (day !== 'paid_on') conditions.push({ [day]: this.keys.filter((key) => key && key >= from && key <= to) });
    // Each condition has a bit, and a share that gets them all counts.
    const allBits = 2 ** conditions.length - 1;
    const tests = conditions.flatMap((match, bit) =>
      Object.entries(match)
        .filter(([, keys]) => keys.some((key) => this.codes.has(key)))
        .map(([name, keys]) => ({ place: KEY_COLUMNS.indexOf(name), bits: this.bitsOf(keys, bit) })),
    );
    const marks = new Uint8Array(this.longest);
    const sums = new Float64Array(this.keys.length);

    function add(block: Block) {
      if (day !== 'paid_on' && (block.until < from || block.since > to)) return 0;
      const [codes = NO_CODES, amounts] = [block.keys[KEY_COLUMNS.indexOf(column)], block[measure]];
      marks.fill(0, 0, codes.length);
      for (const { place, bits } of tests) mark(marks, block.keys[place] ?? NO_CODES, bits);
      let count = 0;
      for (let row = 0; row < codes.length; row++) {
        const amount = marks[row] === allBits ? amounts[row] : 0;
        if (!amount) continue;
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

  private bitsOf(keys: readonly Key[], bit: number) {
    invariant(bit < 8, 'A selection has more conditions than a mark has bits');
    const bits = new Uint8Array(this.keys.length);
    for (const code of keys.map((key) => this.codes.get(key))) if (code !== undefined) bits[code] = 1 << bit;
    return bits;
  }
}
