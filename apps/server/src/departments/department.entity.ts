import type { Minor } from '@defray/core';
import { Column, Entity } from 'typeorm';
import { CompanyRecord } from '../platform/database/company-record';

@Entity('departments')
export class DepartmentEntity extends CompanyRecord {
  @Column('text') name!: string;
  @Column('uuid', { nullable: true }) parentId!: string | null;
  @Column('uuid', { nullable: true }) headUserId!: string | null;
  @Column('bigint', { nullable: true }) budgetAnnual!: Minor | null;
  @Column('boolean') archived!: boolean;
}
