import { MEGABYTE } from './sizes';
import { Unreadable } from './unreadable';
import { MAX_XML_MB } from './xml';

/** A source said no. Its message holds neither the address nor a credential, so that admins may see it. */
export class SourceRefusal extends Error {}

/** A code such as ECONNREFUSED. The error's own message could hold an address or a key. */
export const failureCodeOf = (error: unknown) => (error as { cause?: { code?: string } } | undefined)?.cause?.code;

/** The reply of a server that the settings name. */
export async function download(
  url: URL | string,
  init: RequestInit,
  isAlsoWanted?: (response: Response) => boolean,
): Promise<Buffer> {
  // A redirect would lead to a host that the settings do not name.
  const response = await fetch(url, { ...init, redirect: 'manual' });
  if (!response.ok && !isAlsoWanted?.(response)) {
    await response.body?.cancel();
    throw new SourceRefusal(`HTTP ${response.status}`);
  }
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of response.body ?? []) {
    size += chunk.length;
    if (size > MAX_XML_MB * MEGABYTE) throw new Unreadable(`The reply is larger than ${MAX_XML_MB} MB`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
