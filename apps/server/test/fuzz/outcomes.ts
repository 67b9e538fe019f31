import { inspect } from 'node:util';
import type { Problem } from '@defray/core';
import { withTimeout } from 'es-toolkit';
import { Unreadable } from '../../src/platform/unreadable';

/** Above the longest that the server gives to any one file. */
const LIMIT_MS = 100_000;

/** An input may be taken or refused. Anything else is a fault: an error of the server, a broken contract, a hang. */
export class Outcomes {
  readonly counts = { taken: 0, refused: 0 };
  /** The first of each target. */
  readonly faults: Record<string, string> = {};

  async of<Result>(target: string, input: unknown, work: () => Result | Promise<Result>): Promise<Result | undefined> {
    try {
      const result = await withTimeout(async () => work(), LIMIT_MS);
      this.counts.taken++;
      return result;
    } catch (error) {
      if (error instanceof Unreadable || (error as Problem).status < 500) this.counts.refused++;
      else
        this.faults[target] ??=
          `${String(error).slice(0, 300)} for ${inspect(input, { depth: 5, maxStringLength: 2000, breakLength: Infinity, compact: true })}`;
      return undefined;
    }
  }
}
