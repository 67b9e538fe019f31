import { Column, Entity } from 'typeorm';
import { CompanyRecord } from '../platform/database/company-record';

@Entity('grades')
export class GradeEntity extends CompanyRecord {
  @Column('text') name!: string;
  @Column('timestamptz') createdAt!: Date;
}
