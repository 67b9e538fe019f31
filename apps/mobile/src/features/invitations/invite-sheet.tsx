import { api, emailAddress } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet, useSheetForm } from '@/components/form/form-sheet';
import { Note, SectionHeader } from '@/components/ui';
import { DepartmentField, LeaderField, RolesField } from '@/features/members/member-fields';
import { useChange } from '@/lib/query';
import { useReach } from './use-reach';

/** Names and brackets around the addresses, as a mail program copies them, are passed over. */
const addressesIn = (text: string): string[] => text.normalize('NFKC').match(/[^\s,;、<>]*@[^\s,;、<>]*/g) ?? [text];

export function InviteSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { sendsMail = true } = useReach();
  const invite = useChange('invite');
  const emails = z
    .string()
    .trim()
    .min(1)
    .transform(addressesIn)
    .superRefine((addresses, { addIssue }) => {
      const value = addresses.find((address) => !emailAddress.safeParse(address).success);
      if (value) addIssue(t('refusals.cell_not_email', { value }));
    });
  const sheet = useSheetForm({
    schema: api.invite.body.extend({ emails }),
    defaultValues: { emails: '', roles: [], departmentId: null, leaderUserId: null },
    send: (body) => invite.mutateAsync({ body }),
    sent: t(sendsMail ? 'invitations.sent' : 'invitations.created'),
    onClose,
  });
  const { form } = sheet;
  return (
    <FormSheet
      {...sheet}
      title={t('invitations.byEmail')}
      submit={{ label: t(sendsMail ? 'invitations.send' : 'invitations.create') }}
    >
      {!sendsMail && <Note>{t('invitations.noMail')}</Note>}
      <form.AppField name="emails">
        {(field) => (
          <field.Text
            label={t('invitations.emails')}
            hint={t('invitations.emailsHint')}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            multiline
          />
        )}
      </form.AppField>
      <form.AppField name="departmentId">{() => <DepartmentField />}</form.AppField>
      <form.AppField name="leaderUserId">{() => <LeaderField />}</form.AppField>
      <SectionHeader title={t('members.rolesTitle')} />
      <form.AppField name="roles">{() => <RolesField />}</form.AppField>
    </FormSheet>
  );
}
