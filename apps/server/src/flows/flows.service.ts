import { DEFAULT_FLOWS, type ApprovalFlow, type DocumentKind, type FlowStep } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { RevisionCache } from '../companies/revisions';
import { Database } from '../platform/database/database';
import type { Caller } from '../platform/http/caller';
import { ApprovalFlowEntity } from './approval-flow.entity';

@Injectable()
export class FlowsService {
  private readonly cache = new RevisionCache((companyId) => this.db.manager.findBy(ApprovalFlowEntity, { companyId }));

  constructor(private readonly db: Database) {}

  async list({ company }: Caller): Promise<ApprovalFlow[]> {
    return (await this.cache.of(company)).map(({ docType, steps }) => ({ docType, steps }));
  }

  async stepsFor(caller: Caller, kind: DocumentKind): Promise<FlowStep[]> {
    return (await this.list(caller)).find(({ docType }) => docType === kind)?.steps ?? [];
  }

  async installDefaults(companyId: string): Promise<void> {
    await this.db.manager.insert(
      ApprovalFlowEntity,
      DEFAULT_FLOWS.map((flow) => ({ ...flow, companyId })),
    );
  }
}
