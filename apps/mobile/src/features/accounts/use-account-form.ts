import { api } from '@defray/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { type FormRefusalReason, useForm, useRefusalReason } from '@/components/form';
import { ApiError, ASKS_FOR_SERVER, readServerAddress, refusalOf, serverAddress, setServerAddress } from '@/lib/api';
import { useLanguage } from '@/lib/preferences';
import { useRoute } from '@/lib/query';
import { signIn, signUp } from '@/lib/session';

export const server = z.string().trim().min(1).transform(readServerAddress).pipe(z.string('accounts.serverInvalid'));

const SCHEMAS = {
  signIn: api.signIn.body.extend({ server, displayName: z.string(), inviteCode: z.string() }),
  signUp: api.signUp.body.omit({ language: true }).required().extend({ server }),
};

export type AccountMode = keyof typeof SCHEMAS;

/** Someone who began on one form finds these on the next. Never the password. */
const typed: { server?: string; email?: string; displayName?: string } = {};

export const prefillAccountForm = (values: typeof typed) => void Object.assign(typed, values);

export const typedSoFar = () => ({ server: serverAddress(), displayName: '', email: '', ...typed });

/** A phone may not know its server yet, and learns these from its refusals. */
export const useSignInOptions = () => useRoute('getSignInOptions', {}, { enabled: !ASKS_FOR_SERVER }).data;

/** Makes a call to the server that was typed. Silence is blamed on the address. */
export function useTypedServer() {
  const { t } = useTranslation();
  const reasonOf = useRefusalReason();
  const [refusals, setRefusals] = useState<(string | undefined)[]>([]);

  async function callAt(address: string, call: () => Promise<unknown>, refuse: (reason: FormRefusalReason) => void) {
    if (ASKS_FOR_SERVER) setServerAddress(address);
    try {
      await call();
    } catch (error) {
      setRefusals((earlier) => [...earlier, refusalOf(error)?.code]);
      const unanswered = ASKS_FOR_SERVER && error instanceof ApiError && error.kind !== 'refusal';
      const message = t(address.startsWith('http:') ? 'accounts.serverNeedsHttps' : 'accounts.serverSilent');
      refuse(unanswered ? { field: 'server', message } : reasonOf(error));
    }
  }

  return { callAt, refusals };
}

/** `linkedCode` is that of the invitation which led here. */
export function useAccountForm(mode: AccountMode, linkedCode?: string) {
  const { callAt, refusals } = useTypedServer();
  const language = useLanguage();
  const isInvitedOnly = useSignInOptions()?.invitedOnly || refusals.includes('invitation_required');
  const [defaultValues] = useState({ ...typedSoFar(), password: '', inviteCode: '' });
  const form = useForm({
    schema: SCHEMAS[mode],
    defaultValues,
    onChange: ({ server, email, displayName }) => prefillAccountForm({ server, email, displayName }),
    onSubmit({ server, displayName, inviteCode, ...credentials }, refuse) {
      const account = { ...credentials, displayName, language, inviteCode: linkedCode ?? inviteCode };
      const enter = async () => {
        await (mode === 'signUp' ? signUp(account) : signIn(credentials));
        prefillAccountForm({ server, email: '', displayName: '' });
      };
      return callAt(server, enter, refuse);
    },
  });
  return { form, asksForCode: mode === 'signUp' && isInvitedOnly && !linkedCode };
}
