import { chainFrom, ROLES, type Directory, type Member, type Role } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { pick } from 'es-toolkit';
import sql from 'sql-template-tag';
import { Revisions } from '../companies/revisions';
import { Database } from '../platform/database/database';
import { Events } from '../platform/events/events';
import type { Caller, CallerCompany } from '../platform/http/caller';
import { enforce, refuse } from '../platform/refused';
import { Directories } from './directories';
import { MemberEntity } from './member.entity';

export type MemberChanges = Partial<Omit<MemberEntity, 'companyId' | 'userId'>>;

@Injectable()
export class MembersService {
  constructor(
    private readonly db: Database,
    private readonly events: Events,
    private readonly revisions: Revisions,
    private readonly directories: Directories,
  ) {}

  view({ directory }: Caller, userId: string): Member {
    return directory.members.get(userId) ?? refuse('not_found');
  }

  /** Joining twice changes nothing. */
  async add(company: CallerCompany, userId: string, roles: Role[]): Promise<void> {
    await this.revisions.renew(company);
    const key = { companyId: company.id, userId };
    const existing = await this.db.manager.findOneBy(MemberEntity, key);
    if (existing?.status === 'left') refuse('removed_from_company');
    if (existing) return;
    await this.db.manager.insert(MemberEntity, {
      ...key,
      roles,
      departmentId: company.defaultDepartmentId,
      status: 'active',
    });
    await this.events.append(key, { subject: 'member', subjectId: userId, type: 'joined', after: { roles } });
  }

  /** Makes `userIds` exactly those who have a grade. The caller has renewed the directory. */
  async giveGrade(caller: Caller, gradeId: string, userIds: string[]): Promise<void> {
    const { companyId, directory } = caller;
    for (const userId of userIds) enforce(directory.refusalOfMember(userId, 'memberIds', { mayHaveLeft: true }));
    await this.db.rows(sql`
      UPDATE members SET grade_id = CASE WHEN user_id = ANY(${userIds}) THEN ${gradeId}::uuid END
      WHERE company_id = ${companyId} AND (grade_id = ${gradeId} OR user_id = ANY(${userIds}))`);
    await this.directories.reload(caller);
    const holdersIn = ({ members }: Directory) => ({
      memberIds: [...members.keys()].filter((userId) => members.get(userId)?.gradeId === gradeId),
    });
    await this.events.recordChange(caller, 'grade', gradeId, holdersIn(directory), holdersIn(caller.directory));
  }

  async update(caller: Caller, userId: string, changes: MemberChanges): Promise<void> {
    await this.directories.renew(caller);
    const before = pick(this.view(caller, userId), ['roles', 'departmentId', 'leaderUserId', 'status']);
    const after = { ...before, ...changes };
    // Everyone files expenses, whatever else they do.
    after.roles = ROLES.filter((role) => role === 'employee' || after.roles.includes(role));

    const { directory } = caller;
    if (after.departmentId !== before.departmentId)
      enforce(directory.refusalOfDepartment(after.departmentId, 'departmentId'));
    if (after.leaderUserId && after.leaderUserId !== before.leaderUserId) {
      enforce(directory.refusalOfMember(after.leaderUserId, 'leaderUserId'));
      const leaders = chainFrom(after.leaderUserId, (id) => directory.members.get(id)?.leaderUserId);
      if (leaders.includes(userId)) refuse('leader_cycle', { field: 'leaderUserId' });
    }

    await this.db.manager.update(MemberEntity, { companyId: caller.companyId, userId }, after);
    await this.directories.reload(caller);
    if (caller.directory.holdersOf('admin').length === 0) refuse('last_admin', { field: 'roles' });
    await this.events.recordChange(caller, 'member', userId, before, after);
  }
}
