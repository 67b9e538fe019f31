export { followEvents, onLiveEvent } from './stream';
export { refreshAfter, refreshChat } from './refresh';
