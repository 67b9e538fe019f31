import { randomUUID } from 'node:crypto';
import { INVITATION_DAYS, MAX_OPEN_INVITATIONS, withEmployee, type Invitation } from '@defray/core';
import { Inject, Injectable } from '@nestjs/common';
import { pick, uniq } from 'es-toolkit';
import sql from 'sql-template-tag';
import { In, IsNull, MoreThan } from 'typeorm';
import { UserEntity } from '../accounts/user.entity';
import { newInviteCode } from '../companies/invite-code';
import { Directories } from '../members/directories';
import { Clock, DAY_MS } from '../platform/clock';
import { Database } from '../platform/database/database';
import { rowsOf } from '../platform/database/rows-of';
import { Events } from '../platform/events/events';
import type { Call } from '../platform/http/call';
import type { Caller } from '../platform/http/caller';
import { Keys } from '../platform/keys';
import { Mailer } from '../platform/mail/mailer';
import { enforce, refuse } from '../platform/refused';
import { SETTINGS, type Settings } from '../platform/settings';
import { invitationMail } from './invitation-mail';
import { InvitationEntity, type Terms } from './invitation.entity';

/** Longer than a company's code, so that the two never meet. */
const CODE_LENGTH = 12;

@Injectable()
export class InvitationsService {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly keys: Keys,
    private readonly events: Events,
    private readonly mailer: Mailer,
    private readonly directories: Directories,
  ) {}

  stored(companyId: string): Promise<InvitationEntity[]> {
    return this.db.rows(sql`SELECT * FROM invitations WHERE company_id = ${companyId} ORDER BY email`);
  }

  isOpen({ usedById, expiresAt }: InvitationEntity): boolean {
    return !usedById && expiresAt > this.clock.now();
  }

  async list({ companyId, directory }: Caller): Promise<Invitation[]> {
    const stored = await this.stored(companyId);
    return stored
      .filter(({ usedById, email }) => !usedById && !directory.withEmail(email)?.removed)
      .map((invitation) => ({
        ...pick(invitation, ['id', 'email', 'name', 'roles', 'departmentId']),
        code: this.keys.unseal(invitation.sealedCode),
        expiresAt: invitation.expiresAt.toISOString(),
        expired: !this.isOpen(invitation),
      }));
  }

  async view(caller: Caller, id: string): Promise<Invitation> {
    return (await this.list(caller)).find((invitation) => invitation.id === id) ?? refuse('not_found');
  }

  async invite(caller: Caller, { emails, ...terms }: Call<'invite'>['body']): Promise<string> {
    await this.directories.renew(caller);
    const { directory } = caller;
    if (terms.departmentId) enforce(directory.refusalOfDepartment(terms.departmentId, 'departmentId'));
    if (terms.leaderUserId) enforce(directory.refusalOfMember(terms.leaderUserId, 'leaderUserId'));
    for (const email of emails) {
      const member = directory.withEmail(email);
      if (member?.status === 'active') refuse('already_member', { field: 'emails', params: { email } });
      if (member?.removed) refuse('member_removed', { field: 'emails', params: { name: member.displayName } });
    }
    await this.issue(
      caller,
      uniq(emails).map((email) => ({ ...terms, email, name: '', gradeId: null, leaderEmail: null })),
    );
    return caller.companyId;
  }

  /**
   * An open invitation takes the new terms and keeps its code, so nobody is mailed twice. One for a member is used from
   * the start, and only remembers a leader who has yet to join. The caller has renewed the directory.
   */
  async issue(caller: Caller, wanted: readonly Terms[]): Promise<void> {
    const { companyId, userId, directory } = caller;
    const { manager } = this.db;
    const earlier = new Map((await this.stored(companyId)).map((invitation) => [invitation.email, invitation]));
    const toMail: { to: string; code: string }[] = [];

    const rows = wanted.map((terms): InvitationEntity => {
      const before = earlier.get(terms.email);
      const settled = { ...terms, roles: withEmployee(terms.roles), name: terms.name || (before?.name ?? '') };
      const member = directory.withEmail(terms.email);
      const usedById = member?.status === 'active' ? member.userId : null;
      if (before && this.isOpen(before)) return { ...before, ...settled, usedById };
      const code = newInviteCode(CODE_LENGTH);
      if (!usedById) toMail.push({ to: terms.email, code });
      return {
        ...{ ...settled, companyId, id: before?.id ?? randomUUID(), invitedById: userId, usedById },
        sealedCode: this.keys.seal(code),
        fingerprint: this.keys.fingerprint(code),
        expiresAt: this.clock.after(INVITATION_DAYS * DAY_MS),
      };
    });

    await manager.delete(InvitationEntity, { companyId, id: In(rows.map(({ id }) => id)) });
    await this.db.rows(sql`INSERT INTO invitations SELECT * FROM ${rowsOf('invitations', rows)}`);
    const open = { companyId, usedById: IsNull(), expiresAt: MoreThan(this.clock.now()) };
    if ((await manager.countBy(InvitationEntity, open)) > MAX_OPEN_INVITATIONS)
      refuse('too_many_invitations', { params: { limit: MAX_OPEN_INVITATIONS } });

    await this.events.appendAll(
      caller,
      rows.flatMap(({ id, usedById, email, roles, departmentId }) =>
        usedById
          ? []
          : { subject: 'invitation', subjectId: id, type: 'created', after: { email, roles, departmentId } },
      ),
    );
    const { language } = await manager.findOneByOrFail(UserEntity, { id: userId });
    const address = this.settings.DEFRAY_PUBLIC_URL;
    if (toMail.length > 0)
      await this.mailer.send(...toMail.map((mail) => invitationMail(caller, { ...mail, language, address })));
  }

  async renew(caller: Caller, id: string): Promise<string> {
    const invitation = await this.lock(caller, id);
    const { email } = invitation;
    if (caller.directory.withEmail(email)?.status === 'active') refuse('already_member', { params: { email } });
    await this.db.manager.update(InvitationEntity, { companyId: caller.companyId, id }, { expiresAt: new Date(0) });
    await this.issue(caller, [invitation]);
    return id;
  }

  async withdraw(caller: Caller, id: string): Promise<string> {
    const { email } = await this.lock(caller, id);
    await this.db.manager.delete(InvitationEntity, { companyId: caller.companyId, id });
    await this.events.append(caller, { subject: 'invitation', subjectId: id, type: 'removed', before: { email } });
    return id;
  }

  /** An admin can read every code. So when one stops being an admin, those that give a role must be sent anew. */
  async expireThoseWithRoles(companyId: string): Promise<void> {
    await this.db.rows(sql`
      UPDATE invitations SET expires_at = least(expires_at, ${this.clock.now()})
      WHERE company_id = ${companyId} AND roles <> '{employee}'`);
  }

  /** A leader who was chosen since is not replaced when the awaited one joins. */
  async forgetAwaitedLeaders(companyId: string, userIds: string[]): Promise<void> {
    if (userIds.length > 0)
      await this.db.manager.update(InvitationEntity, { companyId, usedById: In(userIds) }, { leaderEmail: null });
  }

  private async lock(caller: Caller, id: string) {
    await this.directories.renew(caller);
    const where = { companyId: caller.companyId, id, usedById: IsNull() };
    return (await this.db.manager.findOneBy(InvitationEntity, where)) ?? refuse('not_found');
  }
}
