import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback, which can be taken down and brought back. It refuses any `nobody@` address. */
export async function startMailServer() {
  const received: Email[] = [];
  let server: SMTPServer | undefined;
  let port = 0;

  async function start() {
    const started = new SMTPServer({
      authOptional: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 100,
      onRcptTo: ({ address }, _, done) => done(address.startsWith('nobody@') ? new Error('No such user') : undefined),
      async onData(stream, _, done) {
        received.push(await PostalMime.parse(await buffer(stream)));
        done();
      },
    });
    await new Promise<void>((listening) => started.listen(port, '127.0.0.1', listening));
    port = (started.server.address() as AddressInfo).port;
    server = started;
  }

  const stop = () => new Promise<void>((closed) => server?.close(closed));
  await start();
  return {
    url: `smtp://127.0.0.1:${port}`,
    start,
    stop,
    mailTo: (address: string) => received.filter(({ to }) => to?.[0]?.address === address),
  };
}
