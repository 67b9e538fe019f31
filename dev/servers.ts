import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

export type Environment = Record<string, string | undefined>;
export type Command = [program: string, ...words: string[]];

export const CLI = 'dist/server/cli.mjs';

/** A developer's shell may name their real database or mail server, which no tool here may touch unasked. */
export const ISOLATED: Environment = {
  PORT: '0',
  HOST: '127.0.0.1',
  DATABASE_URL: '',
  DEFRAY_SECRET: '',
  DEFRAY_S3_URL: '',
  DEFRAY_BACKUP_DIR: '',
  DEFRAY_BACKUPS_KEPT: '0',
  // Playwright sets this, and Node warns if the shell has NO_COLOR.
  FORCE_COLOR: undefined,
  SMTP_URL: '',
  DEFRAY_SMS_URL: '',
};

const leftovers: (() => void)[] = [];
process.once('exit', () => leftovers.toReversed().forEach((clear) => clear()));

/** An empty folder that goes when this process does. */
export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'defray-'));
  leftovers.push(() => rmSync(folder, { recursive: true, force: true, maxRetries: 3 }));
  return folder;
}

/** For a program that cannot take port 0 and say which it got. */
export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Starts the built product, or another server that announces its address as the product does. */
export async function launch(settings: Environment, [program, ...words]: Command = [process.execPath, CLI, 'serve']) {
  // npm's shell passes no signal on, so it gets a process group, which is stopped whole as a terminal would.
  const detached = program === 'npm';
  const child = spawn(program, words, {
    detached,
    env: { ...process.env, ...ISOLATED, ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closed = once(child, 'close');
  function kill(signal?: NodeJS.Signals) {
    if (child.pid && child.exitCode === null && child.signalCode === null)
      process.kill(detached ? -child.pid : child.pid, signal);
  }
  leftovers.push(kill);

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = /is ready at (\S+)/.exec(line)?.[1];
      if (address) resolve(address);
      else console.error(line);
    });
    closed.then(() => reject(new Error(`${words.join(' ')} ended before it was ready`)), reject);
  });

  async function stop(signal?: NodeJS.Signals) {
    kill(signal);
    await closed;
  }
  return { url, pid: child.pid, stop };
}

export type Launched = Awaited<ReturnType<typeof launch>>;
