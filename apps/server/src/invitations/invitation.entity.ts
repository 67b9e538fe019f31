import type { Role } from '@defray/core';
import { Column, Entity } from 'typeorm';
import { CompanyRecord } from '../platform/database/company-record';

@Entity('invitations')
export class InvitationEntity extends CompanyRecord {
  @Column('text') email!: string;
  @Column('text') name!: string;
  @Column('text') sealedCode!: string;
  @Column('text') fingerprint!: string;
  @Column('text', { array: true }) roles!: Role[];
  @Column('uuid', { nullable: true }) departmentId!: string | null;
  @Column('uuid', { nullable: true }) gradeId!: string | null;
  @Column('uuid', { nullable: true }) leaderUserId!: string | null;
  /** A leader who is invited too, and has yet to join. A used invitation is kept for this. */
  @Column('text', { nullable: true }) leaderEmail!: string | null;
  @Column('uuid') invitedById!: string;
  @Column('timestamptz') expiresAt!: Date;
  @Column('uuid', { nullable: true }) usedById!: string | null;
}

export type Terms = Pick<
  InvitationEntity,
  'email' | 'name' | 'roles' | 'departmentId' | 'gradeId' | 'leaderUserId' | 'leaderEmail'
>;
