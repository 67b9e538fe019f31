import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { pick, sortBy } from 'es-toolkit';

type Answer = [status: number, body?: unknown, headers?: Record<string, string>];
type Opportunity = { id: string; stage: string } & Record<string, unknown>;

const FILTERS: Record<string, (stage: string) => boolean> = {
  won: (stage) => stage === 'Closed Won',
  lost: (stage) => stage === 'Closed Lost',
  open: (stage) => !stage.startsWith('Closed'),
};

export const opportunity = (id: string, fields: object = {}): Opportunity => ({
  id,
  name: `Deal ${id}`,
  stage: 'Closed Won',
  amount: 1000,
  amountCurrency: 'CNY',
  closeDate: '2026-03-04',
  accountId: '65f1a2b3c4d5e6f70',
  accountName: 'Harbour Works',
  assignedUserId: '65f1a2b3c4d5e6f71',
  assignedUserName: 'Lin Wu',
  ...fields,
});

/** Stands in for EspoCRM's list of opportunities, under /crm. `answer` takes over any request, and so serves a feed. */
export async function startCrm() {
  function list({ pathname, searchParams: asked }: URL, { headers }: IncomingMessage): Answer {
    if (pathname !== '/crm/api/v1/Opportunity') return [404];
    if (headers['x-api-key'] !== crm.key) return [401];
    if (Number(asked.get('maxSize')) > crm.pageLimit) return [403];
    const isWanted = FILTERS[asked.get('primaryFilter') ?? ''];
    if (!isWanted) return [400];
    const after = asked.get('where[0][value]') ?? '';
    const found = sortBy(crm.opportunities, ['id']).filter(({ id, stage }) => isWanted(stage) && id > after);
    const uncounted = found.length > crm.pageLimit ? -1 : -2;
    const page = found.slice(0, crm.pageLimit).map((record) => pick(record, asked.get('select')?.split(',') ?? []));
    return [200, { total: crm.counts ? found.length : uncounted, list: page }];
  }

  const server = createServer(async (request, response) => {
    const url = new URL(request.url ?? '', origin);
    crm.requests.push(url.pathname);
    const [status, body = '', headers] = (await crm.answer?.(url, request)) ?? list(url, request);
    response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  const crm = {
    origin,
    url: `${origin}/crm`,
    key: randomUUID() as string,
    pageLimit: 200,
    counts: true,
    opportunities: [] as Opportunity[],
    requests: [] as string[],
    answer: undefined as undefined | ((url: URL, request: IncomingMessage) => Promise<Answer | undefined>),
    stop: () => server.close().closeAllConnections(),
  };
  return crm;
}
