import { api } from '@defray/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useForm, useRefusalReason } from '@/components/form';
import { ApiError, ASKS_FOR_SERVER, readServerAddress, serverAddress, setServerAddress } from '@/lib/api';
import { signIn, signUp } from '@/lib/session';

const server = z.string().trim().min(1).transform(readServerAddress).pipe(z.string('accounts.serverInvalid'));

const SCHEMAS = {
  signIn: api.signIn.body.extend({ server, displayName: z.string() }),
  signUp: api.signUp.body.extend({ server }),
};

export type AccountMode = keyof typeof SCHEMAS;

/** Someone who began on the wrong form finds these on the other. Never the password. */
const typed: { server?: string; email?: string } = {};

export function useAccountForm(mode: AccountMode) {
  const { t } = useTranslation();
  const reasonOf = useRefusalReason();
  const [defaultValues] = useState({ server: serverAddress(), displayName: '', email: '', password: '', ...typed });
  return useForm({
    schema: SCHEMAS[mode],
    defaultValues,
    onChange: ({ server, email }) => Object.assign(typed, { server, email }),
    async onSubmit({ server, displayName, ...credentials }, refuse) {
      if (ASKS_FOR_SERVER) setServerAddress(server);
      try {
        await (mode === 'signUp' ? signUp({ ...credentials, displayName }) : signIn(credentials));
        Object.assign(typed, { server, email: '' });
      } catch (error) {
        const unanswered = ASKS_FOR_SERVER && error instanceof ApiError && error.kind !== 'refusal';
        refuse(unanswered ? { field: 'server', message: t('accounts.serverSilent') } : reasonOf(error));
      }
    },
  });
}
