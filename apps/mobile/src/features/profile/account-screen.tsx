import type { Account } from '@defray/core';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pending } from '@/components/pending';
import { Badge, Button, IconTile, Panel, Row, Screen, toast } from '@/components/ui';
import { PhoneSheet } from '@/features/notifications/phone-sheet';
import { useChange, useRoute } from '@/lib/query';
import { useSession } from '@/lib/session';
import { toastError } from '@/lib/toast-error';
import { DeleteAccountSheet, EmailSheet, NameSheet, PasswordSheet } from './account-sheets';
import { Devices } from './devices';

const SHEETS = {
  name: NameSheet,
  email: EmailSheet,
  phone: PhoneSheet,
  password: PasswordSheet,
  delete: DeleteAccountSheet,
};

/** Also reached from the company picker, by someone who is in no company. */
export function AccountScreen() {
  const { t } = useTranslation();
  const { user, company } = useSession();
  const { data: account, error, refetch } = useRoute('getAccount', {}, { enabled: user !== null });
  if (!user) return <Redirect href="/sign-in" />;
  return (
    <Screen
      title={t('profile.account.title')}
      subtitle={t('profile.account.scope')}
      back={company ? '/profile' : '/companies'}
    >
      {account && <Details account={account} />}
      {!account && <Pending error={error} onRetry={refetch} />}
    </Screen>
  );
}

function Details({ account }: { account: Account }) {
  const { t } = useTranslation();
  const { phone, available } = useRoute('getPreferences').data ?? {};
  const sending = useChange('sendEmailCode');
  const [open, setOpen] = useState<keyof typeof SHEETS>();
  const OpenSheet = open && SHEETS[open];
  const opens = (sheet: keyof typeof SHEETS) => ({ chevron: true, onPress: () => setOpen(sheet) });

  const sendCode = () =>
    sending
      .mutateAsync({})
      .then(
        () => (open ? toast(t('profile.account.codeSent', { email: account.email })) : setOpen('email')),
        toastError,
      );

  return (
    <>
      <Panel>
        <Row
          leading={<IconTile name="user" tone="violet" />}
          overline={t('accounts.name')}
          title={account.displayName}
          {...opens('name')}
        />
        <Row
          leading={<IconTile name="mail" tone="info" />}
          overline={t('accounts.email')}
          title={account.email}
          badge={account.emailVerified && <Badge tone="accent" icon="check" label={t('profile.account.confirmed')} />}
          {...(!account.emailVerified &&
            available?.email && {
              badge: <Badge tone="warning" label={t('profile.account.confirm')} />,
              chevron: true,
              disabled: sending.isPending,
              onPress: sendCode,
            })}
        />
        {available && (
          <Row
            leading={<IconTile name="smartphone" tone={available.sms ? 'accent' : 'muted'} />}
            {...(available.sms
              ? {
                  overline: t('notifications.phone.title'),
                  title: phone ?? t('notifications.phone.add'),
                  ...opens('phone'),
                }
              : { title: t('notifications.phone.title'), subtitle: t('refusals.sms_not_set_up') })}
          />
        )}
        <Row
          leading={<IconTile name="key-round" tone="warning" />}
          title={t('profile.account.changePassword')}
          {...opens('password')}
        />
      </Panel>
      <Devices />
      <Button
        variant="danger"
        icon="trash"
        label={t('profile.account.delete')}
        onPress={() => setOpen('delete')}
        className="mt-4"
      />
      {OpenSheet && <OpenSheet account={account} onSendCode={sendCode} onClose={() => setOpen(undefined)} />}
    </>
  );
}
