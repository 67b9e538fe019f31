import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('rates')
export class RateEntity {
  @PrimaryColumn('uuid') companyId!: string;
  @PrimaryColumn('text') from!: string;
  @PrimaryColumn('text') to!: string;
  @PrimaryColumn('date') date!: string;
  @Column('numeric') rate!: string;
}
