import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import sql from 'sql-template-tag';
import { Database } from '../platform/database/database';
import type { CallerCompany } from '../platform/http/caller';

/**
 * Nearly every request needs a company's members or chart, which seldom change. They are kept in memory under the
 * company's revision, which each request reads afresh, so no server ever acts on outdated settings.
 */
export class RevisionCache<Value extends object> {
  private readonly held = new LRUCache<string, { revision: string; value: Value }>({ max: 500 });

  constructor(private readonly load: (companyId: string) => Promise<Value>) {}

  async of({ id, revision }: Pick<CallerCompany, 'id' | 'revision'>): Promise<Value> {
    const held = this.held.get(id);
    if (held?.revision === revision) return held.value;
    const value = await this.load(id);
    if (revision) this.held.set(id, { revision, value });
    return value;
  }
}

/** The company's row is the first lock that any transaction takes. */
@Injectable()
export class Revisions {
  constructor(private readonly db: Database) {}

  /** Before changing a setting: waits for the changes and actions under way, and outdates the caches on commit. */
  async renew(company: CallerCompany): Promise<void> {
    const current = await this.db.row<CallerCompany>(
      sql`UPDATE companies SET revision = ${randomUUID()} WHERE id = ${company.id} RETURNING *`,
    );
    Object.assign(company, current, { revision: null });
  }

  /** Before changing what a user's companies show of them, those that they have left included. */
  async renewAllOf(userId: string): Promise<CallerCompany[]> {
    const companies = await this.db.rows<CallerCompany>(
      sql`SELECT * FROM companies WHERE id IN (SELECT company_id FROM members WHERE user_id = ${userId}) ORDER BY id`,
    );
    for (const company of companies) await this.renew(company);
    return companies;
  }

  /** Before relying on the settings: brings `company` up to date, and keeps them as they are until commit. */
  async hold(company: CallerCompany): Promise<void> {
    if (company.revision === null) return;
    Object.assign(company, await this.db.row(sql`SELECT * FROM companies WHERE id = ${company.id} FOR SHARE`));
  }
}
