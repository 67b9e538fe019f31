import { noop } from 'es-toolkit';

/** Keeps the app itself on the device. A phone has it installed. */
export const prepareOfflineStart = noop;
