import type { FileReading } from '@defray/core';
import { Column, Entity } from 'typeorm';
import { CompanyRecord } from '../platform/database/company-record';

/** A file never changes once stored, so records hold a copy of its name, type, size and invoice. */
@Entity('files')
export class FileEntity extends CompanyRecord {
  @Column('text') hash!: string;
  @Column('text') name!: string;
  @Column('text') mimeType!: string;
  @Column('integer') size!: number;
  @Column('uuid') uploadedById!: string;
  @Column('timestamptz') createdAt!: Date;
  /** A pending one counts the tries that hit a limit of time or memory. */
  @Column('jsonb', { nullable: true }) reading!: (FileReading & { tries?: number }) | null;
  /** When to try again, until the reading has reached every record that holds the file. */
  @Column('timestamptz', { nullable: true }) readDueAt!: Date | null;
}
