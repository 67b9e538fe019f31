import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Command } from '../../servers';

/** Runs a script that prints one line, and keeps what its wrapper set up until it is released or this process ends. */
export async function hold([wrapper, ...words]: Command, script: string) {
  const child = spawn(wrapper, [...words, 'sh', '-c', `${script} && cat`], { stdio: ['pipe', 'pipe', 'inherit'] });
  const closed = once(child, 'close');
  const [said] = await Promise.race([once(createInterface(child.stdout), 'line'), closed]);
  if (typeof said !== 'string') throw new Error(`This soak needs ${wrapper}, which failed`);
  function release() {
    child.stdin.end();
    return closed;
  }
  return { said, release };
}
