import type { Allocation, CustomValue, Cut, Minor, StoredFile } from '@defray/core';
import { Column, Entity } from 'typeorm';
import { CompanyRecord } from '../platform/database/company-record';

@Entity('expense_lines')
export class ExpenseLineEntity extends CompanyRecord {
  /** Counts edits by people. Filing, pricing and flagging leave it alone, so they never outdate a phone's queue. */
  @Column('integer') version!: number;
  @Column('uuid', { nullable: true }) claimId!: string | null;
  @Column('uuid') ownerId!: string;
  @Column('uuid') createdById!: string;
  @Column('date') date!: string;
  @Column('uuid', { nullable: true }) typeId!: string | null;
  /** Set exactly while the line's claim is beyond draft. */
  @Column('uuid', { nullable: true }) subjectId!: string | null;
  /** Frozen with the subject. */
  @Column('boolean') taxDeductible!: boolean;
  @Column('bigint') amount!: Minor;
  @Column('numeric', { nullable: true }) quantity!: string | null;
  @Column('text') unit!: string;
  @Column('numeric', { nullable: true }) unitRate!: string | null;
  @Column('integer') days!: number;
  @Column('jsonb', { nullable: true }) cut?: Cut | null;
  @Column('jsonb') customValues!: CustomValue[];
  @Column('bigint', { nullable: true }) taxAmount!: Minor | null;
  @Column('text') currency!: string;
  @Column('numeric', { nullable: true }) rate!: string | null;
  @Column('bigint', { nullable: true }) cardAmount!: Minor | null;
  @Column('numeric', { nullable: true }) tableRate!: string | null;
  @Column('date', { nullable: true }) rateDate!: string | null;
  @Column('bigint', { nullable: true }) homeAmount!: Minor | null;
  @Column('text') merchant!: string;
  @Column('text') note!: string;
  @Column('text', { nullable: true }) invoiceNo!: string | null;
  @Column('text', { nullable: true }) invoiceKey!: string | null;
  @Column('bigint', { nullable: true }) overBy!: Minor | null;
  @Column('bigint', { nullable: true }) overPart!: Minor | null;
  @Column('text') overReason!: string;
  @Column('uuid', { array: true }) sharedWithIds!: string[];
  @Column('jsonb') allocations!: Allocation[];
  @Column('jsonb') receipts!: StoredFile[];
  @Column('timestamptz') createdAt!: Date;
  /** No column. It depends on other expenses, so the database's function of this name is asked when one is read. */
  possibleDuplicate?: boolean;
}
