import { HEARTBEAT_MS, liveEvent, type LiveEvent } from '@defray/core';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { createParser } from 'eventsource-parser';
import { client } from '../api';
import type { OpenStream } from '../api/streaming';
import { shareWithTabs } from './tabs';

const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 30_000;
const SILENCE_MS = HEARTBEAT_MS * 2.5;

const handlers = new Set<(event: LiveEvent) => void>();

export function onLiveEvent(handler: (event: LiveEvent) => void): () => void {
  handlers.add(handler);
  return () => void handlers.delete(handler);
}

/** Reads to the stream's end. A connection can die without a word, so silence ends it too. */
async function read({ body, close }: OpenStream, onEvent: (event: LiveEvent) => void) {
  const parser = createParser({
    onEvent({ data }) {
      const event = liveEvent.safeParse(JSON.parse(data)).data;
      if (event) onEvent(event);
    },
  });
  const [reader, decoder] = [body.getReader(), new TextDecoder()];
  for (;;) {
    const silence = setTimeout(close, SILENCE_MS);
    const { done, value } = await reader.read().finally(() => clearTimeout(silence));
    if (done) return;
    parser.feed(decoder.decode(value, { stream: true }));
  }
}

/** Keeps the user's event stream open until the returned function is called. */
export function followEvents(userId: string): () => void {
  let attempt: { stream?: OpenStream } | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let pauseMs = FIRST_PAUSE_MS;

  function hangUp() {
    clearTimeout(retry);
    attempt?.stream?.close();
    attempt = undefined;
  }
  const tabs = shareWithTabs(hangUp);

  async function listen(ours: NonNullable<typeof attempt>) {
    ours.stream = (await client.streamEvents({}, { userId })) as unknown as OpenStream;
    if (attempt !== ours) return ours.stream.close();
    tabs.takeOver();
    await read(ours.stream, (event) => {
      pauseMs = FIRST_PAUSE_MS;
      for (const handler of handlers) handler(event);
    });
  }

  async function connect() {
    if (attempt) return;
    clearTimeout(retry);
    const ours = (attempt = {});
    await listen(ours).catch(noop);
    if (attempt !== ours) return;
    hangUp();
    // At random, so that a server that restarts is not met by everyone at once.
    retry = setTimeout(connect, pauseMs * (0.5 + Math.random()));
    pauseMs = Math.min(pauseMs * 2, LONGEST_PAUSE_MS);
  }

  const stops = [
    focusManager.subscribe((focused) => focused && connect()),
    onlineManager.subscribe((online) => (online ? connect() : attempt?.stream?.close())),
    tabs.leave,
    hangUp,
  ];
  void connect();
  return () => stops.forEach((stop) => stop());
}
