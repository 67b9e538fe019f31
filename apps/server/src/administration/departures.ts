import { OPEN_STATUSES, refusalOfLeaving, toDecimal, type Departure } from '@defray/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { groupBy } from 'es-toolkit';
import sql from 'sql-template-tag';
import { DelegationsService } from '../delegations/delegations.service';
import { DepartmentsService } from '../departments/departments.service';
import type { DocumentEntity } from '../documents/document.entity';
import { DocumentsService } from '../documents/documents.service';
import { FlowsService } from '../flows/flows.service';
import { Directories } from '../members/directories';
import type { MemberChanges } from '../members/members.service';
import { Database } from '../platform/database/database';
import { Outbox } from '../platform/events/outbox';
import type { Caller } from '../platform/http/caller';
import { enforce } from '../platform/refused';
import { StandInsService } from '../stand-ins/stand-ins.service';
import { Moves } from '../workflow/moves';
import { Staffing } from './staffing';

function holdOf({ outstanding, status, payRunId }: DocumentEntity) {
  if (outstanding > 0) return 'owed';
  if (status !== 'approved') return 'inApproval';
  return payRunId ? 'beingPaid' : 'unpaid';
}

/** Leaving and being removed. Debts and approved claims stay on the cashier's desk, and unpaid advances are cancelled. */
@Injectable()
export class Departures implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly outbox: Outbox,
    private readonly directories: Directories,
    private readonly departments: DepartmentsService,
    private readonly delegations: DelegationsService,
    private readonly standIns: StandInsService,
    private readonly flows: FlowsService,
    private readonly documents: DocumentsService,
    private readonly moves: Moves,
    private readonly staffing: Staffing,
  ) {}

  onModuleInit() {
    // An advance in an open pay run may be at the bank already, so it is cancelled only if the run ends without it.
    this.outbox.subscribe('advances of leavers', {
      subjects: ['pay_run'],
      handle: async ({ type, companyId, actorId }) => {
        if (type === 'created') return;
        const caller = { ...(await this.directories.officeOf(companyId)), userId: actorId };
        const leavers = [...caller.directory.members.keys()].filter((id) => !caller.directory.isActive(id));
        if (leavers.length > 0) await this.db.transaction(() => this.cancelAdvances(caller, leavers));
      },
    });
  }

  async of({ companyId, company, userId, directory }: Caller): Promise<Departure> {
    const documents = await this.db.rows<DocumentEntity>(sql`
      SELECT * FROM documents WHERE company_id = ${companyId} AND (
        applicant_id = ${userId} AND kind = 'advance' AND (outstanding > 0 OR status = 'approved')
        OR waiting_on <> '{}' AND status IN ('submitted', 'in_approval') AND ${userId} IN (applicant_id, filed_by_id)
      ) ORDER BY submitted_at, id`);
    const groups = groupBy(documents, holdOf);
    const listed = (group: DocumentEntity[] = []) =>
      group.map(({ id, number, title, outstanding, amount }) => ({
        ...{ id, number: number ?? '', title },
        amount: toDecimal(outstanding || amount, company.homeCurrency),
      }));
    const isOnly = (ids: readonly string[]) => ids.every((id) => id === userId);
    return {
      owed: listed(groups.owed),
      inApproval: listed(groups.inApproval),
      beingPaid: listed(groups.beingPaid),
      unpaid: listed(groups.unpaid),
      lastAdmin: isOnly(directory.holdersOf('admin')),
      onlyMember: isOnly(directory.holdersOf('employee')),
    };
  }

  /** A leaver can come back with the invite code alone, so nothing that gave them a say may wait for them. */
  async leave(caller: Caller): Promise<string> {
    await this.directories.renew(caller);
    const { userId, companyId, directory } = caller;
    // Locked first, so that none is paid between the check and the cancelling.
    await this.documents.lockAll(companyId, sql`applicant_id = ${userId} AND kind = 'advance'`);
    enforce(refusalOfLeaving(await this.of(caller)));

    for (const { id, headUserId } of directory.departments.values())
      if (headUserId === userId) await this.departments.update(caller, id, { headUserId: null });
    await this.delegations.endAllOf(caller);
    await this.standIns.endAllOf(caller);
    await this.flows.replaceStepsOf(caller);
    const reports = [...directory.members.values()].filter(({ leaderUserId }) => leaderUserId === userId);
    const changes = new Map<string, MemberChanges>(reports.map((report) => [report.userId, { leaderUserId: null }]));
    await this.cancelAdvances(caller, [userId]);
    await this.staffing.change(caller, changes.set(userId, { status: 'left', roles: [] }));
    return userId;
  }

  async remove(caller: Caller, userId: string): Promise<string> {
    if (userId === caller.userId) return this.leave(caller);
    await this.directories.renew(caller);
    await this.cancelAdvances(caller, [userId]);
    await this.staffing.change(caller, new Map([[userId, { status: 'left', removed: true, roles: [] }]]));
    return userId;
  }

  private async cancelAdvances(caller: Caller, userIds: string[]) {
    const unpaid = await this.documents.lockAll(
      caller.companyId,
      sql`applicant_id = ANY(${userIds}) AND kind = 'advance' AND status = ANY(${OPEN_STATUSES}) AND pay_run_id IS NULL`,
    );
    for (const advance of unpaid) await this.moves.make(caller, advance, 'cancelled', { status: 'closed' });
  }
}
