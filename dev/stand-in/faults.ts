import { api, type RouteName } from '@defray/core';
import { z } from 'zod';

const PATTERN = /^(?<route>.+)=(?<kind>\w+)(:(?<delayMs>\d+))?(\*(?<times>\d+))?$/;

const fault = z.object({
  route: z.enum(['*', ...(Object.keys(api) as RouteName[])]),
  kind: z.enum(['delay', 'fail', '401', '403', '409', 'drop']),
  delayMs: z.coerce.number().default(20_000),
  times: z.coerce.number().default(Infinity),
});

function parseFault(text: string) {
  const { data } = fault.safeParse(PATTERN.exec(text)?.groups);
  if (data) return data;
  const kinds = fault.shape.kind.options.join(', ');
  throw new Error(`${text} is not a fault. Write ROUTE=KIND[:MILLISECONDS][*TIMES], with one of ${kinds}.`);
}

/** Faults written as `getHome=delay:3000, payDocument=drop*1`. The route `*` is each one that needs a token. */
export class Faults {
  private readonly list;

  constructor(written = '') {
    this.list = (written.match(/[^\s,]+/g) ?? []).map(parseFault);
  }

  /** The fault that a call meets, which uses up one of its times. */
  take(name: RouteName) {
    const met = this.list.find(
      ({ route, times }) => times > 0 && (route === name || (route === '*' && api[name].access !== 'public')),
    );
    if (met) met.times -= 1;
    return met;
  }
}

/** Replaces the faults of a running stand-in. With none, it behaves again. */
export async function setFaults(url: string, written = ''): Promise<void> {
  const response = await fetch(`${url}/faults`, { method: 'PUT', body: written });
  if (!response.ok) throw new Error(await response.text());
}
