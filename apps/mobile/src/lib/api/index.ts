export { ApiError, isPassing, refusalOf } from './api-error';
export { client, type CallOptions } from './client';
export { useOnline } from './online';
export {
  ASKS_FOR_SERVER,
  readServerAddress,
  serverAddress,
  setServerAddress,
  useServerAddress,
} from './server-address';
export { useErrorText } from './use-error-text';
