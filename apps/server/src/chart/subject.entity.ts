import type { Control } from '@defray/core';
import { Column, Entity } from 'typeorm';
import { CompanyRecord } from '../platform/database/company-record';

@Entity('subjects')
export class SubjectEntity extends CompanyRecord {
  @Column('text') code!: string;
  @Column('text') name!: string;
  @Column('uuid', { nullable: true }) parentId!: string | null;
  @Column('text', { nullable: true }) control!: Control | null;
  @Column('boolean') exportUnderParent!: boolean;
  @Column('boolean') archived!: boolean;
}
