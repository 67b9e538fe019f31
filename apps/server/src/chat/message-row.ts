import type { Message } from '@defray/core';
import sql, { type Sql } from 'sql-template-tag';
import type { Caller } from '../platform/http/caller';

export interface MessageRow extends Omit<Message, 'docId' | 'imagePath' | 'sealed' | 'burned' | 'createdAt'> {
  companyId: string;
  documentId: string;
  createdAt: Date;
  /** The readers whose encrypted copy still exists. */
  holderIds: string[];
}

export const selectMessages = ({ companyId }: Caller, condition: Sql) => sql`
  SELECT m.*, ARRAY(
    SELECT reader_id FROM confidential_copies c WHERE m.confidential AND c.company_id = m.company_id AND c.message_id = m.id
  ) AS holder_ids
  FROM messages m WHERE m.company_id = ${companyId} AND ${condition}`;

export function presentMessage({ userId }: Caller, row: MessageRow): Message {
  const { companyId, documentId, createdAt, holderIds, ...message } = row;
  return {
    ...message,
    docId: documentId,
    imagePath: message.image?.path ?? null,
    sealed: holderIds.includes(userId),
    burned: message.confidential && holderIds.length === 0,
    createdAt: createdAt.toISOString(),
  };
}
