import { MIN_PASSWORD_LENGTH } from '@defray/core';
import { Redirect, router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { revealField } from '@/components/form';
import { IconButton, Screen, Text, TextLink, useWide } from '@/components/ui';
import { useNextAddress } from '@/features/shell/detour';
import { ASKS_FOR_SERVER } from '@/lib/api';
import { useSession } from '@/lib/session';
import { LanguageChip } from './language-chip';
import { type AccountMode, useAccountForm } from './use-account-form';
import { Welcome, WelcomeFrame } from './welcome';

const OTHER_FORM = { signIn: '/sign-up', signUp: '/sign-in' };
const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

export const SignInScreen = () => <AccountScreen mode="signIn" />;

export const SignUpScreen = () => <AccountScreen mode="signUp" />;

function AccountScreen({ mode }: { mode: AccountMode }) {
  const { t } = useTranslation();
  const wide = useWide();
  const params = useNextAddress();
  const signedIn = useSession(({ user }) => user !== null);
  const form = useAccountForm(mode);
  const [passwordShown, setPasswordShown] = useState(false);

  if (signedIn) return <Redirect href={{ pathname: '/companies', params }} />;

  const isNew = mode === 'signUp';
  const leadsTo = (name: string) =>
    ({
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => revealField(form.formId, name),
    }) as const;
  const submit = (
    <form.AppForm>
      <form.Submit label={t(`accounts.${mode}.action`)} className={wide ? 'mt-1' : 'flex-1'} />
    </form.AppForm>
  );

  return (
    <WelcomeFrame>
      <Screen title={t(`accounts.${mode}.action`)} width="narrow" actions={<LanguageChip />} footer={!wide && submit}>
        {!wide && <Welcome />}
        <form.AppForm>
          <form.Refusal />
        </form.AppForm>
        {ASKS_FOR_SERVER && (
          <form.AppField name="server">
            {(field) => (
              <field.Text
                label={t('accounts.server')}
                hint={t('accounts.serverHint')}
                placeholder="expenses.example.com"
                inputMode="url"
                {...VERBATIM}
                {...leadsTo(isNew ? 'displayName' : 'email')}
              />
            )}
          </form.AppField>
        )}
        {isNew && (
          <form.AppField name="displayName">
            {(field) => (
              <field.Text label={t('accounts.name')} autoComplete="name" autoCapitalize="words" {...leadsTo('email')} />
            )}
          </form.AppField>
        )}
        <form.AppField name="email">
          {(field) => (
            <field.Text
              label={t('accounts.email')}
              inputMode="email"
              autoComplete="email"
              {...VERBATIM}
              {...leadsTo('password')}
            />
          )}
        </form.AppField>
        <form.AppField name="password">
          {(field) => (
            <field.Text
              label={t('accounts.password')}
              hint={isNew ? t('accounts.passwordHint', { count: MIN_PASSWORD_LENGTH }) : undefined}
              secureTextEntry={!passwordShown}
              autoComplete={isNew ? 'new-password' : 'current-password'}
              enterKeyHint="go"
              onSubmitEditing={() => form.handleSubmit()}
              trailing={
                <IconButton
                  icon={passwordShown ? 'eye-off' : 'eye'}
                  tone="muted"
                  label={t(passwordShown ? 'accounts.hide' : 'accounts.show')}
                  onPress={() => setPasswordShown(!passwordShown)}
                  className="-mr-2"
                />
              }
              {...VERBATIM}
            />
          )}
        </form.AppField>
        {wide && submit}
        <View className="flex-row flex-wrap items-center justify-center gap-x-1.5">
          <Text variant="secondary">{t(`accounts.${mode}.otherQuestion`)}</Text>
          <TextLink
            label={t(`accounts.${isNew ? 'signIn' : 'signUp'}.action`)}
            onPress={() => router.replace({ pathname: OTHER_FORM[mode], params })}
          />
        </View>
      </Screen>
    </WelcomeFrame>
  );
}
