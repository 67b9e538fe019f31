import { SEND_LIMIT_MS, Undeliverable } from '../deliveries/deliveries';
import type { SmsGateway } from './sms-gateway';

// These fit GSM's 7-bit alphabet, in which one SMS holds 160 characters. Anything else needs UCS-2, and 70 fit.
const PLAIN = /^[\w \n!"#%&'()*+,./:;<=>?@$£¥-]*$/;

/** Kannel's `sendsms` interface. Its address holds the password, so no error may repeat it. */
export const kannelGateway = (address: string): SmsGateway => ({
  async send(to, text) {
    const url = new URL(address);
    const fields = { to, text, charset: 'UTF-8', coding: PLAIN.test(text) ? '0' : '2' };
    for (const [name, value] of Object.entries(fields)) url.searchParams.set(name, value);

    const response = await fetch(url, { signal: AbortSignal.timeout(SEND_LIMIT_MS), redirect: 'manual' }).catch(() =>
      Promise.reject(new Error('The SMS gateway cannot be reached')),
    );
    await response.body?.cancel();
    if (response.ok) return;
    const isFinal = response.status < 500 && response.status !== 429;
    throw new (isFinal ? Undeliverable : Error)(`The SMS gateway answered ${response.status}`);
  },
});
