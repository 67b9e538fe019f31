import { PrimaryColumn } from 'typeorm';

/** The company leads every key, so that no row can refer to another company's. */
export abstract class CompanyRecord {
  @PrimaryColumn('uuid') companyId!: string;
  @PrimaryColumn('uuid') id!: string;
}
