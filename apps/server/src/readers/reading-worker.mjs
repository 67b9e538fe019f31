import { constants, getPriority, setPriority } from 'node:os';
import { isMainThread, Worker, workerData } from 'node:worker_threads';

const WATCH_MS = 100;

/** @param {import('./reader-process').Request} request */
async function answer({ task, bytes, page }) {
  const [{ TASKS }, { Unreadable }] = await Promise.all([import('./read-file'), import('../platform/xml')]);
  try {
    return { result: await TASKS[task](bytes, page) };
  } catch (error) {
    if (error instanceof Unreadable) return { reason: error.reason, message: error.message };
    // WebAssembly that has trapped cannot be trusted with the next file.
    if (error instanceof Error && error.name === 'RuntimeError') throw error;
    return { reason: 'damaged', message: `The file is damaged (${String(error).split('\n')[0]})` };
  }
}

if (isMainThread) {
  // Requests come first on a busy machine.
  setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
  new Worker(new URL(import.meta.url), { workerData: { maxMb: Number(process.argv[2]), parent: process.ppid } });
  process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
  process.on('message', async (/** @type {import('./reader-process').Request} */ request) =>
    process.send?.(await answer(request)),
  );
} else {
  // A thread of its own keeps watch, since the main one may be deep in a file that never ends.
  setInterval(() => {
    if (process.memoryUsage.rss() > workerData.maxMb * 2 ** 20 || process.ppid !== workerData.parent)
      process.kill(process.pid, 'SIGKILL');
  }, WATCH_MS);
}
