import { randomUUID } from 'node:crypto';
import {
  afterPosting,
  MAX_CONFIDENTIAL_IMAGE_MB,
  otherParticipants,
  toDecimal,
  type Message,
  type Minor,
} from '@defray/core';
import { Injectable } from '@nestjs/common';
import { isSubset, pick, uniq } from 'es-toolkit';
import { truncate } from 'es-toolkit/compat';
import { fileTypeFromBuffer } from 'file-type';
import sql from 'sql-template-tag';
import { DocumentsService } from '../documents/documents.service';
import { FilesService } from '../files/files.service';
import { Clock } from '../platform/clock';
import { Database } from '../platform/database/database';
import { rowsOf } from '../platform/database/rows-of';
import { Events } from '../platform/events/events';
import type { Call } from '../platform/http/call';
import type { Caller } from '../platform/http/caller';
import { onViolation, refuse } from '../platform/refused';
import { MEGABYTE } from '../platform/sizes';
import { ConfidentialCopies } from './confidential-copies';
import type { Posted } from './thread-event';

const IMAGE_TYPE = /^image\/(jpeg|png|webp|gif)$/;
const PREVIEW_LENGTH = 140;

/** A message that is ready for its transaction. A confidential one is already encrypted. */
export interface Draft extends Pick<Message, 'text' | 'image' | 'question'> {
  id?: string;
  lineId?: string;
  readerIds?: string[];
  sealed?: string;
}

function formOf({ sealed, question, text }: Draft): Posted['form'] {
  if (sealed) return 'confidential';
  return question ? 'question' : text ? 'message' : 'image';
}

@Injectable()
export class MessageSender {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly documents: DocumentsService,
    private readonly files: FilesService,
    private readonly copies: ConfidentialCopies,
  ) {}

  async draft(caller: Caller, { text, imagePath, confidential, ...rest }: Call<'postMessage'>['body']): Promise<Draft> {
    if (confidential && text)
      return { ...rest, text: null, image: null, sealed: this.copies.seal({ text, imageData: null }) };
    const [image = null] = imagePath ? await this.files.attachable(caller, [imagePath], 'imagePath') : [];
    if (image && !IMAGE_TYPE.test(image.mimeType)) refuse('not_an_image', { field: 'imagePath' });
    return { ...rest, text, image };
  }

  async draftConfidentialImage(query: Call<'postConfidentialImage'>['query'], bytes: Buffer): Promise<Draft> {
    if (bytes.length > MAX_CONFIDENTIAL_IMAGE_MB * MEGABYTE)
      refuse('too_large', { params: { limitMb: MAX_CONFIDENTIAL_IMAGE_MB } });
    const type = (await fileTypeFromBuffer(bytes))?.mime ?? '';
    if (!IMAGE_TYPE.test(type)) refuse('not_an_image');
    const sealed = this.copies.seal({ text: '', imageData: `data:${type};base64,${bytes.toString('base64')}` });
    return { ...query, text: null, image: null, sealed };
  }

  async post(caller: Caller, documentId: string, draft: Draft): Promise<string> {
    const { companyId, userId: senderId } = caller;
    const { id = randomUUID(), text, image, question, sealed } = draft;
    const document = await this.documents.lock(caller, documentId);
    if (draft.id && (await this.isPosted(caller, documentId, id))) return id;

    if (!text && !image && !sealed) refuse('message_empty', { field: 'text' });
    const others = otherParticipants(caller, document);
    const readerIds = uniq(draft.readerIds ?? others);
    if (!isSubset(others, readerIds)) refuse('reader_unknown', { field: 'readerIds' });
    if (sealed && readerIds.length === 0) refuse('no_readers');

    const thread = afterPosting(document, { senderId, readerIds, question });
    const row = {
      companyId,
      id,
      documentId,
      senderId,
      text,
      image,
      question,
      readerIds,
      position: thread.count,
      line: draft.lineId && (await this.lineOf(companyId, documentId, draft.lineId)),
      confidential: Boolean(sealed),
      readBy: [],
      createdAt: this.clock.now(),
    };
    await this.db
      .rows(sql`INSERT INTO messages SELECT * FROM ${rowsOf('messages', [row])}`)
      .catch(onViolation({ messages_id: { code: 'id_taken' } }));
    if (sealed) await this.copies.give(companyId, id, readerIds, sealed);
    await this.documents.writeThread(document, thread);

    const after: Posted = {
      document: pick(document, ['id', 'kind', 'title', 'amount']),
      readerIds,
      form: formOf(draft),
      preview: text ? truncate(text.replace(/\s+/g, ' '), { length: PREVIEW_LENGTH, omission: '…' }) : undefined,
    };
    await this.events.append(caller, { subject: 'thread', subjectId: documentId, type: 'posted', after });
    return id;
  }

  private async isPosted({ companyId, userId }: Caller, documentId: string, id: string) {
    const posted = await this.db.rows(sql`
      SELECT 1 FROM messages WHERE company_id = ${companyId} AND id = ${id} AND document_id = ${documentId} AND sender_id = ${userId}`);
    return posted.length > 0;
  }

  private async lineOf(companyId: string, claimId: string, id: string): Promise<Message['line']> {
    const [line] = await this.db.rows<{ label: string; amount: Minor; currency: string }>(sql`
      SELECT coalesce(nullif(l.merchant, ''), t.name, '') AS label, l.amount, l.currency
      FROM expense_lines l LEFT JOIN expense_types t ON t.company_id = l.company_id AND t.id = l.type_id
      WHERE l.company_id = ${companyId} AND l.id = ${id} AND l.claim_id = ${claimId}`);
    if (!line) refuse('line_unknown', { field: 'lineId' });
    return { ...line, id, amount: toDecimal(line.amount, line.currency) };
  }
}
