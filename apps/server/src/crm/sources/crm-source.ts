import { fields, type CrmFailure } from '@defray/core';
import Big from 'big.js';
import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { download } from '../../platform/download';
import type { ReadDeal } from '../deal';

/** Gives every deal of a CRM, a page at a time. */
export type CrmSource = (link: { url: string; key?: string }, signal: AbortSignal) => AsyncGenerator<ReadDeal[]>;

export class CrmFault extends Error {
  readonly failure: CrmFailure;

  constructor(cause: CrmFailure['cause'], detail: string | null = null) {
    super(cause);
    this.failure = { cause, detail };
  }
}

export async function fetchJson<Reply>(url: URL, init: RequestInit, shape: z.ZodType<Reply>): Promise<Reply> {
  const text = new TextDecoder().decode(await download(url, init));
  const [notJson, json] = attempt((): unknown => JSON.parse(text));
  if (notJson) throw new CrmFault('malformed');
  const { data, error } = shape.safeParse(json);
  if (!error) return data;
  const [issue] = error.issues;
  throw new CrmFault('malformed', issue && `${z.core.toDotPath(issue.path)}: ${issue.message}`);
}

export const label = fields.text(300);

export const figure = z
  .union([z.string().trim(), z.number().transform((amount) => Big(amount).round(6).toFixed())])
  .pipe(fields.decimal);
