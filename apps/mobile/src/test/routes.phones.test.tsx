import { readdirSync } from 'node:fs';
import path from 'node:path';
import { api, DOCUMENT_KINDS, REPORT_NAMES } from '@defray/core';
import { router } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { queryClient } from '@/lib/query';
import { useSession } from '@/lib/session';
import { ME, signInAs } from './fake-server';
import { answerEveryCall, documentId, SAMPLE_ID, sampleOf } from './sample-replies';

jest.unmock('expo-router');
jest.mock('#push-gateway', () => () => ({ register: () => () => {}, onMessage: () => () => {} }));
jest.mock('@/lib/live/stream', () => ({ followEvents: () => () => {}, onLiveEvent: () => () => {} }));
jest.mock('expo-notifications', () => ({ getPermissionsAsync: async () => ({ granted: false }) }));
jest.mock('expo-image-picker', () => ({ getPendingResultAsync: async () => null }));

const APP = path.join(__dirname, '../app');

const SIGNED_OUT = ['/sign-in', '/sign-up', '/forgot-password'];

const tabs = (route, ...names) => [route, ...names.map((name) => `${route}?tab=${name}`)];

/** For a route that needs more than any id, or has more than one thing to show. */
const ADDRESSES = {
  '/advances/[id]': [`/advances/${documentId('advance', 'draft')}`],
  '/cashier': tabs('/cashier', 'advances', 'vendors'),
  '/claims/[id]': [`/claims/${documentId('claim', 'draft')}`],
  '/documents/[id]': DOCUMENT_KINDS.map((kind) => `/documents/${documentId(kind, 'paid')}`),
  '/flights': [`/flights?trip=${documentId('travel_request', 'draft')}`],
  '/join': ['/join?code=SAMPLE'],
  '/journal': tabs('/journal', 'batches', 'closing'),
  '/open': [`/open?company=${SAMPLE_ID}&next=/notifications`],
  '/policy/[version]': ['/policy/1'],
  '/reports': REPORT_NAMES.map((name) => `/reports?report=${name}`),
  '/settings/chart': tabs('/settings/chart', 'subjects'),
  '/travel-requests/[id]': [`/travel-requests/${documentId('travel_request', 'draft')}`],
};

const addresses = readdirSync(APP, { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => `/${file.replaceAll(path.sep, '/')}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/')
  .flatMap((route) => ADDRESSES[route] ?? route.replace(/\[\w+]/g, SAMPLE_ID));

/** Each text on the screen, with the kind of view that holds it. */
const textsIn = (node, parent) =>
  typeof node === 'string'
    ? [{ text: node, parent }]
    : (node.children ?? []).flatMap((child) => textsIn(child, node.type));

async function settle() {
  do await act(() => jest.advanceTimersByTimeAsync(50));
  while (queryClient.isFetching());
}

test.each(addresses)('%s shows its content', async (initialUrl) => {
  const complaints = jest.spyOn(console, 'error');
  answerEveryCall();
  await signInAs({ ...ME, id: SAMPLE_ID }, sampleOf(api.listCompanies.reply).items[0]);
  if (SIGNED_OUT.includes(initialUrl)) useSession.setState({ user: null, company: null });

  renderRouter(APP, { initialUrl });
  await settle();
  await settle();

  const texts = textsIn({ children: [screen.toJSON()].flat() });
  expect(screen.getAllByRole('heading')).not.toHaveLength(0);
  expect(screen.queryAllByLabelText('Loading')).toHaveLength(0);
  // A browser draws text anywhere. A phone draws it only inside `Text`.
  expect(texts.filter(({ parent }) => parent !== 'Text')).toEqual([]);
  expect(texts.filter(({ text }) => /undefined|NaN|\{\{|^\w+(\.[a-z]\w+)+$|^This did not load/.test(text))).toEqual([]);
  expect(screen.queryAllByText('There is no page at this address')).toHaveLength(initialUrl === '/+not-found' ? 1 : 0);
  expect(complaints.mock.calls.splice(0)).toEqual([]);
});

test.each([
  ['/notifications', ['/notifications', '/']],
  [`/open?company=${SAMPLE_ID}&next=/notifications`, ['/notifications', '/']],
  [`/open?company=${SAMPLE_ID}`, ['/']],
])('going back after a start at %s ends at Home', async (initialUrl, path) => {
  answerEveryCall();
  await signInAs({ ...ME, id: SAMPLE_ID }, sampleOf(api.listCompanies.reply).items[0]);
  const { getPathname } = renderRouter(APP, { initialUrl });
  await settle();
  await settle();

  const visited = [getPathname()];
  while (router.canGoBack() && visited.length < 5) {
    act(() => router.back());
    await settle();
    visited.push(getPathname());
  }
  expect(visited).toEqual(path);
});
