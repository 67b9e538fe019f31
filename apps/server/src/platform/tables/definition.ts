import type { ImportKind, Language, Refusal, Role, RowStatus } from '@defray/core';
import Big from 'big.js';
import { isEqual } from 'es-toolkit';
import type { Caller } from '../http/caller';
import type { CellType, Names } from './cells';
import type { readSheet } from './read-sheet';

export interface Column<Value = unknown> {
  /** Where a file has several of them, the earliest name wins. */
  names: Names;
  cell: CellType<Value>;
  /** `true`: every row needs a value. `'heading'`: the file needs the column, but a cell may be empty. */
  required?: true | 'heading';
}

export type Columns = Record<string, Column>;

type ValueOf<C extends Column> = ReturnType<C['cell']['read']>;
type RequiredKey<C extends Columns> = { [Key in keyof C]: C[Key] extends { required: true } ? Key : never }[keyof C];

/** An empty cell is null. A column that the file leaves out is absent, and its stored values must stay as they are. */
export type Values<C extends Columns> = { [Key in RequiredKey<C>]: ValueOf<C[Key]> } & {
  [Key in Exclude<keyof C, RequiredKey<C>>]?: ValueOf<C[Key]> | null;
};

export interface TableRow<C extends Columns> {
  row: number;
  values: Values<C>;
}

export interface PlannedRow {
  /** Null for a record that the import removes. */
  row: number | null;
  status: RowStatus;
  label: string;
  detail?: string;
  changes?: { column: string; before: unknown; after: unknown }[];
  /** Why it is an error, a conflict or skipped. Its `field` is a column's key. */
  refusal?: Refusal;
}

export interface ImportPlan {
  rows: PlannedRow[];
  /** Runs in the transaction that made the plan, and only if no row is an error or a conflict. */
  apply(): Promise<void>;
}

export interface ImportDefinition<C extends Columns = Columns> {
  kind: ImportKind;
  roles: readonly Role[];
  columns: C;
  /** For files that are not laid out in these columns: turns one into a sheet that is. */
  readSheet?: typeof readSheet;
  /** The rows of the template. */
  examples(caller: Caller, language: Language): Values<C>[];
  /** Takes the lock under which a plan stays true until it is applied. */
  lock(caller: Caller): Promise<void>;
  /** Only reads. It is given the rows whose cells could all be read. */
  plan(caller: Caller, rows: TableRow<C>[]): Promise<ImportPlan>;
  /** What the company has now, for the export. */
  current(caller: Caller): Promise<Values<C>[]>;
}

/** Whether a row is new, changed or unchanged, going by the columns that the file has. */
export function compareRow<C extends Columns>(
  columns: C,
  stored: Partial<Values<C>> | undefined,
  given: Partial<Values<C>>,
): Pick<PlannedRow, 'status' | 'changes'> {
  if (!stored) return { status: 'new' };
  const changes = Object.entries(columns).flatMap(([column, { cell }]) => {
    const [before = null, after] = [stored, given].map((values) => (values as Record<string, unknown>)[column]);
    const isSame =
      cell.kind === 'decimal' && before && after ? Big(String(before)).eq(String(after)) : isEqual(before, after);
    return after === undefined || isSame ? [] : [{ column, before, after }];
  });
  return { status: changes.length > 0 ? 'changed' : 'unchanged', changes };
}
