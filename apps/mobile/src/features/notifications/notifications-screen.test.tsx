import { screen, waitFor } from '@testing-library/react-native';
import { joinColleagues } from '@/test/documents';
import { answer, requestsTo } from '@/test/fake-server';
import { renderInApp } from '@/test/render';
import { NotificationsScreen } from './notifications-screen';

test('viewing reads the notifications, and the new ones keep their mark meanwhile', async () => {
  await joinColleagues();
  let readUpTo = 1;
  const document = { id: 'fair', kind: 'claim', title: 'Shanghai trade fair', amount: '2480.00' };
  const common = {
    actorId: 'mei',
    personId: 'me',
    document,
    comment: null,
    params: {},
    createdAt: '2027-01-05T09:00:00.000Z',
  };
  const notice = (id, kind) => ({ ...common, id, kind, read: id <= readUpTo });
  answer('listNotifications', () => [notice(2, 'you_were_paid'), notice(1, 'filed_in_your_name')]);
  answer('readNotifications', ({ body }) => void (readUpTo = body.upToId));
  renderInApp(<NotificationsScreen />);

  await waitFor(() => expect(requestsTo('listNotifications')).toHaveLength(2));
  expect(readUpTo).toBe(2);
  expect(await screen.findByText('Mei Chen filed in your name')).toBeOnTheScreen();
  expect(screen.getByText('You were paid ¥2,480.00')).toBeOnTheScreen();
  expect(screen.getAllByText('New')).toHaveLength(1);
});
