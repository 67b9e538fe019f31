import type { DocumentKind, People, Role, Status } from '@defray/core';
import sql, { raw } from 'sql-template-tag';
import type { Database } from '../../apps/server/src/platform/database/database';
import { columnOf } from '../../apps/server/src/platform/database/rows-of';

export interface StoredDocument extends People {
  id: string;
  kind: DocumentKind;
  status: Status;
  round: number;
  version: number;
  amount: number;
  outstanding: number;
  due: number;
  reserved: number;
  waitingOn: string[];
  travellerIds: string[];
  payRunId: string | null;
  submittedById: string | null;
}

export interface StoredLine {
  id: string;
  claimId: string | null;
  ownerId: string;
  amount: number;
  currency: string;
  version: number;
}

/** What the database holds of one company. Moves are chosen from it, and the model is held against it. */
export interface Snapshot {
  documents: StoredDocument[];
  lines: StoredLine[];
  members: { userId: string; roles: Role[]; status: 'active' | 'left' }[];
  entryCount: number;
}

/** The seed gives documents and lines their ids, so their order is the same in every run. */
export function takeSnapshot(db: Database, companyId: string): Promise<Snapshot> {
  function all(table: string, properties: string) {
    const columns = raw(properties.replace(/\w+/g, (property) => `${columnOf(property)} AS "${property}"`));
    return sql`to_json(ARRAY(
      SELECT r FROM (SELECT ${columns} FROM ${raw(table)} WHERE company_id = ${companyId} ORDER BY 1) r))`;
  }
  const ofDocument = `id, kind, status, round, version, amount, outstanding, due, reserved, waitingOn, travellerIds,
    payRunId, filedById, applicantId, chargeToId, payeeId, submittedById`;
  return db.row(sql`SELECT ${all('documents', ofDocument)} AS documents,
    ${all('expense_lines', 'id, claimId, ownerId, amount, currency, version')} AS lines,
    ${all('members', 'userId, roles, status')} AS members,
    (SELECT count(*) FROM journal_entries WHERE company_id = ${companyId}) AS entry_count`);
}
