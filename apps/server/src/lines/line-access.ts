import { mayHandleLine, mayRead, refusalOfAction } from '@defray/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import sql from 'sql-template-tag';
import { DocumentsService } from '../documents/documents.service';
import { FilesService } from '../files/files.service';
import { holdsFile } from '../files/stored-file';
import { Database } from '../platform/database/database';
import type { Caller } from '../platform/http/caller';
import { refuse } from '../platform/refused';
import type { ExpenseLineEntity } from './expense-line.entity';

/** Who may read or change an expense: those it belongs to, and those to whom its claim opens it. */
@Injectable()
export class LineAccess implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly documents: DocumentsService,
    private readonly files: FilesService,
  ) {}

  onModuleInit() {
    this.files.addHolder(async (caller, id) => {
      const lines = await this.db.rows<ExpenseLineEntity>(sql`
        SELECT * FROM expense_lines
        WHERE company_id = ${caller.companyId} AND ${holdsFile('receipts', id)}`);
      for (const line of lines) if (await this.mayRead(caller, line)) return true;
      return false;
    });
  }

  async read(caller: Caller, id: string): Promise<ExpenseLineEntity> {
    const [line] = await this.db.rows<ExpenseLineEntity>(sql`
      SELECT *, possible_duplicate(expense_lines) FROM expense_lines WHERE company_id = ${caller.companyId} AND id = ${id}`);
    return line && (await this.mayRead(caller, line)) ? line : refuse('not_found');
  }

  /** Locks an expense that the caller may change, after the draft that it is on. Neither, if the id is new. */
  async lock(caller: Caller, id: string) {
    const fromLine = sql`FROM expense_lines WHERE company_id = ${caller.companyId} AND id = ${id}`;
    const [unlocked] = await this.db.rows<Pick<ExpenseLineEntity, 'claimId'>>(sql`SELECT claim_id ${fromLine}`);
    if (!unlocked) return {};
    const { claimId } = unlocked;
    const draft = claimId ? await this.documents.find(caller.companyId, claimId, { lock: true }) : undefined;
    const [line] = await this.db.rows<ExpenseLineEntity>(sql`SELECT * ${fromLine} FOR NO KEY UPDATE`);

    if (!line || !(await this.mayRead(caller, line))) refuse('not_found');
    if (line.claimId !== claimId) refuse('stale_version');
    if (draft && draft.status !== 'draft') refuse('line_locked');
    if (draft && !mayHandleLine(caller, line) && refusalOfAction('edit', caller, draft)) refuse('not_allowed');
    return { line, draft };
  }

  private async mayRead(caller: Caller, line: ExpenseLineEntity) {
    if (mayHandleLine(caller, line)) return true;
    const claim = line.claimId ? await this.documents.find(caller.companyId, line.claimId) : undefined;
    return claim !== undefined && mayRead(caller, claim);
  }
}
