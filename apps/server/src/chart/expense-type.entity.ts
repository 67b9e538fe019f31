import type { Minor, TypeColour, TypeIcon } from '@defray/core';
import { Column, Entity } from 'typeorm';
import { CompanyRecord } from '../platform/database/company-record';

@Entity('expense_types')
export class ExpenseTypeEntity extends CompanyRecord {
  @Column('text') name!: string;
  @Column('uuid') subjectId!: string;
  @Column('text') icon!: TypeIcon;
  @Column('text') colour!: TypeColour;
  @Column('integer') order!: number;
  @Column('bigint', { nullable: true }) perItemLimit!: Minor | null;
  @Column('bigint', { nullable: true }) perDayLimit!: Minor | null;
  @Column('boolean') archived!: boolean;
}
