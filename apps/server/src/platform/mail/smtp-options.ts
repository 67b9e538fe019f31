import { SEND_LIMIT_MS } from '../deliveries/deliveries';

const LOOPBACK = /^(localhost|127\.[\d.]+|\[::1\])$/;

export function smtpOptions(url: string) {
  const { password, hostname, searchParams } = new URL(url);
  const limit = SEND_LIMIT_MS / 2;
  // Otherwise whoever is on the way could hide the offer of TLS, and read the password.
  const needsTls = password !== '' && !LOOPBACK.test(hostname) && !searchParams.has('requireTLS');
  return {
    url,
    connectionTimeout: limit,
    greetingTimeout: limit,
    socketTimeout: limit,
    ...(needsTls && { requireTLS: true }),
  };
}
