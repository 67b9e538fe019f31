import { fields } from '@defray/core';
import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import sql, { empty } from 'sql-template-tag';
import { Tokens } from '../accounts/tokens';
import { Database } from '../platform/database/database';
import { routeOf, type GuardedRequest } from '../platform/http/call';
import type { CallerCompany } from '../platform/http/caller';
import { refuse } from '../platform/refused';
import { Directories } from './directories';

/** Applies each route's `access`. The session and the membership are read every time, so ending either acts at once. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly db: Database,
    private readonly tokens: Tokens,
    private readonly directories: Directories,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const { access } = routeOf(context);
    if (access === 'public') return true;

    const request = context.switchToHttp().getRequest<GuardedRequest>();
    const { sub: userId, sid } = this.tokens.readBearer(request.headers.authorization) ?? refuse('unauthenticated');
    const [company, another] = await this.companiesOf(
      sid,
      access === 'user' ? undefined : request.headers['x-company-id'],
    );
    if (!company) refuse('unauthenticated');
    request.caller = { userId };
    if (access === 'user') return true;

    if (company.id === null) refuse('not_found');
    if (another) refuse('company_required');
    const caller = await this.directories.callerOf(userId, company);
    request.caller = caller;
    return access === 'member' || caller.directory.hasAnyRole(userId, access) || refuse('not_allowed');
  }

  /** No row if the session has ended, and a row of nulls if its user is in no such company. */
  private companiesOf(sessionId: string, header: unknown) {
    const companyId = header ? (fields.id.safeParse(header).data ?? refuse('not_found')) : undefined;
    return this.db.rows<CallerCompany | { id: null }>(sql`
      SELECT companies.* FROM sessions
      LEFT JOIN members ON members.user_id = sessions.user_id AND members.status = 'active'
        ${companyId ? sql`AND members.company_id = ${companyId}` : empty}
      LEFT JOIN companies ON companies.id = members.company_id
      WHERE sessions.id = ${sessionId} LIMIT 2`);
  }
}
