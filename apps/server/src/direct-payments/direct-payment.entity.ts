import type { Minor, PayMethod, StoredFile } from '@defray/core';
import { Column, Entity } from 'typeorm';
import { CompanyRecord } from '../platform/database/company-record';

@Entity('direct_payments')
export class DirectPaymentEntity extends CompanyRecord {
  @Column('text') vendor!: string;
  @Column('text') vendorKey!: string;
  @Column('bigint') amount!: Minor;
  @Column('bigint', { nullable: true }) taxAmount!: Minor | null;
  @Column('uuid') typeId!: string;
  @Column('uuid') deptId!: string;
  @Column('uuid', { nullable: true }) projectId!: string | null;
  @Column('uuid', { nullable: true }) travelRequestId!: string | null;
  @Column('date') paidAt!: string;
  @Column('text') method!: PayMethod;
  @Column('uuid', { nullable: true }) payingAccountId!: string | null;
  @Column('text', { nullable: true }) invoiceNo!: string | null;
  /** Null once it is reversed. A trigger keeps it apart from those of expenses. */
  @Column('text', { nullable: true }) invoiceKey!: string | null;
  @Column('text') note!: string;
  @Column('jsonb') receipts!: StoredFile[];
  @Column('uuid') recordedById!: string;
  @Column('uuid') entryId!: string;
  @Column('boolean') reversed!: boolean;
}
