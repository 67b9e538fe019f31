import { once } from 'node:events';
import { Duplex } from 'node:stream';
import { Worker } from 'node:worker_threads';
import { noop } from 'es-toolkit';
import { Outage } from '../outage';

export type WorkerRequest = Uint8Array | 'reset' | 'close';
type Thread = Awaited<ReturnType<typeof startThread>>;

async function startThread(folder: string | undefined, image?: Blob) {
  const worker = new Worker(new URL('./embedded-worker.mjs', import.meta.url), {
    workerData: { folder, image },
    execArgv: [],
  });
  const life = new AbortController();
  worker.on('error', (error) => life.abort(error));
  worker.on('exit', () => life.abort(new Error('The embedded database stopped')));
  const nextReply = () =>
    once(worker, 'message', life).then(
      ([bytes]) => bytes as Uint8Array,
      () => Promise.reject(new Outage('database_unavailable', life.signal.reason)),
    );

  let last = nextReply();
  await last;
  const ask = (request: WorkerRequest) =>
    (last = last.then(() => {
      worker.postMessage(request);
      return nextReply();
    }));
  return { ask, ended: life.signal, stop: () => ask('close').finally(() => worker.terminate()) };
}

/** What the `pg` driver takes for a TCP socket. */
class WorkerSocket extends Duplex {
  readonly setNoDelay = noop;
  readonly ref = noop;
  readonly unref = noop;

  private thread?: Thread;

  constructor(private readonly running: () => Promise<Thread>) {
    super({ read: noop });
  }

  connect() {
    // A client that was dropped may have left its transaction open.
    this.running()
      .then((thread) => (this.thread = thread).ask('reset'))
      .then(
        () => this.emit('connect'),
        (error: Error) => this.destroy(error),
      );
  }

  override _writev(chunks: { chunk: Buffer }[], done: (error?: Error) => void) {
    this.thread?.ask(new Uint8Array(Buffer.concat(chunks.map(({ chunk }) => chunk)))).then((reply) => {
      done();
      this.push(reply);
    }, done);
  }

  override _final() {
    this.destroy();
  }
}

/**
 * Starts PostgreSQL in a worker thread, so that a long query stalls no request. With no folder it lives in memory.
 * PostgreSQL stops when it cannot write its log. The next connection then starts it again, and it recovers from that log.
 */
export async function startEmbedded(folder: string | undefined, image?: Blob) {
  let latest = startThread(folder, image);
  await latest;
  const restart = () => startThread(folder);
  const running = () =>
    (latest = latest.then((thread) => (thread.ended.aborted && folder ? restart() : thread), restart));

  return {
    connect: () => new WorkerSocket(running),
    stop: () => latest.then((thread) => thread.stop()).catch(noop),
  };
}
