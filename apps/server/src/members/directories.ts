import { dateIn, Directory } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { omit } from 'es-toolkit';
import sql from 'sql-template-tag';
import { RevisionCache, Revisions } from '../companies/revisions';
import { Clock } from '../platform/clock';
import { Database } from '../platform/database/database';
import type { Caller, CallerCompany, Office } from '../platform/http/caller';
import { refuse } from '../platform/refused';

/** Keeps `caller.directory` true to the database. */
@Injectable()
export class Directories {
  private readonly cache = new RevisionCache(
    async (companyId) =>
      new Directory(
        await this.db.rows(sql`
      SELECT user_id, display_name, pinyin, CASE WHEN deleted THEN '' ELSE email END AS email, email_verified, roles,
        department_id, leader_user_id, grade_id, status, removed,
        (SELECT stand_in_id FROM stand_ins s WHERE (s.company_id, s.user_id) = (members.company_id, members.user_id) AND in_force)
      FROM members JOIN users ON users.id = members.user_id
      WHERE company_id = ${companyId} ORDER BY coalesce(nullif(pinyin, ''), lower(display_name)), user_id`),
        await this.db.rows(
          sql`SELECT id, parent_id, head_user_id, archived FROM departments WHERE company_id = ${companyId}`,
        ),
        await this.db.rows(sql`SELECT owner_id, delegate_id, ends_on FROM delegations WHERE company_id = ${companyId}`),
      ),
  );

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly revisions: Revisions,
  ) {}

  async callerOf(userId: string, company: CallerCompany): Promise<Caller> {
    const today = dateIn(company.timeZone, this.clock.now());
    return { userId, companyId: company.id, company, today, directory: await this.cache.of(company) };
  }

  async officeOf(companyId: string): Promise<Office> {
    const company = await this.db.row<CallerCompany>(sql`SELECT * FROM companies WHERE id = ${companyId}`);
    return omit(await this.callerOf('', company), ['userId']);
  }

  /** Before changing members, departments or delegations. */
  async renew(caller: Caller): Promise<void> {
    await this.revisions.renew(caller.company);
    await this.recheck(caller);
  }

  /** Before routing a document, so that it cannot be given to someone who is being removed at that moment. */
  async hold(caller: Caller): Promise<void> {
    await this.revisions.hold(caller.company);
    await this.recheck(caller);
  }

  async reload(caller: Caller): Promise<void> {
    caller.directory = await this.cache.of(caller.company);
  }

  private async recheck(caller: Caller) {
    await this.reload(caller);
    if (!caller.directory.isActive(caller.userId)) refuse('not_found');
  }
}
