import { noop } from 'es-toolkit';

/** A phone runs one copy of the app. */
export const shareWithTabs = (_giveWay: () => void) => ({ takeOver: noop, leave: noop });
