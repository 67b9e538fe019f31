import type { ApprovalFlow, DocumentKind, FlowStep } from '@defray/core';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('approval_flows')
export class ApprovalFlowEntity {
  @PrimaryColumn('uuid') companyId!: string;
  @PrimaryColumn('text') docType!: DocumentKind;
  @Column('text') mode!: ApprovalFlow['mode'];
  @Column('jsonb') steps!: FlowStep[];
}
