// Serves the demo company from the source: the server restarts and the app reloads as their files change.
import { spawn } from 'node:child_process';
import { watch } from 'rolldown';
import { bundleOptions, SERVER_ENTRIES } from '../scripts/bundle.mjs';
import { expoCommand } from '../scripts/expo.mjs';
import { prepareDemo, printLogins } from './demo/prepare';
import { launch, type Launched } from './servers';

const BUILD = '.cache/watched';
const { EXPO_PORT = '8081' } = process.env;

const settings = await prepareDemo();
let server: Launched | undefined;

function startExpo(apiUrl: string) {
  const expo = spawn(...expoCommand(['start', '--port', EXPO_PORT], { EXPO_PUBLIC_API_URL: apiUrl }));
  expo.once('exit', (code) => process.exit(code));
  process.once('exit', () => expo.kill());
}

async function restartServer() {
  const previous = server;
  await previous?.stop();
  try {
    server = await launch(
      {
        ...settings,
        DEFRAY_CORS_ORIGIN: `http://localhost:${EXPO_PORT}`,
        ...(previous && { PORT: new URL(previous.url).port }),
      },
      [process.execPath, `${BUILD}/cli.mjs`, 'serve'],
    );
  } catch {
    // The server has said why. Once it has run, the next edit may put it right.
    return previous ? undefined : process.exit(1);
  }
  console.log(`The API is ready at ${server.url}`);
  if (previous) return;
  printLogins();
  startExpo(server.url);
}

let restarted = Promise.resolve();
watch(bundleOptions(SERVER_ENTRIES, BUILD)).on('event', (event) => {
  if (event.code === 'ERROR') console.error(event.error.message);
  if (event.code === 'BUNDLE_END') restarted = restarted.then(restartServer);
});
