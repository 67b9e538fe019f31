import {
  fields,
  followType,
  habitsOf,
  invoiceKeyOf,
  peopleServedBy,
  refusalOfFilingFor,
  refusalOfLineAmounts,
  type ExpenseLine,
  type Habits,
  type LineInput,
  type Page,
} from '@defray/core';
import { Injectable } from '@nestjs/common';
import { isEqual, omitBy } from 'es-toolkit';
import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import { Charts } from '../chart/charts';
import { Revisions } from '../companies/revisions';
import { FilesService } from '../files/files.service';
import { Clock } from '../platform/clock';
import { Database } from '../platform/database/database';
import type { Call } from '../platform/http/call';
import type { Caller } from '../platform/http/caller';
import { pageOf, readCursor } from '../platform/http/paging';
import { checkVersion } from '../platform/http/versions';
import { enforce, onViolation, refuse } from '../platform/refused';
import { ProjectsService } from '../projects/projects.service';
import { MissingRates } from '../rates/missing-rates';
import { readCardAmount } from './card-amount';
import { ClaimLines, fitsOn } from './claim-lines';
import { ExpenseLineEntity } from './expense-line.entity';
import { LineAccess } from './line-access';
import { inMinorUnits, LineAppraisal } from './line-appraisal';
import { presentLine } from './present-line';

const CURSOR = z.tuple([fields.calendarDate, fields.timestamp, fields.id]);
const HABIT_LINES = 200;

function ownerAfter(caller: Caller, before: ExpenseLineEntity | undefined, ownerId = before?.ownerId ?? caller.userId) {
  if (ownerId === before?.ownerId) return ownerId;
  // Otherwise a delegate could make someone's receipts their own, and be paid for them.
  if (before && caller.userId !== before.createdById && caller.userId !== before.ownerId)
    refuse('not_allowed', { field: 'ownerId' });
  enforce(refusalOfFilingFor(caller, ownerId, 'ownerId'));
  return ownerId;
}

