import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

const root = path.join(import.meta.dirname, '..');
const { size, corner, ground, paper, outline, lines } = JSON.parse(
  readFileSync(path.join(root, 'src/components/ui/mark-shape.json'), 'utf8'),
);

const tile = (radius) => `<rect width="${size}" height="${size}" rx="${radius}" fill="${ground}"/>`;
const letter = `<path d="${outline}${lines}" fill="${paper}" fill-rule="evenodd"/>`;

function draw(shapes, pixels, margin = 0) {
  const box = [-margin, -margin, size + 2 * margin, size + 2 * margin].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${box}">${shapes}</svg>`;
  return sharp(Buffer.from(svg));
}

const pictures = {
  // iOS rounds the corners itself, and its store refuses an alpha channel.
  icon: draw(tile(0) + letter, 1024).removeAlpha(),
  // Android's masks show only the middle two thirds.
  'adaptive-icon': draw(letter, 1024, size / 4),
  splash: draw(tile(corner) + letter, 512),
  favicon: draw(tile(corner) + letter, 96),
};

for (const [name, picture] of Object.entries(pictures)) await picture.toFile(path.join(root, `assets/${name}.png`));

// For the web app on a home screen.
await draw(tile(0) + letter, 512).toFile(path.join(root, 'public/icon-square.png'));
for (const pixels of [192, 512])
  await draw(tile(corner) + letter, pixels).toFile(path.join(root, `public/icon-${pixels}.png`));
