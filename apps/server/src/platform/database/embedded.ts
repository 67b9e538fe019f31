import { once } from 'node:events';
import { Duplex } from 'node:stream';
import { Worker } from 'node:worker_threads';
import { noop } from 'es-toolkit';

export type WorkerRequest = Uint8Array | 'reset' | 'close';
type Ask = (request: WorkerRequest) => Promise<Uint8Array>;

/** What the `pg` driver takes for a TCP socket. */
class WorkerSocket extends Duplex {
  readonly setNoDelay = noop;
  readonly ref = noop;
  readonly unref = noop;

  constructor(private readonly ask: Ask) {
    super({ read: noop });
  }

  connect() {
    // A client that was dropped may have left its transaction open.
    this.ask('reset').then(
      () => this.emit('connect'),
      (error: Error) => this.destroy(error),
    );
  }

  override _writev(chunks: { chunk: Buffer }[], done: (error?: Error) => void) {
    this.ask(new Uint8Array(Buffer.concat(chunks.map(({ chunk }) => chunk)))).then((reply) => {
      done();
      this.push(reply);
    }, done);
  }

  override _final() {
    this.destroy();
  }
}

/** Starts PostgreSQL in a worker thread, so that a long query stalls no request. With no folder it lives in memory. */
export async function startEmbedded(folder: string | undefined) {
  const worker = new Worker(new URL('./embedded-worker.mjs', import.meta.url), {
    workerData: { folder },
    execArgv: [],
  });
  await once(worker, 'message');
  worker.on('exit', () => {
    throw new Error('The embedded database stopped');
  });

  let last: Promise<unknown> = Promise.resolve();
  const ask: Ask = (request) => {
    const reply = last.then(async () => {
      worker.postMessage(request);
      const [bytes] = await once(worker, 'message');
      return bytes as Uint8Array;
    });
    last = reply;
    return reply;
  };

  return {
    connect: () => new WorkerSocket(ask),
    async stop() {
      worker.removeAllListeners('exit');
      await ask('close');
      await worker.terminate();
    },
  };
}
