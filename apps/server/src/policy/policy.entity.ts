import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('policies')
export class PolicyEntity {
  @PrimaryColumn('uuid') companyId!: string;
  @PrimaryColumn('integer') version!: number;
  @Column('text') summary!: string;
  @Column('text') body!: string;
  @Column('uuid') publishedById!: string;
  @Column('timestamptz') publishedAt!: Date;
}
