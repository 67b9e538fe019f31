import type { Member, Role } from '@defray/core';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('members')
export class MemberEntity {
  @PrimaryColumn('uuid') companyId!: string;
  @PrimaryColumn('uuid') userId!: string;
  @Column('text', { array: true }) roles!: Role[];
  @Column('uuid') departmentId!: string;
  @Column('uuid', { nullable: true }) leaderUserId!: string | null;
  @Column('uuid', { nullable: true }) gradeId!: string | null;
  @Column('text') status!: Member['status'];
  @Column('boolean', { default: false }) removed!: boolean;
}
