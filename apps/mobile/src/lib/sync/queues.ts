import { useMemo, useSyncExternalStore } from 'react';
import { useCompany, useMe } from '../session';
import { storage } from '../storage';
import { kindsFor, type Owner, type States } from './kinds';
import { SyncQueue } from './queue';
import { RecordStore, type QueuedRecord, type Records } from './record-store';

export type Queue = SyncQueue<States>;

const queues = new Map<string, Queue>();

const prefixOf = (userId: string) => `queue/${userId}/`;

export function queueOf(owner: Owner): Queue {
  const prefix = `${prefixOf(owner.userId)}${owner.companyId}/`;
  const queue = queues.get(prefix) ?? new SyncQueue<States>(new RecordStore(storage, prefix), kindsFor(owner));
  queues.set(prefix, queue);
  return queue;
}

/** Sends what the user has left unsent, in whichever company. */
export function wakeQueues(userId: string) {
  const keys = storage.getAllKeys().filter((key) => key.startsWith(prefixOf(userId)));
  for (const [, , companyId = ''] of keys.map((key) => key.split('/'))) queueOf({ userId, companyId });
  for (const [prefix, queue] of queues) if (prefix.startsWith(prefixOf(userId))) queue.wake();
}

export function stopQueues() {
  for (const queue of queues.values()) queue.stop();
  queues.clear();
}

export function useQueue() {
  const { id: userId } = useMe();
  const { id: companyId } = useCompany();
  return useMemo(() => queueOf({ userId, companyId }), [userId, companyId]);
}

/** All that the device holds and the server does not, by id. */
export function useRecords() {
  const { store } = useQueue();
  return useSyncExternalStore(store.subscribe, store.snapshot);
}

export const recordsOf = <Name extends keyof States>(records: Records, kind: Name) =>
  [...records.values()].filter((record): record is QueuedRecord<States[Name]> => record.kind === kind);

/** A deletion that the server refused comes back into view, with the reason. */
export const isGone = (record: QueuedRecord | undefined) => Boolean(record?.deleted && !record.refusal);

export const isOnlyOnDevice = (record: QueuedRecord | undefined) =>
  record !== undefined && record.version === undefined;
