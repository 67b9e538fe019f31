import { api, describeRefusal, REFUSALS, successStatusOf } from '@defray/core';
import { setServerAddress } from '@/lib/api';
import { http } from '@/lib/api/transport';
import { queryClient } from '@/lib/query';
import { useSession } from '@/lib/session';
import { saveTokens } from '@/lib/session/tokens';
import { storage } from '@/lib/storage';
import { stopQueues } from '@/lib/sync/queues';

const handlers = new Map();

/** Every request so far, as `{ name, params, query, body, headers }`. */
export const requests = [];

export const requestsTo = (name) => requests.filter((request) => request.name === name);

/** Answers a route with a value, or with what a function returns. An array is sent as a page. */
export const answer = (name, reply) => handlers.set(name, typeof reply === 'function' ? reply : () => reply);

/** Thrown by an answer, this refuses the request. Any other error is a network fault, as is a route with no answer. */
export function refusal(code, more = {}) {
  const [status] = REFUSALS[code];
  return { type: 'about:blank', title: code, status, code, detail: describeRefusal({ code, ...more }), ...more };
}

export const ME = { id: 'me', email: 'lin@example.com', displayName: 'Lin Wu' };

export const COMPANY = {
  id: 'company',
  name: 'Harbor Instruments',
  homeCurrency: 'CNY',
  timeZone: 'Asia/Shanghai',
  legalName: '',
  taxId: '',
  delegatesOnly: false,
  confirmChargeTo: false,
  cardAmounts: false,
  inviteCode: null,
  roles: ['employee'],
  createdAt: '2027-01-01T00:00:00.000Z',
};

export async function signInAs(user = ME, company = COMPANY) {
  await saveTokens({ user, accessToken: `access-${user.id}`, refreshToken: `refresh-${user.id}` });
  useSession.setState({ user, company });
}

function match({ method, url }) {
  for (const [name, route] of Object.entries(api)) {
    const found = new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(url);
    if (found && route.method === method.toUpperCase()) return { name, params: { ...found.groups } };
  }
  throw new Error(`No route for ${method} ${url}`);
}

http.defaults.adapter = async (config) => {
  const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
  const request = { ...match(config), query: config.params, body, headers: config.headers.toJSON() };
  requests.push(request);
  const respond = (status, data) => ({ status, data, config, headers: { 'content-type': 'application/json' } });
  const cancelled = new Promise((_, reject) => config.signal.addEventListener('abort', () => reject(new Error())));
  try {
    const reply = await Promise.race([handlers.get(request.name)(request, config), cancelled]);
    return respond(
      successStatusOf(api[request.name]),
      Array.isArray(reply) ? { items: reply, nextCursor: null } : reply,
    );
  } catch (error) {
    if (error.status) return respond(error.status, error);
    throw error;
  }
};

beforeEach(() => {
  handlers.clear();
  requests.length = 0;
  storage.clearAll();
  queryClient.clear();
  setServerAddress('https://defray.example.com');
});

afterEach(stopQueues);
