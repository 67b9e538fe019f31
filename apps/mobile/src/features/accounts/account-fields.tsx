import { MAIL_CODE_LENGTH, MIN_PASSWORD_LENGTH } from '@defray/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BoundText } from '@/components/form/fields';
import { IconButton, type TextFieldProps } from '@/components/ui';

type Props = Partial<TextFieldProps>;

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

export function ServerField(props: Props) {
  const { t } = useTranslation();
  return (
    <BoundText
      label={t('accounts.server')}
      hint={t('accounts.serverHint')}
      placeholder="expenses.example.com"
      inputMode="url"
      {...VERBATIM}
      {...props}
    />
  );
}

export function EmailField(props: Props) {
  const { t } = useTranslation();
  return <BoundText label={t('accounts.email')} inputMode="email" autoComplete="email" {...VERBATIM} {...props} />;
}

export function PasswordField({ isNew, ...props }: Props & { isNew?: boolean }) {
  const { t } = useTranslation();
  const [isShown, setShown] = useState(false);
  return (
    <BoundText
      label={t('accounts.password')}
      hint={isNew ? t('accounts.passwordHint', { count: MIN_PASSWORD_LENGTH }) : undefined}
      secureTextEntry={!isShown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          icon={isShown ? 'eye-off' : 'eye'}
          tone="muted"
          label={t(isShown ? 'accounts.hide' : 'accounts.show')}
          onPress={() => setShown(!isShown)}
          className="-mr-2"
        />
      }
      {...VERBATIM}
      {...props}
    />
  );
}

export function MailedCodeField() {
  const { t } = useTranslation();
  return (
    <BoundText
      label={t('accounts.code')}
      hint={t('accounts.codeHint', { digits: MAIL_CODE_LENGTH })}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
    />
  );
}

export function InviteCodeField(props: Props) {
  const { t } = useTranslation();
  return (
    <BoundText
      label={t('companies.inviteCode')}
      hint={t('companies.join.where')}
      autoCapitalize="characters"
      autoCorrect={false}
      autoComplete="off"
      {...props}
    />
  );
}
