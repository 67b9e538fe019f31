import type { TimelineEntry } from '../documents/contract';
import { isPayable, type DocumentKind, type Status } from '../documents/kinds';
import type { People } from '../documents/people';
import type { NotificationKind } from './kinds';

interface Position {
  status: Status;
  waitingOn: readonly string[];
}

export interface Move {
  type: TimelineEntry['type'];
  actorId: string;
  before: Position;
  after: Position & People & { kind: DocumentKind; travellerIds: readonly string[] };
  detail?: Pick<TimelineEntry, 'amount'>;
}

type Notice = [userId: string, kind: NotificationKind];

export const REQUEST_NOTICES: Partial<Record<Status, NotificationKind>> = {
  submitted: 'confirmation_needed',
  in_approval: 'approval_needed',
  approved: 'payment_needed',
};

const tell = (kind: NotificationKind, ...userIds: readonly string[]) => userIds.map((userId): Notice => [userId, kind]);

function requests({ type, before, after }: Move): Notice[] {
  const kind = REQUEST_NOTICES[after.status];
  const sameTurn = before.status === after.status && type !== 'approved';
  return kind ? tell(kind, ...after.waitingOn.filter((userId) => !sameTurn || !before.waitingOn.includes(userId))) : [];
}

function news({ type, after, detail }: Move): Notice[] {
  const { filedById, applicantId, chargeToId, payeeId, travellerIds } = after;
  const everyone = [filedById, applicantId, payeeId, chargeToId, ...travellerIds];
  switch (type) {
    case 'submitted':
      return [
        ...tell('filed_in_your_name', applicantId),
        ...(isPayable(after.kind) ? tell('payable_to_you', payeeId) : []),
        ...tell('charged_to_you', chargeToId),
        ...tell('you_travel', ...travellerIds),
        ...tell('submitted', filedById),
      ];
    case 'confirmed':
      return tell('confirmed', filedById);
    case 'approved':
      return after.status === 'approved'
        ? tell('approved', filedById, applicantId, payeeId, ...travellerIds)
        : tell('step_approved', filedById, applicantId);
    case 'lowered':
    case 'struck':
      return tell('lowered', filedById, applicantId, payeeId);
    case 'supplemented':
      return tell('supplemented', ...after.waitingOn);
    case 'rejected':
    case 'objected':
    case 'sent_back':
    case 'withdrawn':
      return tell(type, ...everyone);
    case 'cancelled':
      return tell(after.kind === 'advance' ? 'advance_cancelled' : type, ...everyone);
    case 'reversed':
    case 'transfer_refused':
      return tell(type, payeeId, filedById, applicantId);
    case 'imported':
    case 'repaid':
    case 'written_off':
    case 'settlement_reversed':
      return tell(type, applicantId);
    case 'paid':
      return [
        ...tell(Number(detail?.amount) === 0 ? 'offset_in_full' : 'you_were_paid', payeeId),
        ...tell('paid', filedById, applicantId),
      ];
    default:
      return [];
  }
}

/** Who hears of a move, and in which terms: once each, what they must do before what they should know. */
export function noticesOf(move: Move): Map<string, NotificationKind> {
  const notices = new Map<string, NotificationKind>();
  for (const [userId, kind] of [...requests(move), ...news(move)]) {
    if (userId !== move.actorId && !notices.has(userId)) notices.set(userId, kind);
  }
  return notices;
}
