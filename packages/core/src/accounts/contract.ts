import { z } from 'zod';
import { byId, id, name, page, text, timestamp } from '../http/fields';
import { defineRoutes } from '../http/route';
import { LANGUAGE_CODES } from '../language';

export const MIN_PASSWORD_LENGTH = 8;
export const MAIL_CODE_LENGTH = 8;
export const MAIL_CODE_MINUTES = 10;

export const emailAddress = z.string().trim().toLowerCase().max(254).pipe(z.email());
const password = z.string().min(1).max(256);
const newPassword = z.string().min(MIN_PASSWORD_LENGTH).max(256);
const code = text(40).min(1);
const refreshToken = z.string().max(1000);

const user = z.object({ id, email: z.string(), displayName: z.string() });
export type User = z.infer<typeof user>;

const session = z.object({ accessToken: z.string(), refreshToken: z.string(), user });
export type Session = z.infer<typeof session>;

const account = user.extend({ emailVerified: z.boolean() });
export type Account = z.infer<typeof account>;

const device = z.object({
  id,
  name: z.string().describe('Its browser and system. Empty if it told neither'),
  isPhone: z.boolean(),
  current: z.boolean(),
  signedInAt: timestamp,
  seenAt: timestamp.describe('To the quarter of an hour'),
});
export type Device = z.infer<typeof device>;

export const accountRoutes = defineRoutes({
  signUp: {
    method: 'POST',
    path: '/auth/sign-up',
    summary: 'Create an account and sign in',
    access: 'public',
    creates: true,
    body: z.object({
      email: emailAddress,
      password: newPassword,
      displayName: name,
      language: z.enum(LANGUAGE_CODES).default('en'),
      inviteCode: text(400).optional().describe('Needed where sign-up is limited to invited people'),
    }),
    reply: session,
  },
  signIn: {
    method: 'POST',
    path: '/auth/sign-in',
    summary: 'Sign in',
    access: 'public',
    body: z.object({ email: emailAddress, password }),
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
  getSignInOptions: {
    method: 'GET',
    path: '/auth/options',
    summary: 'Learn whether this server sends mail, and whether sign-up needs an invite code',
    access: 'public',
    reply: z.object({ sendsMail: z.boolean(), invitedOnly: z.boolean() }),
  },
  sendResetCode: {
    method: 'POST',
    path: '/auth/reset-code',
    summary: 'Mail a code for a new password. The answer is the same for an address without an account',
    access: 'public',
    body: z.object({ email: emailAddress }),
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/reset-password',
    summary: 'Set a new password with a mailed code, sign every device out, and sign in',
    access: 'public',
    body: z.object({ email: emailAddress, code, password: newPassword }),
    reply: session,
  },
  getAccount: { method: 'GET', path: '/account', summary: 'Read the caller’s account', access: 'user', reply: account },
  renameAccount: {
    method: 'PATCH',
    path: '/account',
    summary: 'Change the caller’s name, in all their companies',
    access: 'user',
    body: z.object({ displayName: name }),
    reply: account,
  },
  changePassword: {
    method: 'POST',
    path: '/account/password',
    summary: 'Change the password, and sign the other devices out',
    access: 'user',
    body: z.object({ currentPassword: password, password: newPassword }),
  },
  sendEmailCode: {
    method: 'POST',
    path: '/account/email-code',
    summary: 'Mail a code that proves the caller’s address',
    access: 'user',
  },
  verifyEmail: {
    method: 'POST',
    path: '/account/verify-email',
    summary: 'Prove the caller’s address with the mailed code',
    access: 'user',
    body: z.object({ code }),
    reply: account,
  },
  listDevices: {
    method: 'GET',
    path: '/account/devices',
    summary: 'List where the caller is signed in',
    access: 'user',
    reply: page(device),
  },
  signOutOtherDevices: {
    method: 'DELETE',
    path: '/account/devices',
    summary: 'Sign out everywhere but here',
    access: 'user',
  },
  signOutDevice: {
    method: 'DELETE',
    path: '/account/devices/:id',
    summary: 'Sign one device out',
    access: 'user',
    params: byId,
  },
  deleteAccount: {
    method: 'POST',
    path: '/account/delete',
    summary: 'Leave every company and erase the account. Its name stays on the companies’ records',
    access: 'user',
    body: z.object({ currentPassword: password }),
  },
});
