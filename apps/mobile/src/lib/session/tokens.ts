import type { Session } from '@defray/core';
import { secrets } from './secrets';

type Tokens = Pick<Session, 'accessToken' | 'refreshToken'>;

// Kept by user, so that one browser tab never sends the token of someone who signed in on another.
const keyOf = (userId: string) => `tokens.v1.${userId}`;

const accessTokens = new Map<string, Promise<string | undefined>>();

async function readTokens(userId: string) {
  const stored = await secrets.get(keyOf(userId));
  return stored ? (JSON.parse(stored) as Tokens) : undefined;
}

export function accessTokenOf(userId: string) {
  // Without one the call is refused, and the refresh that follows tries the keychain again.
  const token =
    accessTokens.get(userId) ??
    readTokens(userId).then(
      (tokens) => tokens?.accessToken,
      () => undefined,
    );
  accessTokens.set(userId, token);
  return token;
}

/** Never cached: another tab may have rotated it. */
export const refreshTokenOf = async (userId: string) => (await readTokens(userId))?.refreshToken;

export async function saveTokens({ user, accessToken, refreshToken }: Session) {
  await secrets.set(keyOf(user.id), JSON.stringify({ accessToken, refreshToken }));
  accessTokens.set(user.id, Promise.resolve(accessToken));
}

export async function forgetTokens(userId: string) {
  await secrets.remove(keyOf(userId));
  accessTokens.delete(userId);
}
