import type { Company, User } from '@defray/core';
import { useState } from 'react';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { deviceStorage } from '../storage';
import { forgetTokens } from './tokens';

interface SessionState {
  user: User | null;
  company: Company | null;
  /** The name of the company that was open when the server ended the user's membership. */
  removedFrom: string | null;
}

const SIGNED_OUT: SessionState = { user: null, company: null, removedFrom: null };

export const useSession = create<SessionState>()(
  persist(() => SIGNED_OUT, { name: 'session', version: 1, storage: deviceStorage() }),
);

export const switchCompany = (company: Company | null) => useSession.setState({ company, removedFrom: null });

export function noteName({ id, displayName }: User) {
  const { user } = useSession.getState();
  if (user?.id === id && user.displayName !== displayName) useSession.setState({ user: { ...user, displayName } });
}

export async function endSession(userId: string) {
  // Someone else may have signed in on another tab, and their session is not ours to end.
  await useSession.persist.rehydrate();
  if (useSession.getState().user?.id === userId) useSession.setState(SIGNED_OUT);
  await forgetTokens(userId);
}

/** A screen may render once more on its way out, after a sign-out. */
function useLastKnown<Value>(value: Value | null): Value {
  const [last, setLast] = useState(value);
  if (value && value !== last) setLast(value);
  const known = value ?? last;
  if (!known) throw new Error('This screen needs a signed-in user with a company');
  return known;
}

export const useMe = () => useLastKnown(useSession(({ user }) => user));

/** The chosen company, with the user's roles in it. */
export const useCompany = () => useLastKnown(useSession(({ company }) => company));
