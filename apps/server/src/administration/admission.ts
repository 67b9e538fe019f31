import { chainFrom } from '@defray/core';
import { Inject, Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { UserEntity } from '../accounts/user.entity';
import { Revisions } from '../companies/revisions';
import type { InvitationEntity } from '../invitations/invitation.entity';
import { InviteCodes } from '../invitations/invite-codes';
import { Directories } from '../members/directories';
import { MembersService, type MemberChanges } from '../members/members.service';
import { Database } from '../platform/database/database';
import type { Caller } from '../platform/http/caller';
import { refuse } from '../platform/refused';
import { SETTINGS, type Settings } from '../platform/settings';
import { GradesService } from '../standards/grades.service';
import { Staffing } from './staffing';

/** Who gets onto the server, and into a company. */
@Injectable()
export class Admission {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly db: Database,
    private readonly revisions: Revisions,
    private readonly directories: Directories,
    private readonly members: MembersService,
    private readonly grades: GradesService,
    private readonly codes: InviteCodes,
    private readonly staffing: Staffing,
  ) {}

  /** The first account has nobody to invite it. */
  async checkSignUp(email: string, inviteCode?: string): Promise<void> {
    if (inviteCode) await this.codes.lookUp(inviteCode, email);
    else if (await this.isLimitedAnd(sql`EXISTS (SELECT FROM users WHERE NOT deleted)`))
      refuse('invitation_required', { field: 'inviteCode' });
  }

  /** Or else any employee could found a company, and let anyone in with its code. */
  async checkFounder(userId: string): Promise<void> {
    const isAdmin = sql`EXISTS (SELECT FROM members WHERE user_id = ${userId} AND status = 'active' AND 'admin' = ANY(roles))`;
    if (await this.isLimitedAnd(sql`EXISTS (SELECT FROM companies) AND NOT ${isAdmin}`)) refuse('founding_limited');
  }

  async join(userId: string, typed: string): Promise<string> {
    const user = await this.db.manager.findOneByOrFail(UserEntity, { id: userId });
    const { company } = await this.codes.lookUp(typed, user.email);
    await this.revisions.renew(company);
    // Read again under the company's lock, since it may have been used or withdrawn meanwhile.
    const invitation = (await this.codes.lookUp(typed)).invitation ?? (await this.codes.awaiting(company.id, user));
    await this.members.add(company, userId, ['employee']);
    const caller = await this.directories.callerOf(userId, company);
    await this.staffing.change(
      caller,
      invitation ? await this.changesOf(caller, invitation) : new Map(),
      invitation?.invitedById,
    );
    return company.id;
  }

  private async isLimitedAnd(condition: Sql) {
    if (this.settings.DEFRAY_SIGN_UP === 'open') return false;
    return (await this.db.row<{ holds: boolean }>(sql`SELECT ${condition} AS holds`)).holds;
  }

  /** What has gone since the invitation was made is passed over: nobody is kept out by an archived department. */
  private async changesOf(caller: Caller, invitation: InvitationEntity) {
    const { userId, directory } = caller;
    const { departmentId, leaderUserId, gradeId } = invitation;
    const leadersFrom = (id: string | null) => chainFrom(id, (each) => directory.members.get(each)?.leaderUserId);

    const own: MemberChanges = { roles: [...directory.rolesOf(userId), ...invitation.roles] };
    if (departmentId && !directory.refusalOfDepartment(departmentId, 'departmentId')) own.departmentId = departmentId;
    if (directory.isActive(leaderUserId) && !leadersFrom(leaderUserId).includes(userId))
      own.leaderUserId = leaderUserId;
    if (gradeId && (await this.grades.list(caller)).some(({ id }) => id === gradeId)) own.gradeId = gradeId;

    const above = leadersFrom(own.leaderUserId ?? userId);
    const reports = (await this.codes.use(invitation, userId)).filter(
      (id) => directory.isActive(id) && !above.includes(id),
    );
    return new Map([...reports.map((id): [string, MemberChanges] => [id, { leaderUserId: userId }]), [userId, own]]);
  }
}
