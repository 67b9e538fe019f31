import { Injectable } from '@nestjs/common';
import { compact } from 'es-toolkit';
import sql from 'sql-template-tag';
import { UserEntity } from '../accounts/user.entity';
import { CompanyEntity } from '../companies/company.entity';
import { readInviteCode } from '../companies/invite-code';
import { Database } from '../platform/database/database';
import { Keys } from '../platform/keys';
import { refuse } from '../platform/refused';
import { InvitationEntity } from './invitation.entity';
import { InvitationsService } from './invitations.service';

const AT_FIELD = { field: 'inviteCode' };

/** One field takes both a company's own code and the code of a personal invitation. */
@Injectable()
export class InviteCodes {
  constructor(
    private readonly db: Database,
    private readonly keys: Keys,
    private readonly invitations: InvitationsService,
  ) {}

  /** With `email`, it refuses an invitation that is someone else's. */
  async lookUp(
    typed: string,
    email?: string,
  ): Promise<{ company: CompanyEntity; invitation: InvitationEntity | null }> {
    const { manager } = this.db;
    const inviteCode = readInviteCode(typed);
    const invitation = await manager.findOneBy(InvitationEntity, { fingerprint: this.keys.fingerprint(inviteCode) });
    const company = await manager.findOneBy(CompanyEntity, invitation ? { id: invitation.companyId } : { inviteCode });
    if (!company) refuse('invite_code_unknown', AT_FIELD);
    if (invitation && !this.invitations.isOpen(invitation)) refuse('invitation_spent', AT_FIELD);
    if (invitation && email && invitation.email !== email)
      refuse('invitation_for_another', { ...AT_FIELD, params: { email: invitation.email } });
    return { company, invitation };
  }

  /** Someone who has proved their address needs no personal code. */
  async awaiting(companyId: string, { email, emailVerified }: UserEntity): Promise<InvitationEntity | null> {
    const invitation = emailVerified && (await this.db.manager.findOneBy(InvitationEntity, { companyId, email }));
    return invitation && this.invitations.isOpen(invitation) ? invitation : null;
  }

  /** Gives the members who were waiting for this person to become their leader. */
  async use({ companyId, id, email }: InvitationEntity, userId: string): Promise<string[]> {
    await this.db.manager.update(InvitationEntity, { companyId, id }, { usedById: userId });
    const reports = await this.db.rows<Pick<InvitationEntity, 'usedById'>>(sql`
      UPDATE invitations SET leader_user_id = ${userId}, leader_email = NULL
      WHERE company_id = ${companyId} AND leader_email = ${email} RETURNING used_by_id`);
    return compact(reports.map(({ usedById }) => usedById));
  }
}
