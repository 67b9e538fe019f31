import { fields, type OutgoingRequest } from '@defray/core';
import { create } from 'axios';
import { z } from 'zod';
import { ApiError } from './api-error';
import { serverAddress } from './server-address';
import { streaming, type OpenStream } from './streaming';

const TIME_LIMIT_MS = 15_000;

// The web app's content security policy forbids the code that zod would otherwise try to generate.
z.config({ jitless: true });

export const http = create({ validateStatus: null });

/** One exchange with the server, cancelled after 15 s. For a file, that is 15 s without progress. */
export async function exchange(
  { route, path, query, body }: OutgoingRequest,
  headers: Record<string, string | undefined> = {},
): Promise<unknown> {
  const [uploads, downloads] = [route.body === fields.bytes, route.reply === fields.bytes];
  const limit = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const restartTimer = () => {
    clearTimeout(timer);
    timer = setTimeout(() => limit.abort(), TIME_LIMIT_MS);
  };

  restartTimer();
  const response = await http
    .request<unknown>({
      baseURL: serverAddress(),
      method: route.method,
      url: path,
      params: query,
      data: route.body && (body ?? {}),
      headers: uploads ? { ...headers, 'Content-Type': 'application/octet-stream' } : headers,
      responseType: downloads ? 'arraybuffer' : undefined,
      signal: limit.signal,
      onUploadProgress: uploads ? restartTimer : undefined,
      onDownloadProgress: downloads ? restartTimer : undefined,
      ...(route.events && streaming(limit.signal)),
    })
    .catch(() => Promise.reject(new ApiError(limit.signal.aborted ? 'timeout' : 'offline')))
    .finally(() => clearTimeout(timer));

  const { status, data } = response;
  const isJson = String(response.headers['content-type']).includes('json');
  if (status === 200 && route.events) return { body: data, close: () => limit.abort() } as OpenStream;
  if (status === 204) return undefined;
  if (status < 300 && (isJson || downloads)) return data;
  throw ApiError.fromAnswer(isJson && data instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(data)) : data);
}
