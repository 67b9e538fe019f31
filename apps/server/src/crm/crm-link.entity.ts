import type { CrmConnection, CrmResult } from '@defray/core';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('crm_links')
export class CrmLinkEntity {
  @PrimaryColumn('uuid') companyId!: string;
  @Column('text') kind!: CrmConnection['kind'];
  @Column('text') url!: string;
  @Column('text', { nullable: true }) sealedKey!: string | null;
  @Column('integer') everyHours!: number;
  /** Of the next sync. During one, when another server may take it over. */
  @Column('timestamptz') dueAt!: Date;
  /** Of the sync under way. One that finds another here when it ends stores nothing. */
  @Column('uuid', { nullable: true }) runId!: string | null;
  @Column('timestamptz', { nullable: true }) syncedAt!: Date | null;
  @Column('jsonb', { nullable: true }) result!: CrmResult | null;
}
