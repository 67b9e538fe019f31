import type { Action, Amendment, RouteName } from '@defray/core';

/** An amendment is offered beside what it changes. */
export type BarAction = keyof typeof ACTION_TABLE;

type Look = { variant: 'primary' | 'secondary' | 'danger' };

type ServerAction = Look & {
  route: RouteName;
  /** What it needs from the user before it is sent. */
  asks?: 'consent' | 'reason' | 'payment';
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
  finish: { route: 'finishDocument', variant: 'secondary', asks: 'consent' },
  edit: { variant: 'secondary' },
  submit: { route: 'submitDocument', variant: 'primary' },
  confirm: { route: 'confirmDocument', variant: 'primary' },
  approve: { route: 'approveDocument', variant: 'primary' },
  pay: { route: 'payDocument', variant: 'primary', asks: 'payment' },
  claim_expenses: { variant: 'primary' },
} as const satisfies Partial<Record<Exclude<Action, Amendment>, Look | ServerAction>>;

type Table = typeof ACTION_TABLE;

export type ActionWith<Shape> = { [Name in BarAction]: Table[Name] extends Shape ? Name : never }[BarAction];

export function asks<const Need extends ServerAction['asks']>(
  action: BarAction,
  need: Need,
): action is ActionWith<{ asks: Need }> {
  const row = ACTION_TABLE[action];
  return 'asks' in row && row.asks === need;
}
