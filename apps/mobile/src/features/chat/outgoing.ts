import type { Message, Refusal, StoredFile } from '@defray/core';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { client, isPassing, refusalOf } from '@/lib/api';
import { dropUnsent } from '@/lib/files';
import { newId } from '@/lib/ids';
import { refreshChat } from '@/lib/live';
import { deviceStorage } from '@/lib/storage';
import { queueOf } from '@/lib/sync/queues';

/** A message that the server has not taken yet. */
export interface Outgoing extends Pick<
  Message,
  'id' | 'docId' | 'senderId' | 'line' | 'question' | 'confidential' | 'createdAt'
> {
  companyId: string;
  text?: string;
  image?: StoredFile;
  /** A confidential image, which is never written to the device. */
  bytes?: ArrayBuffer;
  readerIds?: string[];
  /** Without a refusal, the server was not reached. */
  failure?: { refusal?: Refusal };
}

export type Composed = Omit<Outgoing, 'id' | 'createdAt' | 'failure'>;

export const useOutgoing = create<{ messages: Outgoing[] }>()(
  persist(() => ({ messages: [] as Outgoing[] }), {
    name: 'outgoing-messages',
    version: 1,
    storage: deviceStorage(),
    // A confidential one is only ever in memory. Any other that outlives a restart was not sent.
    partialize: ({ messages }) => ({
      messages: messages
        .filter(({ confidential }) => !confidential)
        .map((message) => ({ ...message, failure: message.failure ?? {} })),
    }),
  }),
);

const edit = (change: (messages: Outgoing[]) => Outgoing[]) =>
  useOutgoing.setState(({ messages }) => ({ messages: change(messages) }));

const remove = (id: string) => edit((all) => all.filter((message) => message.id !== id));

const setFailure = (id: string, failure: Outgoing['failure']) =>
  edit((all) => all.map((message) => (message.id === id ? { ...message, failure } : message)));

const ownerOf = ({ senderId, companyId }: Outgoing) => ({ userId: senderId, companyId });

async function post(message: Outgoing) {
  const { id, docId, text, image, bytes, line, question, confidential, readerIds } = message;
  const [params, owner] = [{ id: docId }, ownerOf(message)];
  if (bytes) {
    const query = { id, lineId: line?.id, question: String(question), readerIds: readerIds?.join() };
    return client.postConfidentialImage({ params, query, body: bytes }, owner);
  }
  if (image) await queueOf(owner).flush(image.id);
  const body = { id, text, imagePath: image?.path, lineId: line?.id, question, confidential, readerIds };
  return client.postMessage({ params, body }, owner);
}

// One after another, so that they arrive in the order in which they were written.
let turn = Promise.resolve();

export function resend(message: Outgoing) {
  setFailure(message.id, undefined);
  turn = turn.then(async () => {
    try {
      await post(message);
      void refreshChat(message.companyId, message.docId).finally(() => remove(message.id));
    } catch (error) {
      setFailure(message.id, { refusal: isPassing(error) ? undefined : refusalOf(error) });
    }
  });
}

export function send(composed: Composed) {
  const message = { ...composed, id: newId(), createdAt: new Date().toISOString() };
  if (message.image) queueOf(ownerOf(message)).save('file', message.image.id, message.image);
  edit((all) => [...all, message]);
  resend(message);
}

export function discard(message: Outgoing) {
  remove(message.id);
  if (!message.image) return;
  queueOf(ownerOf(message)).drop(message.image.id);
  void dropUnsent(message.image.id);
}

export function resendUnreached(userId: string) {
  for (const message of useOutgoing.getState().messages)
    if (message.senderId === userId && message.failure && !message.failure.refusal) resend(message);
}
