import { attempt, noop, pick, sortBy } from 'es-toolkit';
import { isPassing, refusalOf } from '../api/api-error';
import { newId } from '../ids';
import type { Change, QueuedRecord, RecordStore } from './record-store';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

export interface Kind<State> {
  /** The records that the server must have first. */
  needs(state: State): string[];
  /** Resolves to the record's new version on the server. */
  send(id: string, change: Change<State>): Promise<number | undefined>;
}

interface SaveOptions {
  /** The server's version that the user was looking at. */
  version?: number;
  /** Time for more typing, or for an undo. */
  delayMs?: number;
}

function getMaxVersion(...versions: (number | undefined)[]) {
  const defined = versions.filter((version) => version !== undefined);
  return defined.length > 0 ? Math.max(...defined) : undefined;
}

/** Sends each record's latest state, in the order of `kinds`, until the server has taken or refused it. */
export class SyncQueue<States> {
  private readonly sending = new Map<string, Promise<void>>();
  /** The versions that this queue's own sends led to, which a form that is still open has not seen. */
  private readonly ownVersions = new Map<string, number | undefined>();
  /** Refused, and not worth sending again until something else has changed. */
  private readonly resting = new Set<string>();
  private readonly failures = new Map<string, number>();
  private failuresInARow = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private running = false;
  private stopped = false;

  constructor(
    readonly store: RecordStore,
    private readonly kinds: { [Name in keyof States]: Kind<States[Name]> },
  ) {}

  /** The state is on the device when this returns. */
  save<Name extends keyof States & string>(kind: Name, id: string, state: States[Name], options?: SaveOptions) {
    this.put({ kind, id, state, deleted: false }, this.getBaseVersion(id, options?.version), options?.delayMs);
  }

  /** Returns an undo, which says whether it was still in time. */
  delete<Name extends keyof States & string>(kind: Name, id: string, state: States[Name], options?: SaveOptions) {
    const before = this.store.read(id);
    const version = this.getBaseVersion(id, options?.version);
    const { idempotencyKey } = this.put({ kind, id, state, deleted: true }, version, options?.delayMs);
    return () => {
      const now = this.store.read(id);
      if (now?.idempotencyKey !== idempotencyKey || now.unanswered?.deleted) return false;
      if (before) this.put(before, getMaxVersion(before.version, this.ownVersions.get(id)));
      else this.drop(id);
      return true;
    };
  }

  /** Sends a change that was refused as stale again, over the server's `version`. */
  insist(id: string, version: number) {
    const record = this.store.read(id);
    if (record) this.put(record, version);
  }

  /** The version that a change builds on: `seenVersion`, or a later one that this queue's own sends produced. */
  getBaseVersion(id: string, seenVersion: number | undefined) {
    return getMaxVersion(seenVersion, this.store.read(id)?.version, this.ownVersions.get(id));
  }

  /** Gives up what the device holds. The server keeps what it has. */
  drop(id: string) {
    this.store.erase(id);
    this.schedule(0);
  }

  /** Sends a record and all that it needs right now, and rejects with whatever stops that. */
  async flush(id: string) {
    for (let record = this.store.read(id); record; record = this.store.read(id)) {
      for (const needed of this.needsOf(record)) await this.flush(needed);
      await this.deliver(id);
    }
  }

  /** Tries everything afresh, as after a start or when the connection is back. */
  wake() {
    this.stopped = false;
    this.failuresInARow = 0;
    this.resting.clear();
    this.store.reload();
    this.schedule(0);
  }

  stop() {
    this.stopped = true;
    clearTimeout(this.timer);
  }

  private put(
    latest: Pick<QueuedRecord, 'kind' | 'id' | 'state' | 'deleted'>,
    version: number | undefined,
    delayMs = 0,
  ) {
    const before = this.store.read(latest.id);
    const record: QueuedRecord = {
      ...pick(latest, ['kind', 'id', 'state', 'deleted']),
      version,
      idempotencyKey: newId(),
      savedAt: Date.now(),
      sendAt: Date.now() + delayMs,
      unanswered: before?.unanswered,
    };
    this.store.write(record);
    this.resting.delete(record.id);
    this.schedule(0);
    return record;
  }

