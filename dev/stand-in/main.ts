import { resolve } from 'node:path';
import { startStandIn } from './stand-in';

try {
  const { url } = await startStandIn({ PORT: undefined, ...process.env }, { webRoot: resolve('dist/web') });
  console.log(`The stand-in is ready at ${url}`);
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
