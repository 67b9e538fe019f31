import type { DocumentKind, Minor } from '@defray/core';

/** The `after` of a thread's `posted` event. Its other event, `read`, has none. */
export interface Posted {
  document: { id: string; kind: DocumentKind; title: string; amount: Minor };
  readerIds: string[];
  form: 'message' | 'question' | 'image' | 'confidential';
  /** The start of its text, unless it is confidential. */
  preview?: string;
}
