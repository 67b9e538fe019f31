import type { AxiosRequestConfig } from 'axios';

/** What calling a route of server-sent events gives. */
export interface OpenStream {
  body: ReadableStream<Uint8Array>;
  close: () => void;
}

// Expo's fetch streams, but a phone's `Response` class cannot. Without that class, axios asks a reply for its `stream()`.
async function fetchStream(url: string | URL | Request, init?: RequestInit & { lifetime?: AbortSignal }) {
  const response = await fetch(url, { headers: init?.headers, signal: init?.lifetime });
  return Object.assign(response, { stream: () => (response.ok ? response.body : response.json()) });
}

const ENV = { fetch: fetchStream, Request: null, Response: null } as unknown as AxiosRequestConfig['env'];

export const streaming = (lifetime: AbortSignal): AxiosRequestConfig => ({
  adapter: 'fetch',
  responseType: 'stream',
  env: ENV,
  fetchOptions: { lifetime },
});
