import { Column, Entity } from 'typeorm';
import { CompanyRecord } from '../platform/database/company-record';

/** Bank details as they are stored: the number is encrypted, and its fingerprint only tells equal numbers apart. */
export interface SealedAccount {
  holder: string;
  bank: string;
  last4: string;
  sealedNumber: string;
  fingerprint: string;
}

/** The columns that a member's account and the company's own have in common. */
export abstract class AccountRecord extends CompanyRecord implements SealedAccount {
  @Column('text') holder!: string;
  @Column('text') bank!: string;
  @Column('text') last4!: string;
  @Column('text') sealedNumber!: string;
  @Column('text') fingerprint!: string;
  @Column('timestamptz') createdAt!: Date;
}

@Entity('bank_accounts')
export class BankAccountEntity extends AccountRecord {
  @Column('uuid') userId!: string;
  /** A member's highest is their default, so there is always exactly one. */
  @Column('integer') rank!: number;
}
