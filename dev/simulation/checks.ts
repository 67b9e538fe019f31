import { deepEqual, equal } from 'node:assert/strict';
import sql, { raw } from 'sql-template-tag';
import type { Database } from '../../apps/server/src/platform/database/database';
import { INVARIANTS } from '../../apps/server/src/verify/invariants';
import type { Firm } from './firm';
import type { StoredDocument } from './snapshot';

/** The invariants as one function of the database, which plans them once. Planning costs more than running them. */
export async function prepareInvariants(db: Database) {
  const checks = Object.entries(INVARIANTS).map(
    ([name, { text }]) => `RETURN QUERY SELECT concat($name$${name}: $name$, found.id) FROM (${text}) found;`,
  );
  await db.rows(
    raw(`CREATE FUNCTION broken_invariants() RETURNS SETOF text LANGUAGE plpgsql STABLE SET jit = off AS
      $body$ BEGIN ${checks.join('\n')} END $body$`),
  );
  return async () => deepEqual(await db.rows(sql`SELECT broken_invariants()`), []);
}

/** Holds every document and line that the database has against the model. */
export function checkModel({ model, stored }: Firm): void {
  function stageOf({ id, status }: StoredDocument) {
    if (status === 'submitted' || status === 'in_approval') return 'waiting';
    return status === 'repaid' || (status === 'closed' && model.standing(id)) ? 'paid' : status;
  }

  for (const document of stored.documents) {
    const { id, kind, status, amount, outstanding, due, reserved } = document;
    const paper = model.paper(id);
    const isDiscarded = kind === 'claim' && status === 'closed';
    deepEqual(
      { id, kind, stage: stageOf(document), amount: isDiscarded ? 0 : amount, outstanding, due, reserved },
      { id, kind: paper.kind, stage: paper.stage, amount: model.totalOf(paper), ...model.balanceOf(paper) },
    );
  }
  equal(stored.documents.length, model.papers.size, 'A document is missing');
  equal(stored.lines.length, model.lines.size, 'An expense is missing or doubled');
  const entryCount = model.entries.length + model.entries.filter(({ reversedOn }) => reversedOn).length;
  equal(stored.entryCount, entryCount, 'A journal entry is missing or doubled');
}
