import type { Minor, PayMethod } from '@defray/core';
import { Column, Entity } from 'typeorm';
import { CompanyRecord } from '../platform/database/company-record';

@Entity('payments')
export class PaymentEntity extends CompanyRecord {
  @Column('uuid') documentId!: string;
  @Column('uuid') payeeId!: string;
  @Column('bigint') amount!: Minor;
  @Column('text') method!: PayMethod;
  @Column('text', { nullable: true }) accountFingerprint!: string | null;
  @Column('date') paidOn!: string;
  @Column('text') reference!: string;
  @Column('uuid') paidById!: string;
  @Column('uuid') entryId!: string;
}
