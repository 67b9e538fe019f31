/**
 * Calls `task` with a signal that aborts after `timeoutMs`, or when `parentSignal` aborts.
 * `AbortSignal.timeout` cannot be used here: Node 20 garbage-collects it when only `AbortSignal.any` references it.
 */
export async function runWithTimeout<Result>(
  task: (signal: AbortSignal) => Promise<Result>,
  timeoutMs: number,
  parentSignal: AbortSignal,
): Promise<Result> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    return await task(AbortSignal.any([parentSignal, controller.signal]));
  } finally {
    clearTimeout(timer);
  }
}
