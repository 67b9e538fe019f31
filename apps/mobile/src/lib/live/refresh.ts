import type { LiveEvent, RouteName } from '@defray/core';
import type { Query } from '@tanstack/react-query';
import { queryClient } from '../query';
import type { Entity } from '../query/routes';
import { ALSO_STALE } from '../query/staleness';

/** A pay run moves many documents at once, and they share one refresh. */
const GATHER_MS = 100;

const CHAT_VIEWS: unknown[] = [
  'listMessages',
  'listParticipants',
  'getDocument',
  'listDocuments',
] satisfies RouteName[];
const ALWAYS: unknown[] = ['home', 'notifications'] satisfies Entity[];
const ENTITIES: Record<string, Entity> = {
  document: 'documents',
  member: 'members',
  delegation: 'delegations',
  rate: 'rates',
};

type Change = Omit<Extract<LiveEvent, { type: 'changed' }>, 'type'>;

function isOutdatedBy({ companyId, subject, id }: Change, { queryKey: [owner, entity, route, , request] }: Query) {
  if ((owner ?? companyId) !== companyId) return false;
  if (ALWAYS.includes(entity)) return true;
  const isAboutAnother = entity === 'documents' && ((request as { params?: { id: string } }).params?.id ?? id) !== id;
  if (subject === 'thread') return CHAT_VIEWS.includes(route) && !isAboutAnother;
  if (subject === 'document' && isAboutAnother) return false;
  const changed = ENTITIES[subject];
  // Any other notice is rare, and may be about anything.
  return !changed || [changed, ...(ALSO_STALE[changed] ?? [])].includes(entity as Entity);
}

async function refresh(predicate?: (query: Query) => boolean) {
  // A first read that is under way is not restarted by itself, and may have begun before the change.
  await queryClient.cancelQueries({ predicate, type: 'active' });
  await queryClient.invalidateQueries({ predicate });
}

export const refreshChat = (companyId: string, id: string) =>
  refresh((query) => isOutdatedBy({ companyId, subject: 'thread', id }, query));

const gathered: Change[] = [];

/** The stream only says what changed. It is read again like anything else, which is also how a gap is caught up on. */
export function refreshAfter(event: LiveEvent) {
  if (event.type === 'ready')
    void queryClient.invalidateQueries({ predicate: ({ meta }) => !meta?.fleeting }, { cancelRefetch: false });
  if (event.type !== 'changed' || gathered.push(event) > 1) return;
  setTimeout(() => {
    const changes = gathered.splice(0);
    void refresh((query) => !query.meta?.fleeting && changes.some((change) => isOutdatedBy(change, query)));
  }, GATHER_MS);
}
