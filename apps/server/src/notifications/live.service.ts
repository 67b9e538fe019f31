import { channelsByTopic, mayRead, type LiveEvent, type PushMessage } from '@defray/core';
import { Injectable, Logger } from '@nestjs/common';
import { chunk, compact, uniq } from 'es-toolkit';
import sql from 'sql-template-tag';
import { DocumentsService } from '../documents/documents.service';
import { Directories } from '../members/directories';
import { Database } from '../platform/database/database';
import { Broadcast } from '../platform/events/broadcast';
import type { CompanyEvent } from '../platform/events/event';
import type { Office } from '../platform/http/caller';
import { Streams, type Stream } from './streams';
import { announcementOf, pushOf, type Reader, type Told } from './told';

/** As many as fit one signal. */
const IDS_AT_ONCE = 150;

type Happened = Pick<CompanyEvent, 'id' | 'companyId' | 'subject' | 'subjectId' | 'actorId'>;

/** Either each server works out which of its listeners an event concerns, or the sender has named them. */
type Signal = { happened: Happened } | { userIds: string[]; events: LiveEvent[] };

type Listener = Reader & { sessionId: string } & (Omit<Told, 'actorId'> | { kind: null });

const tagOf = ({ subject, subjectId }: Happened) => `${subject}/${subjectId}`;
const changeOf = ({ companyId, subject, subjectId }: Happened): LiveEvent => ({
  type: 'changed',
  companyId,
  subject,
  id: subjectId,
});

function pushFor(office: Office, happened: Happened, listener: Listener): LiveEvent | undefined {
  if (!listener.kind) return undefined;
  const announcement = announcementOf(office, { ...listener, actorId: happened.actorId }, listener);
  if (!channelsByTopic(listener.topics)[announcement.topic].push) return undefined;
  return { type: 'push', ...pushOf(announcement, tagOf(happened)) };
}

/** Sessions, members and roles are read for each event, so a stream never says more than a request would. */
@Injectable()
export class LiveService {
  private readonly receiver = {
    onSignal: (signal: Signal) => {
      if (this.streams.isEmpty) return;
      const sent =
        'happened' in signal
          ? this.spread(signal.happened)
          : this.send(this.streams.of(signal.userIds), () => signal.events);
      sent.catch((error: Error) => {
        if (!this.streams.isEmpty) Logger.warn(error.message, 'Live');
        this.receiver.onGap();
      });
    },
    // Connecting again is how a client catches up.
    onGap: () => this.streams.closeAll(),
  };

  constructor(
    private readonly db: Database,
    private readonly broadcast: Broadcast<Signal>,
    private readonly directories: Directories,
    private readonly documents: DocumentsService,
    private readonly streams: Streams,
  ) {}

  /** Resolves once nothing that happens on any server can be missed. */
  listen(): Promise<void> {
    return this.broadcast.listen(this.receiver);
  }

  /** `releasedIds` had a notification that the event has settled, and may no longer be able to read its document. */
  announce({ id, companyId, subject, subjectId, actorId }: CompanyEvent, releasedIds: string[]): void {
    const happened = { id, companyId, subject, subjectId, actorId };
    this.broadcast.publish({ happened });
    this.tell(releasedIds, [changeOf(happened), { type: 'cleared', tag: tagOf(happened) }]);
    if (subject === 'member') this.tell([subjectId], [changeOf(happened)]);
  }

  push(userId: string, message: PushMessage): void {
    this.tell([userId], [{ type: 'push', ...message }]);
  }

  private tell(everyone: string[], events: LiveEvent[]) {
    for (const userIds of chunk(everyone, IDS_AT_ONCE)) this.broadcast.publish({ userIds, events });
  }

  private async spread(happened: Happened) {
    const { companyId, subject, subjectId } = happened;
    const office = await this.directories.officeOf(companyId);
    const present = this.streams
      .of(office.directory.members.keys())
      .filter(({ userId }) => office.directory.isActive(userId));
    if (present.length === 0) return;

    const isAboutDocument = subject === 'document' || subject === 'thread';
    const document = isAboutDocument ? await this.documents.find(companyId, subjectId) : undefined;
    const concerned = present.filter(
      ({ userId }) => !isAboutDocument || (document && mayRead({ ...office, userId }, document)),
    );
    // A rate reprices anyone's open expenses.
    const showsToAll = isAboutDocument || subject === 'rate';
    await this.send(
      concerned,
      (listener) =>
        showsToAll || listener.kind ? compact([changeOf(happened), pushFor(office, happened, listener)]) : [],
      happened,
    );
  }

  private async send(streams: Stream[], eventsFor: (listener: Listener) => LiveEvent[], happened?: Happened) {
    if (streams.length === 0) return;
    const listeners = await this.db.rows<Listener>(sql`
      SELECT s.id AS session_id, s.user_id, u.language, u.topics, n.kind, n.person_id, n.details
      FROM sessions s JOIN users u ON u.id = s.user_id
      LEFT JOIN notifications n ON n.company_id = ${happened?.companyId} AND n.user_id = s.user_id AND n.event_id = ${happened?.id}
      WHERE s.id = ANY(${uniq(streams.map(({ sessionId }) => sessionId))})`);
    const bySession = new Map(listeners.map((listener) => [listener.sessionId, eventsFor(listener)]));
    for (const stream of streams) {
      const events = bySession.get(stream.sessionId);
      if (!events) stream.response.destroy();
      else if (events.length > 0) this.streams.send(stream, events);
    }
  }
}