@Injectable()
export class LinesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly revisions: Revisions,
    private readonly projects: ProjectsService,
    private readonly charts: Charts,
    private readonly files: FilesService,
    private readonly missingRates: MissingRates,
    private readonly access: LineAccess,
    private readonly appraisal: LineAppraisal,
    private readonly claimLines: ClaimLines,
  ) {}

  async listUnfiled(
    caller: Caller,
    { ownerId, limit, cursor }: Call<'listLines'>['query'],
  ): Promise<Page<ExpenseLine>> {
    const { companyId, userId } = caller;
    const last = readCursor(CURSOR, cursor);
    const rows = await this.db.rows<ExpenseLineEntity>(sql`
      SELECT *, possible_duplicate(expense_lines) FROM expense_lines WHERE company_id = ${companyId} AND claim_id IS NULL
        AND (created_by_id = ${userId} OR owner_id = ANY(${[userId, ...peopleServedBy(caller)]}))
        ${ownerId ? sql`AND owner_id = ${ownerId}` : empty}
        ${last ? sql`AND (date, created_at, id) < (${last[0]}, ${last[1]}, ${last[2]})` : empty}
      ORDER BY date DESC, created_at DESC, id DESC LIMIT ${limit + 1}`);
    const { items, nextCursor } = pageOf(rows, limit, ({ date, createdAt, id }) => [date, createdAt, id]);
    return { items: items.map((line) => presentLine(caller, line)), nextCursor };
  }

  async habits({ companyId, userId }: Caller): Promise<Habits> {
    return habitsOf(
      await this.db.rows(sql`
        SELECT merchant, type_id FROM expense_lines WHERE company_id = ${companyId} AND owner_id = ${userId}
        ORDER BY date DESC, created_at DESC LIMIT ${HABIT_LINES}`),
    );
  }

  async view(caller: Caller, id: string): Promise<ExpenseLine> {
    return presentLine(caller, await this.access.read(caller, id));
  }

  async save(caller: Caller, id: string, input: LineInput): Promise<string> {
    const { companyId, userId } = caller;
    // A rate that is being changed cannot see this expense yet, so the two take turns.
    const mayBeForeign = input.currency ? input.currency !== caller.company.homeCurrency : Boolean(input.version);
    if (mayBeForeign) await this.revisions.hold(caller.company);
    const { line: before, draft } = await this.access.lock(caller, id);
    const entered = await this.readInput(caller, input, before);
    if (before && isEqual(before, { ...before, ...entered })) return id;
    if (before) checkVersion(input.version, before.version);

    const line: ExpenseLineEntity = {
      companyId,
      id,
      ...(before ?? {
        subjectId: null,
        taxDeductible: false,
        overBy: null,
        overPart: null,
        createdAt: this.clock.now(),
      }),
      ...entered,
      ...(await this.appraisal.priceOf(caller, entered)),
      // Whoever hands an expense over has recorded it for its new owner, and so still sees it.
      createdById: before?.ownerId === entered.ownerId ? before.createdById : userId,
      claimId: draft && fitsOn(draft, entered) ? draft.id : null,
      version: (before?.version ?? 0) + 1,
    };
    await this.appraisal.flag(caller, [line]);
    if (line.rate === null) await this.missingRates.report(caller, line);
    const { manager } = this.db;
    const changes = omitBy(line, (value, field) => value === before?.[field]);
    await (
      before ? manager.update(ExpenseLineEntity, { companyId, id }, changes) : manager.insert(ExpenseLineEntity, line)
    ).catch(
      onViolation({
        expense_lines_id: { code: 'stale_version' },
        expense_lines_invoice: {
          code: 'duplicate_invoice',
          field: 'invoiceNo',
          params: { invoiceNo: line.invoiceNo ?? '' },
        },
      }),
    );
    if (draft) await this.claimLines.refresh(caller, draft);
    return id;
  }

  async remove(caller: Caller, id: string, seenVersion: number | undefined): Promise<string> {
    const { line, draft } = await this.access.lock(caller, id);
    if (!line) refuse('not_found');
    checkVersion(seenVersion, line.version);
    await this.db.manager.delete(ExpenseLineEntity, { companyId: caller.companyId, id });
    if (draft) await this.claimLines.refresh(caller, draft);
    return id;
  }

  private async readInput(caller: Caller, input: LineInput, before: ExpenseLineEntity | undefined) {
    const {
      version,
      ownerId,
      receiptPaths,
      amount,
      invoiceNo,
      date = before?.date ?? caller.today,
      currency = before?.currency ?? caller.company.homeCurrency,
      ...plain
    } = input;
    const type = (await this.charts.of(caller.company)).types.get(plain.typeId ?? '');
    if (plain.typeId && !type) refuse('type_unknown', { field: 'typeId' });
    const typed = followType({ amount: amount ?? '0', currency, ...plain }, type, caller.company.homeCurrency);
    if (amount === undefined && typed.quantity === null) refuse('amount_required', { field: 'amount' });
    enforce(refusalOfLineAmounts(typed));
    for (const userId of typed.customValues.flatMap(({ kind, value }) => (kind === 'members' ? value : [])))
      enforce(caller.directory.refusalOfMember(userId, 'customValues', { mayHaveLeft: true }));
    for (const userId of plain.sharedWithIds)
      enforce(caller.directory.refusalOfMember(userId, 'sharedWithIds', { mayHaveLeft: true }));
    await this.projects.checkEntries(caller, plain.allocations);
    return {
      date,
      ...plain,
      ...inMinorUnits(typed),
      cardAmount: readCardAmount(caller, { cardAmount: plain.cardAmount, ...typed }, before?.cardAmount),
      ownerId: ownerAfter(caller, before, ownerId),
      invoiceNo: invoiceNo || null,
      invoiceKey: invoiceKeyOf(invoiceNo),
      receipts: await this.files.attachable(caller, receiptPaths, 'receiptPaths', before?.receipts),
    };
  }
}
