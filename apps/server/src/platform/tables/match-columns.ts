import { mapValues } from 'es-toolkit';
import type { Columns } from './definition';
import { folded } from './spellings';

/** For each column of a definition, its position in the file. */
export type Match = Record<string, number | null>;

const withoutRemark = (heading: string) => heading.replace(/[(（[].*/s, '');

/** The user's corrections come first, then whole headings, then headings such as "Price (CNY)" without the remark. */
export function matchColumns(columns: Columns, headings: readonly string[], corrections = ''): Match {
  const match = new Map<string, number | null>();
  for (const [key = '', position] of corrections.split(',').map((pair) => pair.split(':')))
    match.set(key, position && Number(position) < headings.length ? Number(position) : null);

  for (const texts of [headings.map(folded), headings.map(withoutRemark).map(folded)])
    for (const [key, { names }] of Object.entries(columns)) {
      const taken = [...match.values()];
      const position = names.map((name) => texts.indexOf(folded(name))).find((at) => at >= 0 && !taken.includes(at));
      if (position !== undefined && !match.has(key)) match.set(key, position);
    }
  return mapValues(columns, (_, key) => match.get(key) ?? null);
}
