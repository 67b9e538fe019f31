import { noop } from 'es-toolkit';

export function prepareOfflineStart() {
  // A browser offers this over HTTPS and on localhost only, and may refuse it in a private window.
  if (!__DEV__ && 'serviceWorker' in navigator)
    navigator.serviceWorker.register(`${process.env.EXPO_BASE_URL}/service-worker.js`).catch(noop);
}
