import { launch } from '../servers';
import { prepareDemo, printLogins } from './prepare';

// A server that cannot start has already said why.
const { url } = await launch(await prepareDemo()).catch(() => process.exit(1));
printLogins();
console.log(`The demo is ready at ${url}`);
