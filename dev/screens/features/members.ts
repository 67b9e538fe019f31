import { joinPathOf } from '@defray/core';
import type { Screens } from '../screen';

const STAFF_LIST = `Name,Email,Department,Leader,Roles
Hana Sato,hana@lanting.example,Sales / Japan,王芳,Leader
Leo Martin,leo@lanting.example,Sales / Japan,Hana Sato,
Lin Wu,lin@lanting.example,Field service,,`;

export const members: Screens = {
  'members-several': {
    as: 'admin',
    path: '/settings/members',
    async prepare({ page, press, t }) {
      await press(t('members.several.select'));
      for (const name of ['Ana Silva', 'Carl Berg']) await page.getByRole('checkbox', { name }).click();
      await press(t('members.several.change_other').replace('{{count}}', '2'));
    },
  },
  'members-invited': { as: 'admin', path: '/settings/members?tab=invited' },
  'members-invitation': {
    as: 'admin',
    path: '/settings/members?tab=invited',
    prepare: ({ press }) => press('Noor Rahman'),
  },
  'members-invite': { as: 'admin', path: '/settings/invite' },
  'members-invite-by-email': {
    as: 'admin',
    path: '/settings/invite',
    prepare: ({ press, t }) => press(t('invitations.byEmail')),
  },
  'members-import': {
    as: 'admin',
    path: '/settings/import-staff',
    async prepare({ page, press, t }) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(t('imports.pick'))]);
      await chooser.setFiles({ name: 'staff.csv', mimeType: 'text/csv', buffer: Buffer.from(STAFF_LIST) });
      await page.getByText('Leo Martin').waitFor();
    },
  },
  'members-join': {
    as: 'admin',
    path: async (admin) => joinPathOf(String((await admin.listCompanies()).items[0]?.inviteCode)),
  },
  'settings-company': { as: 'admin', path: '/settings/company' },
  'settings-audit': { as: 'accountant', path: '/settings/audit' },
  'profile-account': { as: 'employee', path: '/profile/account' },
  'profile-delete': {
    as: 'employee',
    path: '/profile/account',
    prepare: ({ press, t }) => press(t('profile.account.delete')),
  },
  'profile-leave': { as: 'employee', path: '/profile/leave' },
  'sign-in-forgotten': { path: '/forgot-password' },
};
