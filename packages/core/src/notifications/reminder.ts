import { partition } from 'es-toolkit';
import type { Notification } from './contract';

/** As many documents as a reminder names. */
export const MOST_IN_A_REMINDER = 5;

/** An approval that has waited over a day, or one of the user's own advances that is past its date. */
export interface Overdue {
  isAdvance: boolean;
  number: string;
}

export type Reminder = Pick<Notification, 'kind' | 'params'>;

export function reminderOf(overdue: readonly Overdue[]): Reminder {
  const [advances, approvals] = partition(overdue, ({ isAdvance }) => isAdvance);
  const named = advances.slice(0, MOST_IN_A_REMINDER).map(({ number }) => number);
  return {
    kind: advances.length === 0 ? 'approvals_waiting' : approvals.length === 0 ? 'advances_overdue' : 'both_overdue',
    params: { count: approvals.length, advances: named.join(', ') + (named.length < advances.length ? '…' : '') },
  };
}
