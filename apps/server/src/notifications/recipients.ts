import { noticesOf, type Delegation, type NotificationKind } from '@defray/core';
import { isDocumentEvent } from '../documents/document-event';
import type { CompanyEvent } from '../platform/events/event';

interface Recipient {
  userId: string;
  kind: NotificationKind;
  personId: string;
}

export async function recipientsOf(
  event: CompanyEvent,
  findAdmins: () => Promise<{ userId: string }[]>,
): Promise<Recipient[]> {
  if (isDocumentEvent(event)) {
    const personId = event.type === 'paid' ? event.after.payeeId : event.after.applicantId;
    return [...noticesOf(event)].map(([userId, kind]) => ({
      userId,
      kind,
      personId: kind === 'payment_needed' ? event.after.payeeId : personId,
    }));
  }
  if (event.subject === 'delegation' && event.type === 'created') {
    const { ownerId, delegateId } = event.after as Delegation;
    return [
      { userId: delegateId, kind: 'delegation_received', personId: ownerId },
      { userId: ownerId, kind: 'delegation_set_for_you', personId: delegateId },
    ];
  }
  if (event.subject === 'member' && event.type === 'joined') {
    return (await findAdmins()).map(({ userId }) => ({ userId, kind: 'member_joined', personId: event.actorId }));
  }
  return [];
}
