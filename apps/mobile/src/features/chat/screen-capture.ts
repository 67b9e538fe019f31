import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { noop } from 'es-toolkit';

/** Where the system cannot, the message is shown all the same. */
export const blockScreenshots = (): Promise<void> => preventScreenCaptureAsync().catch(noop);

export const allowScreenshots = (): Promise<void> => allowScreenCaptureAsync().catch(noop);
