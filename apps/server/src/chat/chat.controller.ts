import { otherParticipants } from '@defray/core';
import { Controller } from '@nestjs/common';
import { DocumentsService } from '../documents/documents.service';
import { Database } from '../platform/database/database';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { MessageSender, type Draft } from './message-sender';
import { MessageReader } from './message-reader';

@Controller()
export class ChatController {
  constructor(
    private readonly db: Database,
    private readonly documents: DocumentsService,
    private readonly sender: MessageSender,
    private readonly reader: MessageReader,
  ) {}

  @Serves('listMessages')
  list(@Input() { caller, params, query }: Call<'listMessages'>): Reply<'listMessages'> {
    return this.reader.list(caller, params.id, query);
  }

  @Serves('listParticipants')
  async participants(@Input() { caller, params }: Call<'listParticipants'>): Reply<'listParticipants'> {
    return { userIds: otherParticipants(caller, await this.documents.read(caller, params.id)) };
  }

  @Serves('postMessage')
  async post(@Input() call: Call<'postMessage'>): Reply<'postMessage'> {
    return this.send(call, await this.sender.draft(call.caller, call.body));
  }

  @Serves('postConfidentialImage')
  async postConfidentialImage(@Input() call: Call<'postConfidentialImage'>): Reply<'postConfidentialImage'> {
    await this.documents.read(call.caller, call.params.id);
    return this.send(call, await this.sender.draftConfidentialImage(call.query, call.body));
  }

  @Serves('readThread')
  async readThread(@Input() { caller, params, body }: Call<'readThread'>): Reply<'readThread'> {
    await this.db.transaction(() => this.reader.markRead(caller, params.id, body.upTo));
  }

  /** Takes no notice of an Idempotency-Key: a confidential message is never replayed. */
  @Serves('readMessage')
  read(@Input() { caller, params }: Call<'readMessage'>): Reply<'readMessage'> {
    return this.db.transaction(() => this.reader.read(caller, params.id));
  }

  private async send(
    { caller, params, change }: Pick<Call<'postMessage'>, 'caller' | 'params' | 'change'>,
    draft: Draft,
  ) {
    const post = () => this.sender.post(caller, params.id, draft);
    // An id already makes a repeat harmless. A stored Idempotency-Key would keep a hash of the text after it has burned.
    return this.reader.get(caller, await (draft.id ? this.db.transaction(post) : change(post)));
  }
}
