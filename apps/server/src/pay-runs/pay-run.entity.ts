import type { Minor, PayRunRow } from '@defray/core';
import { Column, Entity } from 'typeorm';
import type { SealedAccount } from '../bank-accounts/bank-account.entity';
import { CompanyRecord } from '../platform/database/company-record';

/** A document as it stood when the run opened, which is what the bank was told. */
export interface RunItem {
  id: string;
  number: string;
  title: string;
  payeeId: string;
  account: SealedAccount | null;
  offset: Minor;
  payable: Minor;
}

@Entity('pay_runs')
export class PayRunEntity extends CompanyRecord {
  @Column('integer') number!: number;
  @Column('text') status!: PayRunRow['status'];
  @Column('date') payOn!: string;
  @Column('uuid', { nullable: true }) payingAccountId!: string | null;
  @Column('jsonb') items!: RunItem[];
  @Column('uuid', { array: true }) refusedIds!: string[];
  @Column('integer') count!: number;
  @Column('bigint') total!: Minor;
  @Column('uuid') createdById!: string;
  @Column('timestamptz') createdAt!: Date;
}
