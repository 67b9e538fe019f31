import { documentIn, type Screens } from '../screen';

const as = 'employee';
const TITLE = 'Ningbo port survey';
const thread = documentIn('mine', TITLE, '/chat');
const preferences = '/profile/notifications';

export const chat: Screens = {
  // Before the thread, since opening that reads it.
  'chat-unread': { as, path: '/' },
  'chat-inbox': { as: 'leader', path: '/inbox', prepare: ({ page }) => page.getByRole('searchbox').fill(TITLE) },
  chat: { as, path: thread },
  'chat-document': { as: 'leader', path: documentIn('inbox', TITLE) },
  'chat-ask': {
    as: 'leader',
    path: documentIn('inbox', 'Pump station repair'),
    prepare: ({ press, t }) => press(t('chat.ask')),
  },
  'chat-confidential': { as, path: thread, prepare: ({ press, t }) => press(t('chat.confidential')) },
  'chat-secret': {
    as,
    path: thread,
    async prepare({ page, press, t }) {
      // A real read would burn it for the next picture.
      await page.route('**/messages/*/read', (route) =>
        route.fulfill({ json: { text: 'Keep the tender to yourself.' } }),
      );
      await press(t('chat.secret.open'));
    },
  },
  'notification-denied': {
    // The browser stays denied, so no other picture is taken as this person.
    as: 'technician',
    path: '/',
    async prepare({ page, t }) {
      await page.addInitScript(() => Object.defineProperty(Notification, 'permission', { value: 'denied' }));
      await page.reload();
      await page.getByText(t('notifications.offer.text')).waitFor();
    },
  },
  'notification-link': {
    as: 'director',
    path: async (person) => `/open?company=${(await person.listCompanies()).items[0]?.id}&next=/inbox`,
  },
  'notification-preferences': { as, path: preferences },
  'notification-topic': {
    as,
    path: preferences,
    prepare: ({ press, t }) => press(t('notifications.topics.reminders.name')),
  },
  'notification-phone': { as, path: preferences, prepare: ({ press, t }) => press(t('notifications.phone.add')) },
  'notification-deliveries': { as: 'admin', path: '/settings/deliveries' },
};
