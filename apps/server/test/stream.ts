import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import { createInterface } from 'node:readline';
import { api, type LiveEvent } from '@defray/core';
import { noop } from 'es-toolkit';
import type { Credentials } from './person';

/** Opens the event stream, and resolves once it is ready. */
export async function openStream({ url, session }: Credentials, onEvent: (event: LiveEvent) => void = noop) {
  const headers = { Authorization: `Bearer ${session?.accessToken}` };
  const request = get(url + api.streamEvents.path, { headers, agent: false });
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  if (response.statusCode !== 200) throw new Error(`The stream answered ${response.statusCode}`);

  const events: LiveEvent[] = [];
  const lines = createInterface(response).on('error', noop);
  lines.on('line', (line) => {
    if (!line.startsWith('data:')) return;
    const event = api.streamEvents.events.parse(JSON.parse(line.slice('data:'.length)));
    events.push(event);
    onEvent(event);
  });
  await once(lines, 'line');
  return { events, isOpen: () => !response.destroyed, close: () => void request.destroy() };
}
