import type { ExpenseLine, Refusal } from '@defray/core';
import { isGone, recordsOf, type Records } from '@/lib/sync';

export interface DeviceLine extends ExpenseLine {
  /** The server does not have this state yet. */
  localOnly?: boolean;
  /** Why the server turned it, or one of its receipts, down. */
  refusal?: Refusal;
}

/** The expenses as they will be once the queue is empty. Of two copies from the server, the later one counts. */
export function layOver(serverLines: readonly ExpenseLine[], records: Records): Map<string, DeviceLine> {
  const lines = new Map<string, DeviceLine>(serverLines.map((line) => [line.id, line]));

  for (const record of recordsOf(records, 'line')) {
    const refusal = record.refusal ?? record.state.receipts.map(({ id }) => records.get(id)?.refusal).find(Boolean);
    const { claimId } = lines.get(record.id) ?? record.state;
    if (isGone(record)) lines.delete(record.id);
    else lines.set(record.id, { ...record.state, claimId, localOnly: true, refusal });
  }

  for (const claim of recordsOf(records, 'claim')) {
    const listed = new Set(isGone(claim) ? [] : claim.state.fields.lineIds);
    for (const line of lines.values()) {
      // An unchanged line keeps its identity, so that its memoized row is skipped without a deep comparison.
      const isOnClaim = line.claimId === claim.id;
      if (listed.has(line.id) && !isOnClaim) lines.set(line.id, { ...line, claimId: claim.id });
      if (!listed.has(line.id) && isOnClaim) lines.set(line.id, { ...line, claimId: null });
    }
  }
  return lines;
}
