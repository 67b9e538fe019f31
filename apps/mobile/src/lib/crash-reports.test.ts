import Bugsnag from '@bugsnag/expo';
import { ME, signInAs } from '@/test/fake-server';
import { reportCrash, startCrashReports } from './crash-reports';

const mockSent = [];

// All of Bugsnag runs but its last step, the upload.
jest.mock('@bugsnag/delivery-expo', () => () => ({
  sendEvent: (payload) => mockSent.push(JSON.parse(JSON.stringify(payload))),
  sendSession: (payload) => mockSent.push(payload),
}));
jest.mock('expo-secure-store', () => ({ getItem: () => null, setItem: jest.fn(), setItemAsync: jest.fn() }));

test('without a key nothing starts; with one, a report has the user’s id and nothing else about anyone', async () => {
  startCrashReports();
  reportCrash(new Error('Unheard'));
  expect([Bugsnag.isStarted(), mockSent]).toEqual([false, []]);

  jest.spyOn(console, 'debug').mockImplementation();
  startCrashReports('0'.repeat(32));
  await signInAs();
  Bugsnag.leaveBreadcrumb('Opened the claim of Lin Wu');
  reportCrash(new Error('Lin Wu has left', { cause: { email: ME.email } }));
  reportCrash(new TypeError('undefined is not a function'));

  const [first, second] = mockSent.map(({ events }) => events[0]);
  expect(first).toMatchObject({ breadcrumbs: [], exceptions: [{ errorClass: 'Error' }, {}] });
  expect([first.user, first.device.id]).toEqual([{ id: ME.id }, undefined]);
  expect(second.exceptions[0].errorMessage).toBe('undefined is not a function');
  expect(JSON.stringify(mockSent)).not.toMatch(/Lin Wu|lin@/);
});
