import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { useLocalSearchParams } from 'expo-router';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { queryClient } from '@/lib/query';
import { storage } from '@/lib/storage';
import { aClaim, anEvent, joinColleagues } from '@/test/documents';
import { answer, requestsTo } from '@/test/fake-server';
import { renderInApp } from '@/test/render';
import { ChatScreen } from './chat-screen';
import { useOutgoing } from './outgoing';
import { threadItems } from './thread-items';

useLocalSearchParams.mockReturnValue({ id: 'fair' });
jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(async () => {}),
  allowScreenCaptureAsync: jest.fn(async () => {}),
}));

const aMessage = (position, changes) => ({
  ...{ id: `message ${position}`, docId: 'fair', position, senderId: 'mei', text: null, readerIds: ['me'], readBy: [] },
  createdAt: '2027-01-05T20:00:00.000Z',
  ...changes,
});

const keptOnDevice = () =>
  JSON.stringify([
    storage.getAllKeys().map((key) => storage.getString(key)),
    queryClient.getQueriesData({}),
    queryClient
      .getMutationCache()
      .getAll()
      .map(({ state }) => state),
  ]);

async function openChat(messages) {
  await joinColleagues();
  useOutgoing.setState({ messages: [] });
  answer('getDocument', aClaim({ id: 'fair' }));
  answer('listMessages', () => [...messages]);
  renderInApp(<ChatScreen />);
}

async function say(text) {
  fireEvent.changeText(await screen.findByLabelText('Message'), text);
  await act(() => fireEvent.press(screen.getByRole('button', { name: 'Send' })));
}

test('a failed message is kept on the device and goes again under the same id, but a confidential one is not kept', async () => {
  const messages = [];
  await openChat(messages);
  await say('In the open');
  await screen.findByText('Not sent');
  expect(keptOnDevice()).toContain('In the open');

  answer('postMessage', ({ body }) => messages.push(aMessage(1, { ...body, senderId: 'me' })));
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await waitFor(() => expect(useOutgoing.getState().messages).toEqual([]));
  const [first, again] = requestsTo('postMessage');
  expect(again.body).toEqual(first.body);
  expect(screen.getAllByText('In the open')).toHaveLength(1);

  answer('postMessage', () => Promise.reject(new Error()));
  fireEvent.press(screen.getByRole('button', { name: 'Confidential' }));
  await say('Between us');
  await screen.findByText('Not sent');
  expect(keptOnDevice()).not.toContain('Between us');
});

test('screenshots are blocked before a confidential message is read, and until it is closed', async () => {
  await openChat([aMessage(1, { confidential: true, sealed: true })]);
  answer('readMessage', () => ({ text: `Blocked ${preventScreenCaptureAsync.mock.calls.length} time` }));
  fireEvent.press(await screen.findByRole('button', { name: /tap to read once/ }));
  expect(await screen.findByText('Blocked 1 time')).toBeOnTheScreen();
  expect([allowScreenCaptureAsync.mock.calls, keptOnDevice().includes('Blocked')]).toEqual([[], false]);

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await waitFor(() => expect(allowScreenCaptureAsync).toHaveBeenCalled());
  expect(requestsTo('readMessage')).toHaveLength(1);
});

describe('a confidential image', () => {
  const imageData = 'data:image/jpeg;base64,AQ==';

  async function openImage() {
    await openChat([aMessage(1, { confidential: true, sealed: true })]);
    answer('readMessage', { imageData });
    fireEvent.press(await screen.findByRole('button', { name: /tap to read once/ }));
  }

  test('has zoom controls', async () => {
    await openImage();
    expect(await screen.findByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
  });

  test('bypasses the image cache', async () => {
    await openImage();
    await screen.findByRole('button', { name: 'Zoom in' });
    expect(screen.UNSAFE_getByType(Image).props).toMatchObject({ source: { uri: imageData }, cachePolicy: 'none' });
  });
});

test('days are the device’s own, and decisions stand among the messages that are loaded', () => {
  const at = (time) => `2027-01-06T${time}:00.000Z`;
  const parts = {
    messages: [aMessage(9, { createdAt: at('08:30') }), aMessage(8, { createdAt: at('07:30') })],
    timeline: [anEvent(1, 'submitted', 'me', { at: at('07:00') }), anEvent(2, 'approved', 'mei', { at: at('07:45') })],
    outgoing: [],
  };
  const typesOf = (hasEarlier) =>
    threadItems({ ...parts, hasEarlier })
      .map(({ type }) => type)
      .join(' ');
  expect(typesOf(true)).toBe('day message event day message');
  expect(typesOf(false)).toBe('day event message event day message');
});
