import type { Place, SourceAnswer } from '@defray/core';

export interface FareRequest {
  companyId: string;
  from: Place;
  to: Place;
  date: string;
  /** The company's home currency. A source may answer in any. */
  currency: string;
}

/** Gives the records that `readRecords` checks, for one adult, one way. `signal` aborts at the deadline. */
export type SearchFares = (request: FareRequest, signal: AbortSignal) => Promise<unknown>;

export interface FareSource extends Pick<SourceAnswer, 'id' | 'name' | 'kind'> {
  /** The only companies that may use it. */
  companies?: string[];
  search: SearchFares;
}
