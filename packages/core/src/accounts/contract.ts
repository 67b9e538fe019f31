import { z } from 'zod';
import { id, name } from '../http/fields';
import { defineRoutes } from '../http/route';

export const MIN_PASSWORD_LENGTH = 8;

const email = z.string().trim().toLowerCase().max(254).pipe(z.email());
const password = z.string().max(256);
const refreshToken = z.string().max(1000);

const user = z.object({ id, email: z.string(), displayName: z.string() });
export type User = z.infer<typeof user>;

const session = z.object({ accessToken: z.string(), refreshToken: z.string(), user });
export type Session = z.infer<typeof session>;

export const accountRoutes = defineRoutes({
  signUp: {
    method: 'POST',
    path: '/auth/sign-up',
    summary: 'Create an account and sign in',
    access: 'public',
    creates: true,
    body: z.object({ email, password: password.min(MIN_PASSWORD_LENGTH), displayName: name }),
    reply: session,
  },
  signIn: {
    method: 'POST',
    path: '/auth/sign-in',
    summary: 'Sign in',
    access: 'public',
    body: z.object({ email, password: password.min(1) }),
    reply: session,
  },
  refresh: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Trade a refresh token for a new pair of tokens',
    access: 'public',
    body: z.object({ refreshToken }),
    reply: session,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End the session of the refresh token, or else of the bearer token',
    access: 'public',
    body: z.object({ refreshToken: refreshToken.optional() }),
  },
});
