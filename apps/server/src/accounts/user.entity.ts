import type { Language, TopicChoices } from '@defray/core';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('users')
export class UserEntity {
  @PrimaryColumn('uuid') id!: string;
  @Column('text') email!: string;
  @Column('boolean', { default: false }) emailVerified!: boolean;
  @Column('text') displayName!: string;
  @Column('text') pinyin!: string;
  @Column('text') passwordHash!: string;
  @Column('text', { default: 'en' }) language!: Language;
  /** Only ever a verified one. */
  @Column('text', { nullable: true }) phone!: string | null;
  @Column('text', { array: true, default: [] }) pushTokens!: string[];
  /** Only what the user switched. The rest follows the defaults. */
  @Column('jsonb', { default: {} }) topics!: TopicChoices;
  /** Only the name is left, for the records that show it. */
  @Column('boolean', { default: false }) deleted!: boolean;
  @Column('timestamptz') createdAt!: Date;
}
