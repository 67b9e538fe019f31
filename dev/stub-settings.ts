/** The settings that put stubs in place of outside services, for the demo, the stand-in, the browser tests and the benchmark. */
export const STUB_SETTINGS: Record<string, string> = {
  DEFRAY_FARE_MODULE: 'dev/stubs/fares.mjs',
  DEFRAY_SMS_MODULE: 'dev/stubs/sms.mjs',
  DEFRAY_RATE_MODULE: 'dev/stubs/rates.mjs',
};
