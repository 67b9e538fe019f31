import { constants, getPriority, setPriority } from 'node:os';
import { isMainThread, Worker, workerData } from 'node:worker_threads';
import { MEGABYTE } from '../sizes';
import { Unreadable } from '../unreadable';
import type { Answer, Request, Tasks } from './task-process';

const WATCH_MS = 100;

type Load = () => Promise<{ TASKS: Tasks }>;

async function answer(load: Load, { task, input }: Request): Promise<Answer<unknown>> {
  const { TASKS } = await load();
  try {
    return { result: await TASKS[task]?.(...(input as never[])) };
  } catch (error) {
    if (error instanceof Unreadable) return { reason: error.reason, message: error.message };
    // WebAssembly that has trapped cannot be trusted with the next file.
    if (error instanceof Error && error.name === 'RuntimeError') throw error;
    return { reason: 'damaged', message: `The file is damaged (${String(error).split('\n')[0]})` };
  }
}

/** The inside of a `TaskProcess`. `program` is the address of the file that calls this. */
export function serveTasks(program: string, load: Load): void {
  if (isMainThread) {
    // Requests come first on a busy machine.
    setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
    // The server names itself, since it may have been killed before this line runs.
    new Worker(new URL(program), { workerData: { maxMb: Number(process.argv[2]), parent: Number(process.argv[3]) } });
    for (const lost of ['disconnect', 'error']) process.on(lost, () => process.kill(process.pid, 'SIGKILL'));
    process.on('message', async (request: Request) => process.send?.(await answer(load, request)));
  } else {
    // A thread of its own keeps watch, since the main one may be deep in a file that never ends.
    setInterval(() => {
      if (process.memoryUsage.rss() > workerData.maxMb * MEGABYTE || process.ppid !== workerData.parent)
        process.kill(process.pid, 'SIGKILL');
    }, WATCH_MS);
  }
}
