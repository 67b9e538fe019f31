export { createApp, type AppOptions } from './create-app';
export { listen } from './cli/serve';
export { Clock } from './platform/clock';
export { readSettings } from './platform/settings';
