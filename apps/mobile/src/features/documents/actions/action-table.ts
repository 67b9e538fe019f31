import type { Action, Amendment, RouteName } from '@defray/core';

/** The others are offered beside what they change. */
export type BarAction = Exclude<
  Action,
  Amendment | 'switch_account' | 'reverse_repayment' | 'reverse_write_off' | 'reassign'
>;

type Look = { variant: 'primary' | 'secondary' | 'danger' };

type ServerAction = Look & {
  route: RouteName;
  /** What it needs from the user before it is sent. */
  asks?: 'consent' | 'reason' | 'payment' | 'repayment';
};

/** How each action looks and what it asks, in the order of the bar. The server says which of them a reader has. */
export const ACTION_TABLE = {
  delete: { route: 'deleteDocument', variant: 'danger', asks: 'consent' },
  discard: { route: 'discardDocument', variant: 'danger', asks: 'consent' },
  withdraw: { route: 'withdrawDocument', variant: 'secondary', asks: 'consent' },
  object: { route: 'objectToDocument', variant: 'danger', asks: 'reason' },
  reject: { route: 'rejectDocument', variant: 'danger', asks: 'reason' },
  send_back: { route: 'sendBackDocument', variant: 'danger', asks: 'reason' },
  cancel: { route: 'cancelDocument', variant: 'danger', asks: 'consent' },
  cancel_advance: { route: 'cancelAdvance', variant: 'danger', asks: 'reason' },
  reverse: { route: 'reversePayment', variant: 'danger', asks: 'reason' },
  write_off: { route: 'writeOffAdvance', variant: 'danger', asks: 'reason' },
  finish: { route: 'finishDocument', variant: 'secondary', asks: 'consent' },
  request_advance: { variant: 'secondary' },
  edit: { variant: 'secondary' },
  submit: { route: 'submitDocument', variant: 'primary' },
  confirm: { route: 'confirmDocument', variant: 'primary' },
  approve: { route: 'approveDocument', variant: 'primary' },
  pay: { route: 'payDocument', variant: 'primary', asks: 'payment' },
  repay: { route: 'recordRepayment', variant: 'primary', asks: 'repayment' },
  claim_expenses: { variant: 'primary' },
} as const satisfies Record<BarAction, Look | ServerAction>;

type Table = typeof ACTION_TABLE;

export type ActionWith<Shape> = { [Name in BarAction]: Table[Name] extends Shape ? Name : never }[BarAction];

export function asks<const Need extends ServerAction['asks']>(
  action: BarAction,
  need: Need,
): action is ActionWith<{ asks: Need }> {
  const row = ACTION_TABLE[action];
  return 'asks' in row && row.asks === need;
}
