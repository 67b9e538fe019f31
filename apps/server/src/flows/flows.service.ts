import { chosenIn, DEFAULT_FLOWS, DOCUMENT_KINDS, toDecimal } from '@defray/core';
import type { ApprovalFlow, DocumentKind, DocumentState, FlowStep } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { invariant, pick, sortBy } from 'es-toolkit';
import sql from 'sql-template-tag';
import { readHomeAmount } from '../companies/home-amount';
import { RevisionCache } from '../companies/revisions';
import { Directories } from '../members/directories';
import { Database } from '../platform/database/database';
import { Events } from '../platform/events/events';
import type { Call } from '../platform/http/call';
import type { Caller } from '../platform/http/caller';
import { enforce } from '../platform/refused';
import { ApprovalFlowEntity } from './approval-flow.entity';

type FlowInput = Call<'saveFlow'>['body'];

function readSteps(caller: Caller, steps: NonNullable<FlowInput['steps']>): FlowStep[] {
  const placed = steps.map((step, index) => ({ ...step, order: step.order ?? index + 1 }));
  return sortBy(placed, ['order']).map(({ above = null, ...step }, index) => {
    if (step.by === 'member') enforce(caller.directory.refusalOfMember(step.userId, 'steps'));
    const threshold = toDecimal(readHomeAmount(caller, above, 'steps'), caller.company.homeCurrency);
    return { ...step, order: index + 1, ...(threshold !== null && { above: threshold }) };
  });
}

@Injectable()
export class FlowsService {
  private readonly cache = new RevisionCache((companyId) => this.db.manager.findBy(ApprovalFlowEntity, { companyId }));

  constructor(
    private readonly db: Database,
    private readonly events: Events,
    private readonly directories: Directories,
  ) {}

  async of({ company }: Caller, docType: DocumentKind): Promise<ApprovalFlow> {
    const flow = (await this.cache.of(company)).find((candidate) => candidate.docType === docType);
    invariant(flow, `No flow for ${docType}`);
    return { docType, mode: flow.mode, steps: flow.steps };
  }

  async list(caller: Caller) {
    const flows = [];
    for (const kind of DOCUMENT_KINDS) {
      const flow = await this.of(caller, kind);
      flows.push({ ...flow, lastApproverIds: flow.mode === 'flexible' ? await this.lastChoice(caller, kind) : [] });
    }
    return flows;
  }

  async save(caller: Caller, docType: DocumentKind, { mode, steps }: FlowInput): Promise<string> {
    await this.directories.renew(caller);
    const before = await this.of(caller, docType);
    await this.storeFlow(caller, before, { docType, mode, steps: steps ? readSteps(caller, steps) : before.steps });
    return docType;
  }

  /**
   * Rewrites the steps that name the caller as routing treats those of a member who has left: they go to the caller's
   * leader, else to the leader role. The caller has renewed the directory.
   */
  async replaceStepsOf(caller: Caller): Promise<void> {
    const leaderId = caller.directory.leaderOf(caller.userId);
    const successor = leaderId
      ? ({ by: 'member', userId: leaderId } as const)
      : ({ by: 'role', role: 'leader' } as const);
    const namesCaller = (step: FlowStep) => step.by === 'member' && step.userId === caller.userId;
    for (const kind of DOCUMENT_KINDS) {
      const before = await this.of(caller, kind);
      if (!before.steps.some(namesCaller)) continue;
      const steps = before.steps.map((step) =>
        namesCaller(step) ? { ...successor, ...pick(step, ['order', 'above']) } : step,
      );
      await this.storeFlow(caller, before, { ...before, steps });
    }
  }

  async installDefaults(companyId: string): Promise<void> {
    await this.db.manager.insert(
      ApprovalFlowEntity,
      DEFAULT_FLOWS.map((flow) => ({ ...flow, companyId })),
    );
  }

  private async storeFlow(caller: Caller, before: ApprovalFlow, after: ApprovalFlow) {
    await this.db.manager.update(ApprovalFlowEntity, { companyId: caller.companyId, docType: after.docType }, after);
    await this.events.recordChange(caller, 'flow', after.docType, before, after);
  }

  private async lastChoice({ companyId, userId }: Caller, kind: DocumentKind): Promise<string[]> {
    const [last] = await this.db.rows<Pick<DocumentState, 'round' | 'steps'>>(sql`
      SELECT round, steps FROM documents
      WHERE company_id = ${companyId} AND kind = ${kind} AND submitted_by_id = ${userId}
        AND (applicant_id = ${userId} OR (filed_by_id = ${userId} AND filed_by_id <> applicant_id))
      ORDER BY submitted_at DESC LIMIT 1`);
    return last ? chosenIn(last) : [];
  }
}
