import { chainFrom, withEmployee, type Directory, type Member, type Role } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { pick } from 'es-toolkit';
import sql from 'sql-template-tag';
import { Revisions } from '../companies/revisions';
import { Database } from '../platform/database/database';
import { rowsOf } from '../platform/database/rows-of';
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

  /** Joining twice changes nothing. Someone who had left starts afresh. */
  async add(company: CallerCompany, userId: string, roles: Role[]): Promise<void> {
    await this.revisions.renew(company);
    const key = { companyId: company.id, userId };
    const existing = await this.db.manager.findOneBy(MemberEntity, key);
    if (existing?.removed) refuse('removed_from_company');
    if (existing?.status === 'active') return;
    await this.db.manager.upsert(
      MemberEntity,
      { ...key, roles, departmentId: company.defaultDepartmentId, leaderUserId: null, gradeId: null, status: 'active' },
      ['companyId', 'userId'],
    );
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

  /** The caller has renewed the directory. `authorId` is whom the audit log names. */
  async update(caller: Caller, changes: ReadonlyMap<string, MemberChanges>, authorId = caller.userId): Promise<void> {
    if (changes.size === 0) return;
    const { companyId } = caller;
    const revisions = [...changes].map(([userId, change]) => this.revisionOf(caller, userId, change));
    const rows = revisions.map(({ after }) => ({ ...after, userId: after.id }));
    await this.db.rows(sql`
      UPDATE members SET (roles, department_id, leader_user_id, grade_id, status, removed)
        = (new.roles, new.department_id, new.leader_user_id, new.grade_id, new.status, new.removed)
      FROM ${rowsOf('members', rows)} new WHERE members.company_id = ${companyId} AND members.user_id = new.user_id`);
    await this.directories.reload(caller);

    const leaderOf = (id: string) => caller.directory.members.get(id)?.leaderUserId;
    if ([...changes.keys()].some((id) => chainFrom(leaderOf(id), leaderOf).includes(id)))
      refuse('leader_cycle', { field: 'leaderUserId' });
    if (caller.directory.holdersOf('admin').length === 0) refuse('last_admin', { field: 'roles' });
    await this.events.recordChanges({ companyId, userId: authorId }, 'member', revisions);
  }

  private revisionOf(caller: Caller, id: string, changes: MemberChanges) {
    const member = this.view(caller, id);
    const before = { id, ...pick(member, ['roles', 'departmentId', 'leaderUserId', 'gradeId', 'status', 'removed']) };
    const after = { ...before, ...changes, roles: withEmployee(changes.roles ?? before.roles) };
    if (after.status === 'active') after.removed = false;

    const { directory } = caller;
    const returns = before.status === 'left' && after.status === 'active';
    if (returns && !member.email) refuse('account_deleted', { params: { name: member.displayName } });
    if (returns || after.departmentId !== before.departmentId)
      enforce(directory.refusalOfDepartment(after.departmentId, 'departmentId'));
    if (after.leaderUserId && after.leaderUserId !== before.leaderUserId)
      enforce(directory.refusalOfMember(after.leaderUserId, 'leaderUserId'));
    return { before, after };
  }
}
