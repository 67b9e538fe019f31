import type { Refusal } from '../refusals';
import type { PayMethod } from './contract';

export const refusalOfPayMethod = (payMethod: PayMethod, hasAccount: boolean): Refusal | undefined =>
  payMethod === 'transfer' && !hasAccount ? { code: 'payee_account_required', field: 'payeeAccount' } : undefined;
