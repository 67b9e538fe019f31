import { refusalOfAccountNumber } from '@defray/core';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { BoundText } from '@/components/form/fields';

export function checkAccountNumber({ number }: { number: string }, context: z.RefinementCtx) {
  const refusal = refusalOfAccountNumber(number, 'number');
  if (refusal) context.addIssue({ code: 'custom', path: ['number'], message: `refusals.${refusal.code}` });
}

export function AccountNumberField({ autoFocus }: { autoFocus: boolean }) {
  const { t } = useTranslation();
  return (
    <BoundText
      label={t('bankAccounts.number')}
      hint={t('bankAccounts.numberHint')}
      autoFocus={autoFocus}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
    />
  );
}
