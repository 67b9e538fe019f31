import { sortBy } from 'es-toolkit';

/** Text and where it stands on its page. `y` is its middle, and grows downward. */
export interface Placed {
  text: string;
  left: number;
  right: number;
  y: number;
  height: number;
}

/** Top to bottom, each left to right, in whatever order the pieces were drawn or found. */
export function textRowsOf<Piece extends Placed>(pieces: readonly Piece[]): Piece[][] {
  const rows: Piece[][] = [];
  for (const piece of sortBy(pieces, ['y'])) {
    const row = rows.at(-1);
    if (row?.[0] && piece.y - row[0].y < Math.max(piece.height, row[0].height) / 2) row.push(piece);
    else rows.push([piece]);
  }
  return rows.map((row) => sortBy(row, ['left']));
}

export const textOf = (row: readonly Placed[]) =>
  row
    .map(({ text }) => text)
    .join(' ')
    .normalize('NFKC');
