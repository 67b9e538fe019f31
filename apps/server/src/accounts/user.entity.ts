import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('users')
export class UserEntity {
  @PrimaryColumn('uuid') id!: string;
  @Column('text') email!: string;
  @Column('text') displayName!: string;
  @Column('text') pinyin!: string;
  @Column('text') passwordHash!: string;
  @Column('timestamptz') createdAt!: Date;
}
