import { MAX_CRM_DEALS, type CrmConnection, type CrmFailure, type Refusal } from '@defray/core';
import { Inject, Injectable } from '@nestjs/common';
import { uniqBy } from 'es-toolkit';
import { failureCodeOf, SourceRefusal } from '../platform/download';
import { SETTINGS, type Settings } from '../platform/settings';
import { Unreadable } from '../platform/unreadable';
import type { ReadDeal } from './deal';
import { CrmFault, type CrmSource } from './sources/crm-source';
import { espocrm } from './sources/espocrm';
import { feed } from './sources/feed';

const SOURCES: Record<CrmConnection['kind'], CrmSource> = { espocrm, feed };

const STATUSES: [RegExp, CrmFailure['cause']][] = [
  [/3\d\d/, 'redirected'],
  [/401/, 'key_refused'],
  [/403/, 'forbidden'],
  [/404/, 'not_found'],
];

function failureOf(error: unknown): CrmFailure {
  if (error instanceof CrmFault) return error.failure;
  if (error instanceof Unreadable) return { cause: 'malformed', detail: error.message };
  if (error instanceof SourceRefusal)
    return { cause: STATUSES.find(([status]) => status.test(error.message))?.[1] ?? 'failed', detail: error.message };
  return { cause: 'unreachable', detail: failureCodeOf(error) ?? null };
}

/** The only way to a CRM. */
@Injectable()
export class CrmReader {
  constructor(@Inject(SETTINGS) private readonly settings: Settings) {}

  get allowsAny(): boolean {
    return this.settings.DEFRAY_CRM_ORIGINS.length > 0;
  }

  refusalOf({ kind, url, key }: CrmConnection): Refusal | undefined {
    const address = /^https?:\/\//i.test(url) && URL.canParse(url) ? new URL(url) : undefined;
    if (!address || address.username || address.password) return { code: 'crm_address_invalid', field: 'url' };
    const { origin } = address;
    if (!this.settings.DEFRAY_CRM_ORIGINS.includes(origin))
      return { code: 'crm_address_not_allowed', field: 'url', params: { origin } };
    const isKeyFit = key ? /^[ -~]+$/.test(key) : kind === 'feed';
    return isKeyFit ? undefined : { code: 'crm_key_invalid', field: 'key' };
  }

  /** All of the deals or none: what is missing from them counts as lost. */
  async read(link: CrmConnection, signal: AbortSignal, { firstPage = false } = {}): Promise<ReadDeal[] | CrmFailure> {
    // The settings may have changed since the link was saved.
    if (this.refusalOf(link)) return { cause: 'not_allowed', detail: new URL(link.url).origin };
    const deals: ReadDeal[] = [];
    try {
      for await (const page of SOURCES[link.kind](link, signal)) {
        if (deals.length + page.length > MAX_CRM_DEALS) throw new CrmFault('too_many');
        for (const deal of page) deals.push(deal);
        if (firstPage) break;
      }
    } catch (error) {
      return signal.aborted ? { cause: 'timed_out', detail: null } : failureOf(error);
    }
    // A deal that changed while the pages were read can come twice.
    return uniqBy(deals.reverse(), ({ id }) => id).reverse();
  }
}
