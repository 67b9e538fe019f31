import type { CrmAccount, CrmOwner, Directory } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { compact, groupBy, uniqBy } from 'es-toolkit';
import sql, { empty, raw, type Sql } from 'sql-template-tag';
import { Database } from '../platform/database/database';
import { rowsOf } from '../platform/database/rows-of';
import { Events } from '../platform/events/events';
import type { Caller, Office } from '../platform/http/caller';
import { enforce, refuse } from '../platform/refused';
import { folded } from '../platform/tables/spellings';
import { countedSource, type DealSource, type Party, type ReadDeal } from './deal';

const ROLES = ['account', 'owner'] as const;
type Listed = { account: CrmAccount; owner: CrmOwner };

/** By email, or else by a name that only one member has. */
function memberFinder(directory: Directory) {
  const members = [...directory.members.values()];
  const byEmail = new Map(members.map((member) => [member.email.toLowerCase(), member]));
  const byName = new Map(Object.entries(groupBy(members, ({ displayName }) => folded(displayName))));
  return ({ name, email }: Party) => {
    const [named, namesake] = byName.get(folded(name) || name) ?? [];
    return (byEmail.get((email ?? name).toLowerCase()) ?? (namesake ? undefined : named))?.userId;
  };
}

/** The accounts and owners that deals name. Those of open deals are kept too: a prospect costs before it earns. */
@Injectable()
export class Parties {
  constructor(
    private readonly db: Database,
    private readonly events: Events,
  ) {}

  list<Role extends keyof Listed>(companyId: string, role: Role, source: DealSource | Sql = countedSource(companyId)) {
    const own = sql`company_id = ${companyId} AND source = ${source}`;
    // Counted once into an object. Just after an import the planner knows no sizes, and a join would count for each row.
    const counts = sql`
      SELECT jsonb_object_agg(id, count) FILTER (WHERE id IS NOT NULL)
      FROM (SELECT ${raw(`${role}_id`)} AS id, count(*) FROM deals WHERE ${own} GROUP BY 1) won`;
    return this.db.rows<Listed[Role]>(sql`
      SELECT id, name, coalesce(((${counts}) ->> id)::int, 0) AS deals ${role === 'owner' ? sql`, user_id` : empty}
      FROM ${raw(`crm_${role}s`)} WHERE ${own} ORDER BY deals DESC, name, id`);
  }

  async accountNames(companyId: string): Promise<Map<string, string>> {
    const accounts = await this.db.rows<Party>(
      sql`SELECT id, name FROM crm_accounts WHERE company_id = ${companyId} AND source = ${countedSource(companyId)}`,
    );
    return new Map(accounts.map(({ id, name }) => [id, name]));
  }

  /** An owner is matched only when first seen, so that nobody comes by another's deals by changing their own name. */
  async note({ companyId, directory }: Office, source: DealSource, deals: readonly ReadDeal[]) {
    const findMember = memberFinder(directory);
    for (const role of ROLES) {
      const table = `crm_${role}s`;
      const parties = uniqBy(compact(deals.map((deal) => deal[role])), ({ id }) => id);
      const rows = parties.map((party) => ({
        ...party,
        companyId,
        source,
        ...(role === 'owner' && { userId: findMember(party) }),
      }));
      await this.db.rows(sql`
        INSERT INTO ${raw(table)} AS known SELECT * FROM ${rowsOf(table, rows)}
        ON CONFLICT (company_id, source, id) DO UPDATE SET name = excluded.name
        WHERE excluded.name NOT IN (known.name, known.id)`);
    }
  }

  async match(caller: Caller, { id, userId }: Pick<CrmOwner, 'id' | 'userId'>): Promise<string> {
    const { companyId, directory } = caller;
    if (userId) enforce(directory.refusalOfMember(userId, 'userId', { mayHaveLeft: true }));
    const chosen = sql`company_id = ${companyId} AND source = ${countedSource(companyId)} AND id = ${id}`;
    const [before] = await this.db.rows<{ userId: string | null }>(
      sql`SELECT user_id FROM crm_owners WHERE ${chosen} FOR UPDATE`,
    );
    await this.events.recordChange(caller, 'crm', id, before ?? refuse('not_found'), { userId });
    await this.db.rows(sql`UPDATE crm_owners SET user_id = ${userId} WHERE ${chosen}`);
    return id;
  }
}
