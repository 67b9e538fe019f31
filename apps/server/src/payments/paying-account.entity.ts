import { Column, Entity } from 'typeorm';
import type { SealedAccount } from '../bank-accounts/bank-account.entity';
import { CompanyRecord } from '../platform/database/company-record';

@Entity('paying_accounts')
export class PayingAccountEntity extends CompanyRecord implements SealedAccount {
  @Column('text') holder!: string;
  @Column('text') bank!: string;
  @Column('text') last4!: string;
  @Column('text') sealedNumber!: string;
  @Column('text') fingerprint!: string;
  @Column('text') bic!: string;
  @Column('uuid') subjectId!: string;
  @Column('boolean') archived!: boolean;
  @Column('timestamptz') createdAt!: Date;
}
