import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { textRowsOf } from '../text-rows';
import { deskewBoxes, type TextBox } from './text-boxes';

/** Ten rows of a long label and a short amount. Each row's slope is `slopeStep` more than that of the row above. */
const createRows = (slopeStep: number): TextBox[][] =>
  range(-5, 5).map((index) => {
    const slope = index * slopeStep;
    return [
      { x: -200, y: 40 * index - 200 * slope, width: 200, height: 24, angle: Math.atan(slope) },
      { x: 300, y: 40 * index + 300 * slope, width: 60, height: 24, angle: 0 },
    ];
  });

function groupIntoRows(boxes: TextBox[]) {
  const pieces = deskewBoxes(boxes, 0).map(({ box, x, y }) => ({
    box,
    text: '',
    left: x,
    right: x,
    y,
    height: box.height,
  }));
  return textRowsOf(pieces).map((row) => row.map(({ box }) => box));
}

test('each amount stays with its label when the rows converge', () => {
  const rows = createRows(0.02);
  expect(groupIntoRows(rows.flat())).toEqual(rows);
});

test('a slanted stamp does not move the rows', () => {
  const rows = createRows(0);
  const stamp = { x: 0, y: 400, width: 400, height: 24, angle: 0.6 };
  expect(groupIntoRows([...rows.flat(), stamp])).toEqual([...rows, [stamp]]);
});
