import { screen, waitFor } from '@testing-library/react-native';
import { useSession } from '@/lib/session';
import { queueOf } from '@/lib/sync/queues';
import { lineWith } from '@/test/fake-filing';
import { COMPANY, ME, signInAs } from '@/test/fake-server';
import { press, renderInApp } from '@/test/render';
import { ProfileScreen } from './profile-screen';

/** Unmounts the screen on sign-out, as the router's guard does. */
function GuardedProfile() {
  return useSession(({ user }) => user) && <ProfileScreen />;
}

beforeEach(() => signInAs());

test('sign-out is immediate when the sync queue is empty', async () => {
  renderInApp(<GuardedProfile />);
  await press('Sign out');
  await waitFor(() => expect(useSession.getState().user).toBeNull());
});

test('sign-out needs confirmation while the sync queue has records', async () => {
  queueOf({ userId: ME.id, companyId: COMPANY.id }).save('line', 'unsent', lineWith({ id: 'unsent' }));
  renderInApp(<GuardedProfile />);
  await press('Sign out');
  await screen.findByText('Sign out with unsent work?');
  expect(useSession.getState().user).toEqual(ME);

  await press('Sign out');
  await waitFor(() => expect(useSession.getState().user).toBeNull());
});
