export { cachedDocument, linesOf } from './cache-replies';
export type { AdvanceFields, ClaimFields, DraftPayee, DraftPeople, States, TripFields } from './kinds';
export { isGone, isOnlyOnDevice, recordsOf, useQueue, useRecords } from './queues';
export type { QueuedRecord, Records } from './record-store';
export { useDeviceDrafts } from './use-device-drafts';
