import { joinPathOf } from '@defray/core';
import { Redirect, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { revealField } from '@/components/form';
import { Screen, Text, TextLink, useWide } from '@/components/ui';
import { useNextAddress } from '@/features/shell/detour';
import { ASKS_FOR_SERVER } from '@/lib/api';
import { useSession } from '@/lib/session';
import { EmailField, InviteCodeField, PasswordField, ServerField } from './account-fields';
import { LanguageChip } from './language-chip';
import { type AccountMode, useAccountForm } from './use-account-form';
import { Welcome, WelcomeFrame } from './welcome';

const OTHER_FORM = { signIn: '/sign-up', signUp: '/sign-in' };

export const SignInScreen = () => <AccountScreen mode="signIn" />;

export const SignUpScreen = () => <AccountScreen mode="signUp" />;

function AccountScreen({ mode }: { mode: AccountMode }) {
  const { t } = useTranslation();
  const wide = useWide();
  const params = useNextAddress();
  const signedIn = useSession(({ user }) => user !== null);
  const linkedCode = /^\/join\?code=(\w+)/.exec(params.next ?? '')?.[1];
  const { form, asksForCode } = useAccountForm(mode, linkedCode);

  if (signedIn) {
    const code = linkedCode ?? form.getFieldValue('inviteCode').trim();
    return <Redirect href={code ? joinPathOf(code) : { pathname: '/companies', params }} />;
  }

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
            {() => <ServerField {...leadsTo(isNew ? 'displayName' : 'email')} />}
          </form.AppField>
        )}
        {asksForCode && (
          <form.AppField name="inviteCode">{() => <InviteCodeField {...leadsTo('displayName')} />}</form.AppField>
        )}
        {isNew && (
          <form.AppField name="displayName">
            {(field) => (
              <field.Text label={t('accounts.name')} autoComplete="name" autoCapitalize="words" {...leadsTo('email')} />
            )}
          </form.AppField>
        )}
        <form.AppField name="email">{() => <EmailField {...leadsTo('password')} />}</form.AppField>
        <form.AppField name="password">
          {() => <PasswordField isNew={isNew} enterKeyHint="go" onSubmitEditing={() => form.handleSubmit()} />}
        </form.AppField>
        {!isNew && (
          <TextLink
            label={t('accounts.reset.forgot')}
            onPress={() => router.push({ pathname: '/forgot-password', params })}
            className="-my-2 self-end"
          />
        )}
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
