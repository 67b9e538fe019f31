import { meanBy, median, medianBy, sumBy } from 'es-toolkit';

/** A run of text by its centre. `width` runs along `angle`, the direction of writing. */
export interface TextBox {
  x: number;
  y: number;
  width: number;
  height: number;
  angle: number;
}

type Point = [x: number, y: number];

const LIKELY = 0.2;
const MIN_POINTS = 12;
/** The model is trained to mark a text's core, shrunk by about this times its area over its perimeter. */
const GROWTH = 1.6;
/** Between closer rows, a difference in slope is mostly noise. In text heights. */
const MIN_SAMPLE_ROW_DISTANCE = 3;
const MIN_GRADIENT_COUNT = 3;

function patchesOf(likelihoods: Float32Array, width: number): Point[][] {
  const open = Uint8Array.from(likelihoods, (likelihood) => Number(likelihood > LIKELY));
  const patches = [];
  for (let start = open.indexOf(1); start >= 0; start = open.indexOf(1, start)) {
    const patch = [start];
    open[start] = 0;
    for (const at of patch)
      for (const next of [at - width, at + width, at % width ? at - 1 : at, (at + 1) % width ? at + 1 : at])
        if (open[next]) {
          open[next] = 0;
          patch.push(next);
        }
    if (patch.length >= MIN_POINTS) patches.push(patch.map((at): Point => [at % width, Math.floor(at / width)]));
  }
  return patches;
}

const turn = ([x, y]: Point, angle: number): Point => [
  x * Math.cos(angle) - y * Math.sin(angle),
  x * Math.sin(angle) + y * Math.cos(angle),
];

/** From -45° to 135°, so that neither level nor upright lines straddle the ends of the range. */
function longAxisOf(patch: Point[]) {
  const [centreX, centreY] = [meanBy(patch, ([x]) => x), meanBy(patch, ([, y]) => y)];
  const across = sumBy(patch, ([x, y]) => 2 * (x - centreX) * (y - centreY));
  const along = sumBy(patch, ([x, y]) => (x - centreX) ** 2 - (y - centreY) ** 2);
  const angle = Math.atan2(across, along) / 2;
  return angle < -Math.PI / 4 ? angle + Math.PI : angle;
}

function boxAround(patch: Point[], angle: number): TextBox {
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const point of patch) {
    const [x, y] = turn(point, -angle);
    [left, right, top, bottom] = [Math.min(left, x), Math.max(right, x), Math.min(top, y), Math.max(bottom, y)];
  }
  const [width, height] = [right - left + 1, bottom - top + 1];
  const margins = (GROWTH * width * height) / (width + height);
  const [x, y] = turn([(left + right) / 2, (top + bottom) / 2], angle);
  return { x: x + 0.5, y: y + 0.5, width: width + margins, height: height + margins, angle };
}

const isLong = ({ width, height }: TextBox) => width > 4 * height;

/** From the likelihood that each pixel is text. A short run has no clear direction, and takes that of the page. */
export function textBoxesOf(likelihoods: Float32Array, width: number): { boxes: TextBox[]; angle: number } {
  const found = patchesOf(likelihoods, width).map((patch) => ({ patch, box: boxAround(patch, longAxisOf(patch)) }));
  const angle = median(found.filter(({ box }) => isLong(box)).map(({ box }) => box.angle)) || 0;
  return { angle, boxes: found.map(({ patch, box }) => (isLong(box) ? box : boxAround(patch, angle))) };
}

/** Fits `slope = intercept + gradient * y` by Theil–Sen, whose medians ignore a stamp or vertical text. */
function fitRowSlopes(samples: { y: number; slope: number }[], minDistance: number) {
  const gradients = samples.flatMap((upper) =>
    samples.filter(({ y }) => y - upper.y > minDistance).map(({ y, slope }) => (slope - upper.slope) / (y - upper.y)),
  );
  if (gradients.length < MIN_GRADIENT_COUNT) return { intercept: 0, gradient: 0 };
  const gradient = median(gradients);
  return { intercept: medianBy(samples, ({ y, slope }) => slope - gradient * y), gradient };
}

/**
 * Each box's centre on the page, once that is rotated by `-pageAngle` and its rows are horizontal. Rotation alone is not
 * enough: in a photo taken from one side the rows converge, which puts an amount beside another row's label.
 */
export function deskewBoxes(boxes: TextBox[], pageAngle: number): { box: TextBox; x: number; y: number }[] {
  const centre = { x: meanBy(boxes, ({ x }) => x), y: meanBy(boxes, ({ y }) => y) };
  const rotated = boxes.map((box) => {
    const [x, y] = turn([box.x - centre.x, box.y - centre.y], -pageAngle);
    return { box, x, y, slope: Math.tan(box.angle - pageAngle) };
  });
  const samples = rotated.filter(({ box }) => isLong(box));
  const { intercept, gradient } = fitRowSlopes(
    samples,
    MIN_SAMPLE_ROW_DISTANCE * medianBy(boxes, ({ height }) => height),
  );
  return rotated.map(({ box, x, y }) => ({ box, x, y: (y - intercept * x) / (1 + gradient * x) }));
}
