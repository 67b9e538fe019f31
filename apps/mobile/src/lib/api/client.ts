import { createClient, type OutgoingRequest } from '@defray/core';
import { newId } from '../ids';
import { endSession, noteName, useSession } from '../session/session-store';
import { accessTokenOf, refreshTokenOf, saveTokens } from '../session/tokens';
import { ApiError } from './api-error';
import { noteReachability } from './online';
import { exchange } from './transport';

export interface CallOptions {
  /** Names the user's action, so that sending it again takes effect once. A new one by default. */
  idempotencyKey?: string;
  /** For work that may outlast a change of user or company. The current ones by default. */
  userId?: string;
  companyId?: string;
}

const signedOut = () => ApiError.of({ code: 'unauthenticated' });
const isUnauthenticated = (error: unknown) => error instanceof ApiError && error.status === 401;
const isSignedIn = (userId: string) => useSession.getState().user?.id === userId;

async function refreshTokens(userId: string) {
  try {
    const refreshToken = await refreshTokenOf(userId);
    if (!refreshToken) throw signedOut();
    const session = await client.refresh({ body: { refreshToken } });
    if (!isSignedIn(userId)) throw signedOut();
    await saveTokens(session);
    noteName(session.user);
  } catch (error) {
    if (isUnauthenticated(error)) await endSession(userId);
    throw error;
  }
}

let refreshing: Promise<void> | undefined;

async function sendSignedIn(request: OutgoingRequest, options: CallOptions = {}) {
  const { user, company } = useSession.getState();
  const { userId = user?.id, companyId = company?.id, idempotencyKey } = options;
  if (!userId || !isSignedIn(userId)) throw signedOut();

  const headers = {
    'X-Company-Id': request.route.access === 'user' ? undefined : companyId,
    'Idempotency-Key': request.route.method === 'GET' ? undefined : (idempotencyKey ?? newId()),
  };
  const sendWith = (token?: string) => exchange(request, { ...headers, Authorization: token && `Bearer ${token}` });

  const token = await accessTokenOf(userId);
  try {
    return await sendWith(token);
  } catch (error) {
    if (!isUnauthenticated(error)) throw error;
    // A slow call may be refused after another has already renewed the token.
    if (token === (await accessTokenOf(userId))) {
      refreshing ??= refreshTokens(userId).finally(() => (refreshing = undefined));
      await refreshing;
    }
    return sendWith(await accessTokenOf(userId));
  }
}

/** One method for each route. Screens reach it through the hooks of `lib/query`. */
export const client = createClient<CallOptions>(async (request, options): Promise<unknown> => {
  try {
    const reply = await (request.route.access === 'public' ? exchange(request) : sendSignedIn(request, options));
    noteReachability(true);
    return reply;
  } catch (error) {
    if (error instanceof ApiError && error.kind === 'offline') noteReachability(false);
    throw error;
  }
});
