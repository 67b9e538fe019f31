import { fork } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';

test('a process whose server is no longer its parent when it starts ends by itself', async () => {
  const orphan = fork(new URL('./parsing-worker.mjs', import.meta.url), ['1000', String(process.ppid)], {
    execArgv: [],
  });
  onTestFinished(() => void orphan.kill());
  expect(await once(orphan, 'exit')).toEqual([null, 'SIGKILL']);
});
