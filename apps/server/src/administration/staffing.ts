import { Injectable } from '@nestjs/common';
import { difference } from 'es-toolkit';
import { InvitationsService } from '../invitations/invitations.service';
import { Directories } from '../members/directories';
import { MembersService, type MemberChanges } from '../members/members.service';
import type { Call } from '../platform/http/call';
import type { Caller } from '../platform/http/caller';
import { refuse } from '../platform/refused';
import { GradesService } from '../standards/grades.service';
import { Moves } from '../workflow/moves';

/** Changes members, together with all that depends on them. */
@Injectable()
export class Staffing {
  constructor(
    private readonly directories: Directories,
    private readonly members: MembersService,
    private readonly grades: GradesService,
    private readonly invitations: InvitationsService,
    private readonly moves: Moves,
  ) {}

  async changeOne(caller: Caller, userId: string, changes: MemberChanges): Promise<string> {
    await this.directories.renew(caller);
    await this.change(caller, new Map([[userId, changes]]));
    return userId;
  }

  async changeAlike(caller: Caller, { userIds, addRoles, removeRoles, ...same }: Call<'updateMembers'>['body']) {
    await this.directories.renew(caller);
    const changesOf = (userId: string): MemberChanges => {
      const { roles, leaderUserId, displayName: name, status } = this.members.view(caller, userId);
      if (status === 'left') refuse('member_left', { params: { name } });
      // A whole team is often chosen with its leader in it.
      const leader = same.leaderUserId === userId ? { leaderUserId } : {};
      return { ...same, ...leader, roles: difference([...roles, ...addRoles], removeRoles) };
    };
    await this.change(caller, new Map(userIds.map((userId) => [userId, changesOf(userId)])));
    return caller.companyId;
  }

  /** The caller has renewed the directory. `authorId` answers for the change, if that is not the caller. */
  async change(caller: Caller, changes: ReadonlyMap<string, MemberChanges>, authorId?: string): Promise<void> {
    const before = caller.directory;
    const changesOf = (field: 'gradeId' | 'leaderUserId') =>
      [...changes].filter(
        ([id, { [field]: value }]) => value !== undefined && value !== before.members.get(id)?.[field],
      );
    const regraded = changesOf('gradeId');
    if (regraded.length > 0) {
      const known = (await this.grades.list(caller)).map(({ id }) => id);
      if (regraded.some(([, { gradeId }]) => gradeId && !known.includes(gradeId)))
        refuse('grade_unknown', { field: 'gradeId' });
    }

    await this.members.update(caller, changes, authorId);
    await this.invitations.forgetAwaitedLeaders(
      caller.companyId,
      changesOf('leaderUserId').map(([id]) => id),
    );
    if (difference(before.holdersOf('admin'), caller.directory.holdersOf('admin')).length > 0)
      await this.invitations.expireThoseWithRoles(caller.companyId);
    await this.moves.rerouteAll(caller);
    if (regraded.length > 0) await this.grades.reappraise(caller);
  }
}
