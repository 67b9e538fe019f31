import Bugsnag, { type Event } from '@bugsnag/expo';
import { pick } from 'es-toolkit';
import { useSession } from './session';

/** The engine writes these, and they speak of code. Any other message may quote a person, a merchant or an amount. */
const ENGINE_ERRORS = ['TypeError', 'ReferenceError'];

function withoutPersonalData(event: Event) {
  event.setUser(useSession.getState().user?.id);
  event.device = pick(event.device, ['manufacturer', 'model', 'osName', 'osVersion', 'runtimeVersions']);
  event.breadcrumbs = [];
  // Bugsnag files a thrown value that is no Error under the name of what caught it.
  for (const section of ['notify()', 'promise rejection tracking', 'ErrorUtils globalHandler', 'error cause'])
    event.clearMetadata(section);
  for (const error of event.errors) if (!ENGINE_ERRORS.includes(error.errorClass)) error.errorMessage = '';
}

export function startCrashReports(apiKey = process.env.EXPO_PUBLIC_BUGSNAG_KEY) {
  if (apiKey)
    Bugsnag.start({ apiKey, autoTrackSessions: false, enabledBreadcrumbTypes: [], onError: withoutPersonalData });
}

/** For an error that a boundary caught. Bugsnag sees the others by itself. */
export function reportCrash(error: Error) {
  if (Bugsnag.isStarted()) Bugsnag.notify(error);
}
