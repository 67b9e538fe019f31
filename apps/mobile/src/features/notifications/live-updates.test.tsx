import { act, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { router, usePathname } from 'expo-router';
import { answer, ME, refusal, requestsTo, signInAs } from '@/test/fake-server';
import { renderInApp } from '@/test/render';
import { LiveUpdates } from './live-updates';

usePathname.mockReturnValue('/chat/open');
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  // What Android 13 answers before it has asked the user.
  getPermissionsAsync: async () => ({ status: 'denied', granted: false, canAskAgain: true }),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(async () => {}),
  dismissNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));

test('the stream renews its token and reconnects, and its events become notifications that open the right company', async () => {
  const streams = [];
  globalThis.fetch = async (_url, { headers, signal }) => {
    if (headers.Authorization !== 'Bearer renewed') {
      return {
        ok: false,
        status: 401,
        headers: { 'content-type': 'application/json' },
        json: async () => refusal('unauthenticated'),
      };
    }
    return {
      ok: true,
      status: 200,
      headers: {},
      body: new ReadableStream({ start: (source) => void streams.push({ source, signal }) }),
    };
  };
  const emit = (event) =>
    act(async () => streams.at(-1).source.enqueue(new TextEncoder().encode(`data: ${JSON.stringify(event)}\n\n`)));
  await signInAs();
  answer('refresh', { user: ME, accessToken: 'renewed', refreshToken: 'next' });
  answer('getPreferences', { language: 'zh-CN' });
  const app = renderInApp(<LiveUpdates />);

  await waitFor(() => expect(streams).toHaveLength(1));
  streams[0].source.close();
  await waitFor(() => expect(streams).toHaveLength(2), { timeout: 5000 });
  await emit({ type: 'ready' });
  await waitFor(() => expect(requestsTo('addPushToken')[0].body.token).toMatch(/^local:/));
  expect(requestsTo('updatePreferences')).toMatchObject([{ body: { language: 'en' } }]);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();

  const companyId = '11111111-1111-4111-8111-111111111111';
  const push = { type: 'push', companyId, tag: 'fair', title: '王芳发来消息', body: 'Trade fair', path: '/chat/fair' };
  await emit({ type: 'changed', companyId, subject: 'document', id: 'fair' });
  await emit({ ...push, path: '/chat/open' });
  await emit(push);
  await emit({ type: 'cleared', tag: 'fair' });
  await waitFor(() => expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('fair'));
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalled();
  const shown = Notifications.scheduleNotificationAsync.mock.calls.flat();
  expect(shown).toMatchObject([{ identifier: 'fair', content: { title: '王芳发来消息', data: push } }]);

  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0]({ notification: { request: shown[0] } });
  expect(router.push).toHaveBeenCalledWith({ pathname: '/open', params: { company: companyId, next: '/chat/fair' } });
  app.unmount();
  expect(streams[1].signal.aborted).toBe(true);
  streams[1].source.close();
});
