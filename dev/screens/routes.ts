import { sortBy } from 'es-toolkit';
import { globSync } from 'tinyglobby';

function patternOf(file: string) {
  const path = file
    .replace(/\(\w+\)\/|\.tsx$/g, '')
    .replace(/\/?index$/, '')
    .replace(/\[\w+]/g, '[^/]+')
    .replace('+not-found', '.*');
  return new RegExp(`^/${path}(\\?|$)`);
}

/** In the order in which the router tries them: a fixed address, then one with a parameter, then the rest. */
export const ROUTE_FILES = sortBy(
  globSync('**/*.tsx', { cwd: 'apps/mobile/src/app', ignore: '**/_layout.tsx' }).map((file) => ({ file })),
  [({ file }) => file.includes('+'), ({ file }) => file.includes('[')],
).map(({ file }) => file);

export const routeFileOf = (path: string) => ROUTE_FILES.find((file) => patternOf(file).test(path));
