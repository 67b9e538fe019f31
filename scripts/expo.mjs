import { createRequire } from 'node:module';
import { resolve } from 'node:path';

/**
 * The arguments with which `spawn` or `execFileSync` runs Expo on the app, without calling Expo's own services.
 * @param {string[]} words
 * @param {Record<string, string>} settings
 * @returns {[string, string[], import('node:child_process').SpawnOptions]}
 */
export const expoCommand = (words, settings) => [
  process.execPath,
  [createRequire(resolve('apps/mobile/package.json')).resolve('expo/bin/cli'), ...words],
  {
    cwd: 'apps/mobile',
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings },
  },
];
