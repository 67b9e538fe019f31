import type { Refusal } from '@defray/core';
import type { MMKV } from 'react-native-mmkv';
import { StorageError } from '../storage-error';

const FORMAT = 1;

/** One state of a record, as it is sent. */
export interface Change<State = unknown> {
  state: State;
  deleted: boolean;
  /** The server's version that this change builds on. None for a record that the server has never seen. */
  version?: number;
  idempotencyKey: string;
}

/** A record's latest state, for as long as the server does not have it. */
export interface QueuedRecord<State = unknown> extends Change<State> {
  kind: string;
  id: string;
  savedAt: number;
  sendAt: number;
  /** A change that went out and got no answer. The server may have taken it, so it goes again before anything newer. */
  unanswered?: Change<State>;
  refusal?: Refusal;
}

export type Records = ReadonlyMap<string, QueuedRecord>;

/** One key for each record, so that no write can damage another record, and browser tabs can share them. */
export class RecordStore {
  private records: Records = new Map();
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly storage: Pick<MMKV, 'getString' | 'set' | 'remove' | 'getAllKeys'>,
    private readonly prefix: string,
  ) {
    this.reload();
  }

  readonly snapshot = () => this.records;

  readonly subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  reload() {
    const keys = this.storage.getAllKeys().filter((key) => key.startsWith(this.prefix));
    const records = keys.flatMap((key) => this.read(key.slice(this.prefix.length)) ?? []);
    this.publish(new Map(records.map((record) => [record.id, record])));
  }

  read(id: string): QueuedRecord | undefined {
    const stored = this.storage.getString(this.prefix + id);
    if (!stored) return undefined;
    const { format, record } = JSON.parse(stored) as { format: number; record: QueuedRecord };
    return format === FORMAT ? record : undefined;
  }

  write(record: QueuedRecord) {
    try {
      this.storage.set(this.prefix + record.id, JSON.stringify({ format: FORMAT, record }));
    } catch (error) {
      throw new StorageError(error);
    }
    this.publish(new Map(this.records).set(record.id, record));
  }

  erase(id: string) {
    this.storage.remove(this.prefix + id);
    this.publish(new Map([...this.records].filter(([other]) => other !== id)));
  }

  private publish(records: Records) {
    this.records = records;
    for (const listener of this.listeners) listener();
  }
}
