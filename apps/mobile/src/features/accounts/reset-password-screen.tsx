import { api, MAIL_CODE_MINUTES } from '@defray/core';
import { pick } from 'es-toolkit';
import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useForm, useRefusalReason } from '@/components/form';
import { Button, EmptyState, goBack, Screen, Text, TextLink, useWide } from '@/components/ui';
import { useNextAddress } from '@/features/shell/detour';
import { ASKS_FOR_SERVER, client } from '@/lib/api';
import { resetPassword, useSession } from '@/lib/session';
import { EmailField, MailedCodeField, PasswordField, ServerField } from './account-fields';
import { prefillAccountForm, server, typedSoFar, useSignInOptions, useTypedServer } from './use-account-form';
import { WelcomeFrame } from './welcome';

export function ResetPasswordScreen() {
  const params = useNextAddress();
  const signedIn = useSession(({ user }) => user !== null);
  const [sentTo, setSentTo] = useState<string>();
  if (signedIn) return <Redirect href={{ pathname: '/sign-in', params }} />;
  return sentTo ? <CodeStep email={sentTo} onBack={() => setSentTo(undefined)} /> : <EmailStep onSent={setSentTo} />;
}

function Frame({ action, children }: { action: ReactNode; children: ReactNode }) {
  const { t } = useTranslation();
  const wide = useWide();
  return (
    <WelcomeFrame>
      <Screen title={t('accounts.reset.title')} width="narrow" back="/sign-in" footer={!wide && action}>
        {children}
        {wide && <View className="flex-row">{action}</View>}
      </Screen>
    </WelcomeFrame>
  );
}

function EmailStep({ onSent }: { onSent: (email: string) => void }) {
  const { t } = useTranslation();
  const { callAt, refusals } = useTypedServer();
  const sendsNoMail = useSignInOptions()?.sendsMail === false || refusals.includes('mail_not_set_up');
  const [defaultValues] = useState(pick(typedSoFar(), ['server', 'email']));
  const form = useForm({
    schema: api.sendResetCode.body.extend({ server }),
    defaultValues,
    onChange: prefillAccountForm,
    onSubmit: ({ server, email }, refuse) =>
      callAt(server, () => client.sendResetCode({ body: { email } }).then(() => onSent(email)), refuse),
  });

  if (sendsNoMail)
    return (
      <Frame
        action={
          <Button
            variant="secondary"
            label={t('accounts.reset.back')}
            onPress={() => goBack('/sign-in')}
            className="flex-1"
          />
        }
      >
        <View>
          <EmptyState
            icon="key-round"
            tone="info"
            title={t('accounts.reset.ask')}
            message={t('accounts.reset.askHint')}
          />
        </View>
      </Frame>
    );
  return (
    <form.AppForm>
      <Frame action={<form.Submit label={t('accounts.reset.send')} className="flex-1" />}>
        <Text tone="muted">{t('accounts.reset.intro')}</Text>
        <form.Refusal />
        {ASKS_FOR_SERVER && <form.AppField name="server">{() => <ServerField />}</form.AppField>}
        <form.AppField name="email">{() => <EmailField onSubmitEditing={() => form.handleSubmit()} />}</form.AppField>
      </Frame>
    </form.AppForm>
  );
}

function CodeStep({ email, onBack }: { email: string; onBack: () => void }) {
  const { t } = useTranslation();
  const reasonOf = useRefusalReason();
  const form = useForm({
    schema: api.resetPassword.body,
    defaultValues: { email, code: '', password: '' },
    onSubmit: (body, refuse) => resetPassword(body).catch((error: unknown) => refuse(reasonOf(error))),
  });
  return (
    <form.AppForm>
      <Frame action={<form.Submit label={t('accounts.reset.action')} className="flex-1" />}>
        <Text tone="muted">{t('accounts.reset.sent', { email, minutes: MAIL_CODE_MINUTES })}</Text>
        <form.Refusal />
        <form.AppField name="code">{() => <MailedCodeField />}</form.AppField>
        <form.AppField name="password">
          {() => <PasswordField isNew label={t('accounts.newPassword')} onSubmitEditing={() => form.handleSubmit()} />}
        </form.AppField>
        <TextLink label={t('accounts.sendAgain')} onPress={onBack} className="self-start" />
      </Frame>
    </form.AppForm>
  );
}