  private kindOf({ kind }: QueuedRecord) {
    return this.kinds[kind as keyof States] as Kind<unknown>;
  }

  private needsOf(record: QueuedRecord) {
    return record.deleted ? [] : this.kindOf(record).needs(record.state);
  }

  private schedule(delayMs: number) {
    clearTimeout(this.timer);
    if (!this.stopped) this.timer = setTimeout(() => void this.run(), delayMs);
  }

  /** A record that keeps failing goes last, so that it holds up no other. */
  private sendable() {
    const records = this.store.snapshot();
    const order = Object.keys(this.kinds);
    const free = [...records.values()].filter(
      (record) => !this.resting.has(record.id) && !this.needsOf(record).some((id) => records.has(id)),
    );
    return sortBy(free, [({ id }) => this.failures.get(id) ?? 0, ({ kind }) => order.indexOf(kind), 'savedAt']);
  }

  private async run() {
    if (this.running) return;
    this.running = true;
    const waitMs = await this.sendAllDue().finally(() => (this.running = false));
    if (waitMs !== Infinity) this.schedule(waitMs);
  }

  /** Resolves to the time until there is more to do. */
  private async sendAllDue(): Promise<number> {
    while (!this.stopped) {
      const sendable = this.sendable();
      const due = sendable.find(({ savedAt, sendAt }) => Date.now() >= sendAt || Date.now() < savedAt);
      if (!due) return Math.min(...sendable.map(({ sendAt }) => sendAt - Date.now()));
      try {
        await this.deliver(due.id);
      } catch (error) {
        if (!isPassing(error)) continue;
        this.failures.set(due.id, (this.failures.get(due.id) ?? 0) + 1);
        return Math.min(FIRST_RETRY_MS * 2 ** this.failuresInARow++, LONGEST_RETRY_MS);
      }
    }
    return Infinity;
  }

  private deliver(id: string) {
    const underWay = this.sending.get(id);
    if (underWay) return underWay;
    const delivery = this.sendOnce(id).finally(() => this.sending.delete(id));
    this.sending.set(id, delivery);
    delivery.then(() => this.running || this.schedule(0), noop);
    return delivery;
  }

  private async sendOnce(id: string) {
    const record = this.store.read(id);
    const neverSent = record?.version === undefined && !record?.unanswered;
    if (!record || (record.deleted && neverSent)) return this.store.erase(id);

    const change = record.unanswered ?? pick(record, ['state', 'deleted', 'version', 'idempotencyKey']);
    // A full device must still send, since that is what makes room.
    attempt(() => this.store.write({ ...record, unanswered: change }));
    try {
      this.noteTaken(record, change, await this.kindOf(record).send(id, change));
    } catch (error) {
      if (isPassing(error)) throw error;
      const latest = this.store.read(id);
      const stands = latest?.idempotencyKey === change.idempotencyKey;
      if (latest)
        this.store.write({ ...latest, unanswered: undefined, refusal: stands ? refusalOf(error) : undefined });
      if (!stands) return;
      this.resting.add(id);
      throw error;
    }
  }

  private noteTaken({ id, kind }: QueuedRecord, change: Change, version: number | undefined) {
    const latest = this.store.read(id);
    if (!latest || latest.idempotencyKey === change.idempotencyKey) this.store.erase(id);
    else this.store.write({ ...latest, version, unanswered: undefined });

    this.ownVersions.set(id, version);
    this.failures.delete(id);
    this.failuresInARow = 0;
    // This change may resolve the refusal of a dependent record, or free an invoice number or expense for its own kind.
    for (const other of this.store.snapshot().values())
      if (other.kind === kind || this.needsOf(other).includes(id)) this.resting.delete(other.id);
  }
}
