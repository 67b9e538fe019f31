import type { Minor } from '@defray/core';
import { Column, Entity } from 'typeorm';
import { CompanyRecord } from '../platform/database/company-record';

@Entity('projects')
export class ProjectEntity extends CompanyRecord {
  @Column('text') name!: string;
  @Column('bigint', { nullable: true }) budget!: Minor | null;
  @Column('text', { nullable: true }) crmAccountId!: string | null;
  @Column('boolean') active!: boolean;
}
