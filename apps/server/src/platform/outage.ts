import type { RefusalCode } from '@defray/core';

type OutageCode = Extract<RefusalCode, 'database_unavailable' | 'file_store_unavailable' | 'storage_full'>;

/** Something that the server relies on has failed. The user is told its code, and only the operator its message. */
export class Outage extends Error {
  constructor(
    readonly code: OutageCode,
    cause: NodeJS.ErrnoException,
  ) {
    super(cause.message || cause.code, { cause });
  }
}
