import { spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { signUp } from '@defray/server/testing';
import { freePort, launch, scratchFolder } from '../../dev/servers';
import { expect, test } from '../support/test';

const FAKE_CENTRE = '/usr/lib/kannel/test/fakesmsc';
const children: ChildProcess[] = [];

test.afterEach(() => children.splice(0).forEach((child) => child.kill('SIGKILL')));

/** Starts a program and waits for a line of its log. Gives a way to read the log. */
async function start(program: string, words: string[], isReady: RegExp) {
  const child = spawn(program, words, { stdio: ['pipe', 'ignore', 'pipe'] });
  children.push(child);
  let log = '';
  child.stderr.on('data', (text) => (log += text));
  await expect.poll(() => log).toMatch(isReady);
  return () => log;
}

test('SMS in English and in Chinese pass through Kannel to the SMS centre', async () => {
  const [admin, boxes, centre, sendsms] = await Promise.all([freePort(), freePort(), freePort(), freePort()]);
  const [config, password] = [join(scratchFolder(), 'kannel.conf'), randomUUID()];
  writeFileSync(
    config,
    `group = core
admin-port = ${admin}
admin-interface = 127.0.0.1
admin-password = ${password}
smsbox-port = ${boxes}
smsbox-interface = 127.0.0.1

group = smsc
smsc = fake
port = ${centre}
our-host = 127.0.0.1
connect-allow-ip = 127.0.0.1

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-port = ${sendsms}
sendsms-interface = 127.0.0.1

group = sendsms-user
username = defray
password = ${password}
max-messages = 3
concatenation = true
`,
  );
  await start('/usr/sbin/bearerbox', [config], /Start-up done/);
  await start('/usr/sbin/smsbox', [config], /Connected to bearerbox/);
  const received = await start(
    FAKE_CENTRE,
    ['-H', '127.0.0.1', '-r', String(centre), '-m', '0', '1 2 text none'],
    /starting/,
  );
  const server = await launch({
    DEFRAY_DATA_DIR: scratchFolder(),
    DEFRAY_SMS_URL: `http://127.0.0.1:${sendsms}/cgi-bin/sendsms?username=defray&password=${password}&from=Defray`,
  });

  const person = await signUp(server.url, 'Lin Wu');
  await person.sendPhoneCode({ body: { phone: '+49 151 2345 6789' } });
  await expect.poll(received).toMatch(/<Defray \+4915123456789 text \d{6} is your Defray code/);

  await person.updatePreferences({ body: { language: 'zh-CN' } });
  await person.sendPhoneCode({ body: { phone: '+86 138 0013 8000' } });
  const chinese = /<Defray \+8613800138000 ucs-2 (\S+)>/;
  await expect.poll(received).toMatch(chinese);
  const bytes = unescape(chinese.exec(received())?.[1]?.replaceAll('+', ' ') ?? '');
  const [, code = ''] = /验证码 (\d{6})/.exec(Buffer.from(bytes, 'latin1').swap16().toString('utf16le')) ?? [];
  expect((await person.verifyPhone({ body: { code } })).phone).toBe('+8613800138000');
  await server.stop();
});
