import { api, blankReading, REFUSALS } from '@defray/core';
import type { BrowserContext, Route } from '@playwright/test';
import type { Variant } from './variants';

const isCall = ({ protocol, pathname }: URL) => protocol === 'http:' && !/^\/app(\/|$)/.test(pathname);

function refuse(route: Route) {
  if (route.request().url().includes(api.getHealth.path)) return route.continue();
  const code = 'database_unavailable';
  const [status, detail] = REFUSALS[code];
  return route.fulfill({ status, json: { type: 'about:blank', title: detail, status, detail, code } });
}

/** Reading a photo keeps a core busy for seconds, and changes no picture. */
async function skipPhotos(route: Route) {
  const file = await route.fetch({
    url: route
      .request()
      .url()
      .replace(/\/reading$/, ''),
  });
  const isPhoto = file.headers()['content-type']?.startsWith('image/');
  return isPhoto ? route.fulfill({ json: { ...blankReading('receipt'), pages: 1 } }) : route.continue();
}

/** Makes the server answer as it would in this state. */
export async function arrangeNetwork(context: BrowserContext, state: Variant['state']): Promise<void> {
  if (state === 'offline') await context.route(isCall, (route) => route.abort('internetdisconnected'));
  else if (state === 'error') await context.route(isCall, refuse);
  else await context.route('**/files/*/reading', skipPhotos);
}
