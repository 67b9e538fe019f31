import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('companies')
export class CompanyEntity {
  @PrimaryColumn('uuid') id!: string;
  @Column('text') name!: string;
  @Column('text') legalName!: string;
  @Column('text') taxId!: string;
  @Column('text') homeCurrency!: string;
  @Column('text') timeZone!: string;
  @Column('text') inviteCode!: string;
  @Column('boolean') delegatesOnly!: boolean;
  @Column('boolean') confirmChargeTo!: boolean;
  @Column('boolean') cardAmounts!: boolean;
  /** Where new members start. */
  @Column('uuid') defaultDepartmentId!: string;
  @Column('date', { nullable: true }) closedThrough!: string | null;
  @Column('uuid') revision!: string;
  @Column('timestamptz') createdAt!: Date;
}
