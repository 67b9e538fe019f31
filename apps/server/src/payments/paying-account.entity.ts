import { Column, Entity } from 'typeorm';
import { AccountRecord } from '../bank-accounts/bank-account.entity';

@Entity('paying_accounts')
export class PayingAccountEntity extends AccountRecord {
  @Column('text') bic!: string;
  @Column('uuid') subjectId!: string;
  @Column('boolean') archived!: boolean;
}
