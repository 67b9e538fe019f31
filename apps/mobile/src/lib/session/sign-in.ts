import type { Api, RequestOf, Session } from '@defray/core';
import { noop } from 'es-toolkit';
import { client } from '../api/client';
import { endSession, useSession } from './session-store';
import { refreshTokenOf, saveTokens } from './tokens';

async function begin(session: Session) {
  await saveTokens(session);
  useSession.setState({ user: session.user, company: null });
}

export const signIn = (body: RequestOf<Api['signIn']>['body']) => client.signIn({ body }).then(begin);

export const signUp = (body: RequestOf<Api['signUp']>['body']) => client.signUp({ body }).then(begin);

export const resetPassword = (body: RequestOf<Api['resetPassword']>['body']) =>
  client.resetPassword({ body }).then(begin);

/** Works offline too. What is still queued stays on the device until the same user signs in again. */
export async function signOut() {
  const { user } = useSession.getState();
  if (!user) return;
  const refreshToken = await refreshTokenOf(user.id);
  await endSession(user.id);
  client.signOut({ body: { refreshToken } }).catch(noop);
}
