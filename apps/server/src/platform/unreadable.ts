import type { UnreadReason } from '@defray/core';

/** A file or a reply that is not what it should be. Its message says why, and is safe to show. */
export class Unreadable extends Error {
  readonly reason: UnreadReason;

  constructor(message: string, { reason = 'damaged', ...options }: ErrorOptions & { reason?: UnreadReason } = {}) {
    super(message, options);
    this.reason = reason;
  }
}
