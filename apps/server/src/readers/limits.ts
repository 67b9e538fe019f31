import { READING_LIMITS } from '@defray/core';
import { Unreadable } from '../platform/unreadable';

export function checkPages(count: number): void {
  if (count > READING_LIMITS.pages)
    throw new Unreadable(`The file has more than ${READING_LIMITS.pages} pages`, { reason: 'too_many_pages' });
}

export const tooLargeUnzipped = () =>
  new Unreadable(`The file unpacks to more than ${READING_LIMITS.unzippedMb} MB`, { reason: 'too_large' });
