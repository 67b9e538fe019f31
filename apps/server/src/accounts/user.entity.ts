import type { Language, TopicChoices } from '@defray/core';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('users')
export class UserEntity {
  @PrimaryColumn('uuid') id!: string;
  @Column('text') email!: string;
  @Column('text') displayName!: string;
  @Column('text') pinyin!: string;
  @Column('text') passwordHash!: string;
  @Column('text', { default: 'en' }) language!: Language;
  /** Only ever a verified one. */
  @Column('text', { nullable: true }) phone!: string | null;
  @Column('text', { array: true, default: [] }) pushTokens!: string[];
  /** Only what the user switched. The rest follows the defaults. */
  @Column('jsonb', { default: {} }) topics!: TopicChoices;
  @Column('timestamptz') createdAt!: Date;
}
