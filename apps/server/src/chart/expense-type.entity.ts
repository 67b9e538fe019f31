import type { CustomField, Entry, LimitPair, Minor, TypeColour, TypeIcon } from '@defray/core';
import { Column, Entity } from 'typeorm';
import { CompanyRecord } from '../platform/database/company-record';

@Entity('expense_types')
export class ExpenseTypeEntity extends CompanyRecord {
  @Column('text') name!: string;
  @Column('uuid') subjectId!: string;
  @Column('text') icon!: TypeIcon;
  @Column('text') colour!: TypeColour;
  @Column('integer') order!: number;
  @Column('text') hint!: string;
  @Column('text') entry!: Entry;
  @Column('text') unit!: string;
  @Column('numeric', { nullable: true }) unitRate!: string | null;
  @Column('bigint', { nullable: true }) perItemLimit!: Minor | null;
  @Column('bigint', { nullable: true }) perDayLimit!: Minor | null;
  @Column('jsonb') gradeLimits!: Record<string, LimitPair<Minor>>;
  @Column('jsonb') personLimits!: Record<string, LimitPair<Minor>>;
  @Column('bigint', { nullable: true }) receiptAbove!: Minor | null;
  @Column('bigint', { nullable: true }) invoiceNoAbove!: Minor | null;
  @Column('uuid', { array: true }) departmentIds!: string[];
  @Column('boolean') taxDeductible!: boolean;
  @Column('jsonb') customFields!: CustomField[];
  @Column('boolean') archived!: boolean;
}
