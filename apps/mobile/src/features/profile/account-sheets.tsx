import { type Account, api } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { FormSheet, useSheetForm } from '@/components/form/form-sheet';
import { Banner, Note } from '@/components/ui';
import { MailedCodeField, PasswordField } from '@/features/accounts/account-fields';
import { client } from '@/lib/api';
import { useChange } from '@/lib/query';
import { noteName, signOut } from '@/lib/session';

export type AccountSheetProps = { account: Account; onClose: () => void; onSendCode: () => unknown };

export function NameSheet({ account: { displayName }, onClose }: AccountSheetProps) {
  const { t } = useTranslation();
  const rename = useChange('renameAccount');
  const sheet = useSheetForm({
    schema: api.renameAccount.body,
    defaultValues: { displayName },
    send: (body) => rename.mutateAsync({ body }).then(noteName),
    sent: t('common.saved'),
    onClose,
  });
  return (
    <FormSheet {...sheet} title={t('profile.account.changeName')}>
      <sheet.form.AppField name="displayName">
        {(field) => (
          <field.Text
            label={t('accounts.name')}
            hint={t('profile.account.nameHint')}
            autoComplete="name"
            autoCapitalize="words"
          />
        )}
      </sheet.form.AppField>
    </FormSheet>
  );
}

export function EmailSheet({ account: { email }, onSendCode, onClose }: AccountSheetProps) {
  const { t } = useTranslation();
  const verify = useChange('verifyEmail');
  const sheet = useSheetForm({
    schema: api.verifyEmail.body,
    defaultValues: { code: '' },
    send: (body) => verify.mutateAsync({ body }),
    sent: t('profile.account.confirmed'),
    onClose,
  });
  return (
    <FormSheet
      {...sheet}
      title={t('profile.account.confirmEmail')}
      subtitle={t('profile.account.codeSent', { email })}
      submit={{ label: t('profile.account.confirm') }}
      other={{ label: t('accounts.sendAgain'), onPress: onSendCode }}
    >
      <sheet.form.AppField name="code">{() => <MailedCodeField />}</sheet.form.AppField>
    </FormSheet>
  );
}

export function PasswordSheet({ onClose }: AccountSheetProps) {
  const { t } = useTranslation();
  const change = useChange('changePassword');
  const sheet = useSheetForm({
    schema: api.changePassword.body,
    defaultValues: { currentPassword: '', password: '' },
    send: (body) => change.mutateAsync({ body }),
    sent: t('profile.account.passwordChanged'),
    onClose,
  });
  const { form } = sheet;
  return (
    <FormSheet {...sheet} title={t('profile.account.changePassword')}>
      <form.AppField name="currentPassword">
        {() => <PasswordField label={t('accounts.currentPassword')} />}
      </form.AppField>
      <form.AppField name="password">{() => <PasswordField isNew label={t('accounts.newPassword')} />}</form.AppField>
      <Note>{t('profile.account.passwordEffect')}</Note>
    </FormSheet>
  );
}

export function DeleteAccountSheet({ account: { email }, onClose }: AccountSheetProps) {
  const { t } = useTranslation();
  const sheet = useSheetForm({
    schema: api.deleteAccount.body,
    defaultValues: { currentPassword: '' },
    // Not through `useChange`, since nothing can be read again afterwards.
    send: (body) => client.deleteAccount({ body }).then(signOut),
    sent: t('profile.account.deleted'),
    onClose,
  });
  return (
    <FormSheet
      {...sheet}
      title={t('profile.account.delete')}
      subtitle={email}
      submit={{ label: t('profile.account.deleteForGood'), variant: 'danger' }}
    >
      <Banner tone="danger">{t('profile.account.deleteEffect')}</Banner>
      <Note>{t('profile.account.deleteKeeps')}</Note>
      <sheet.form.AppField name="currentPassword">{() => <PasswordField />}</sheet.form.AppField>
    </FormSheet>
  );
}
