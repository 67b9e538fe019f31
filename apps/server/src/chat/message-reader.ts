import { mayRead, threadOf, withUnread, type Message, type Page, type PageQuery } from '@defray/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import type { DocumentEntity } from '../documents/document.entity';
import { DocumentsService } from '../documents/documents.service';
import { FilesService } from '../files/files.service';
import { Database } from '../platform/database/database';
import { Events } from '../platform/events/events';
import type { Reply } from '../platform/http/call';
import type { Caller } from '../platform/http/caller';
import { pageOf, readCursor } from '../platform/http/paging';
import { refuse } from '../platform/refused';
import { ConfidentialCopies } from './confidential-copies';
import { presentMessage, selectMessages, type MessageRow } from './message-row';

@Injectable()
export class MessageReader implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly events: Events,
    private readonly documents: DocumentsService,
    private readonly files: FilesService,
    private readonly copies: ConfidentialCopies,
  ) {}

  onModuleInit() {
    this.files.addHolder(async (caller, fileId) => {
      const documents = await this.db.rows<DocumentEntity>(sql`
        SELECT d.* FROM messages m JOIN documents d ON d.company_id = m.company_id AND d.id = m.document_id
        WHERE m.company_id = ${caller.companyId} AND m.image IS NOT NULL AND m.image ->> 'id' = ${fileId}`);
      return documents.some((document) => mayRead(caller, document));
    });
  }

  async list(caller: Caller, documentId: string, { limit, cursor }: PageQuery): Promise<Page<Message>> {
    const before = readCursor(z.int32(), cursor);
    await this.documents.read(caller, documentId);
    const rows = await this.db.rows<MessageRow>(sql`
      ${selectMessages(caller, sql`document_id = ${documentId} ${before ? sql`AND position < ${before}` : empty}`)}
      ORDER BY position DESC LIMIT ${limit + 1}`);
    const { items, nextCursor } = pageOf(rows, limit, ({ position }) => position);
    return { items: items.map((row) => presentMessage(caller, row)).reverse(), nextCursor };
  }

  async get(caller: Caller, id: string): Promise<Message> {
    const [row] = await this.db.rows<MessageRow>(selectMessages(caller, sql`id = ${id}`));
    if (!row) refuse('not_found');
    await this.documents.read(caller, row.documentId);
    return presentMessage(caller, row);
  }

  async read(caller: Caller, id: string): Reply<'readMessage'> {
    const message = await this.get(caller, id);
    if (!message.confidential) {
      await this.markRead(caller, message.docId, message.position);
      return { ...(await this.get(caller, id)), imageData: null };
    }
    if (!message.readerIds.includes(caller.userId)) refuse('not_allowed');
    const sealed = (await this.copies.take(caller, id)) ?? refuse('message_burned');
    await this.events.append(caller, { subject: 'thread', subjectId: message.docId, type: 'read' });
    return { ...(await this.get(caller, id)), ...this.copies.unseal(sealed) };
  }

  async markRead(caller: Caller, documentId: string, upTo?: number): Promise<void> {
    const { companyId, userId } = caller;
    const document = await this.documents.lock(caller, documentId);
    const thread = threadOf(document);
    const [unread = 0, position = thread.count] = [thread.unread[userId], upTo];
    if (unread === 0) return;

    const sentToCaller = sql`company_id = ${companyId} AND document_id = ${documentId} AND ${userId} = ANY(reader_ids)`;
    const { later } = await this.db.row<{ later: number }>(sql`
      WITH seen AS (
        UPDATE messages SET read_by = read_by || ${userId}::uuid
        WHERE ${sentToCaller} AND position <= ${position} AND NOT confidential AND NOT ${userId} = ANY(read_by)
      )
      SELECT count(*) AS later FROM messages WHERE ${sentToCaller} AND position > ${position}`);
    // Another of the caller's devices may have read further.
    if (later >= unread) return;
    await this.documents.writeThread(document, withUnread(thread, userId, later));
    await this.events.append(caller, { subject: 'thread', subjectId: documentId, type: 'read' });
  }
}
