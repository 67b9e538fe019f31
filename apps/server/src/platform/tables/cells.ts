import { fields, type Language, type RefusalCode } from '@defray/core';
import { compact, uniq } from 'es-toolkit';
import { refuse } from '../refused';
import type { RawCell } from './read-sheet';
import { dateMeanings, folded, numberMeanings, readTime } from './spellings';
import type { DateOrder, DecimalMark, Meanings } from './spellings';
import type { CellKind } from './write-table';

/** The English name, the Chinese name, then any others that files use. */
export type Names = readonly [english: string, chinese: string, ...others: string[]];

export const nameIn = (language: Language, [english, chinese]: Names) => (language === 'en' ? english : chinese);

/** How one file spells its values, as far as that is known. */
export interface Conventions {
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
  /** Where decimals take a comma, programs separate cells with something else. */
  isCommaSeparated: boolean;
}

/** `read` never sees an empty cell, and calls `refuse` for one that it cannot read. It reads what `write` wrote. */
export interface CellType<Value> {
  kind: CellKind;
  read(raw: RawCell, conventions: Conventions): Value;
  write(value: Value, language: Language): string;
}

const refuseCell = (code: RefusalCode, text: string, params = {}) =>
  refuse(code, { params: { value: text.slice(0, 40), ...params } });

function candidatesOf<Convention extends string>(meanings: Meanings<Convention>, convention?: Convention) {
  const meant = convention && meanings[convention];
  return meant ? [meant] : uniq(compact(Object.values<string | undefined>(meanings)));
}

function choice<const Value extends string>(choices: Record<Value, Names>): CellType<Value> {
  const entries = Object.entries<Names>(choices) as [Value, Names][];
  const values = new Map(entries.flatMap(([value, names]) => [value, ...names].map((name) => [folded(name), value])));
  const allowed = entries.map(([, [english, chinese]]) => uniq([english, chinese]).join('/')).join(', ');
  return {
    kind: 'text',
    read: ({ text }) => values.get(folded(text)) ?? refuseCell('cell_not_choice', text, { allowed }),
    write: (value, language) => nameIn(language, choices[value]),
  };
}

/** Text that `read` brings into its one spelling. What it cannot is refused with `code`. */
const spelled = (code: RefusalCode, read: (text: string) => string | undefined): CellType<string> => ({
  kind: 'text',
  read: ({ text }) => read(text) ?? refuseCell(code, text),
  write: String,
});

const yesOrNo = choice({ yes: ['Yes', '是', 'y', 'true', '1', '有'], no: ['No', '否', 'n', 'false', '0', '无'] });

export const cell = {
  choice,
  spelled,

  /** Keeps leading zeros. */
  text(limit: number): CellType<string> {
    const schema = fields.text(limit);
    return {
      kind: 'text',
      read: ({ text }) => schema.safeParse(text).data ?? refuseCell('cell_too_long', text, { limit }),
      write: String,
    };
  },

  /** An exact decimal string, never rounded. With fewer than three `usualPlaces`, `1,260` is over a thousand. */
  decimal: (usualPlaces = 2): CellType<string> => ({
    kind: 'decimal',
    read({ text, isNumber }, { decimalMark, isCommaSeparated }) {
      const isPlain = text.includes(',') ? usualPlaces < 3 : isCommaSeparated;
      const mark = isNumber ? 'point' : (decimalMark ?? (isPlain ? 'point' : undefined));
      const [value, other] = candidatesOf(numberMeanings(text), mark);
      return other ? refuseCell('cell_ambiguous_number', text) : (value ?? refuseCell('cell_not_number', text));
    },
    write: String,
  }),

  date: {
    kind: 'date',
    read({ text }, { dateOrder }) {
      const [value, other] = candidatesOf(dateMeanings(text), dateOrder);
      return other ? refuseCell('cell_ambiguous_date', text) : (value ?? refuseCell('cell_not_date', text));
    },
    write: String,
  } as CellType<string>,

  time: spelled('cell_not_time', readTime),

  yesNo: {
    kind: 'text',
    read: (raw, conventions) => yesOrNo.read(raw, conventions) === 'yes',
    write: (value, language) => yesOrNo.write(value ? 'yes' : 'no', language),
  } as CellType<boolean>,
};
