import { Column, Entity } from 'typeorm';
import { CompanyRecord } from '../platform/database/company-record';

@Entity('delegations')
export class DelegationEntity extends CompanyRecord {
  @Column('uuid') ownerId!: string;
  @Column('uuid') delegateId!: string;
  @Column('date', { nullable: true }) endsOn!: string | null;
  @Column('uuid') givenById!: string;
}
