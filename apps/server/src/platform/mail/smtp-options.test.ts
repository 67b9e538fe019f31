import { expect, test } from 'vitest';
import { smtpOptions } from './smtp-options';

test.each([
  ['smtp://user:word@mail.example.com:587', true],
  ['smtp://user:word@mail.example.com?requireTLS=false', undefined],
  ['smtp://user:word@127.0.0.1', undefined],
  ['smtp://relay.example.com', undefined],
])('a password leaves this machine only under TLS: %s', (url, isRequired) => {
  expect(smtpOptions(url).requireTLS).toBe(isRequired);
});
