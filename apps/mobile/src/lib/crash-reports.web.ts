import { noop } from 'es-toolkit';

// The web app speaks to its own server alone, and a browser's console shows what went wrong.
export const startCrashReports = noop;
export const reportCrash: (error: Error) => void = noop;
