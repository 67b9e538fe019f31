import { text } from 'node:stream/consumers';
import type { Settings } from '../platform/settings';
import { operate } from './operator-port';

export async function resetPassword(settings: Settings, email: string): Promise<void> {
  const password = await operate(settings, { operation: 'resetPassword', argument: email }, text);
  console.error(`${email} is signed out everywhere. Give them this new password, which they can change in Profile:`);
  console.log(password);
}
