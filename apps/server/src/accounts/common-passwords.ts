import { once } from 'es-toolkit';
import { refuse } from '../platform/refused';

const commonPasswords = once(async () => {
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  return new Set(dictionary['passwords-common']);
});

export async function refuseIfCommon(password: string): Promise<void> {
  if ((await commonPasswords()).has(password.normalize('NFKC').toLowerCase()))
    refuse('password_common', { field: 'password' });
}
