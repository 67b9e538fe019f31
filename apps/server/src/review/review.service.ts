import {
  isInvolved,
  isOpen,
  isPayable,
  standsInFor,
  type Amendment,
  type FieldChange,
  type TimelineEntry,
} from '@defray/core';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { ClaimsService } from '../claims/claims.service';
import type { DocumentEntity } from '../documents/document.entity';
import { DocumentsService } from '../documents/documents.service';
import { Vouchers } from '../ledger/vouchers';
import { ClaimLines } from '../lines/claim-lines';
import type { ExpenseLineEntity } from '../lines/expense-line.entity';
import { PaymentsService } from '../payments/payments.service';
import type { Reply } from '../platform/http/call';
import type { Caller } from '../platform/http/caller';
import { Moves } from '../workflow/moves';
import { WorkflowService } from '../workflow/workflow.service';

interface AmendmentRequest {
  action: Amendment;
  /** How the timeline names it. */
  type?: TimelineEntry['type'];
  claimId: string;
  version?: number;
  comment?: string;
}

/** Changes the lines that it is given, or the claim's allocation, and says what it changed. */
type Edit = (lines: ExpenseLineEntity[], claim: DocumentEntity) => Promise<FieldChange[]>;

@Injectable()
export class ReviewService {
  constructor(
    private readonly documents: DocumentsService,
    private readonly vouchers: Vouchers,
    private readonly lines: ClaimLines,
    private readonly claims: ClaimsService,
    private readonly payments: PaymentsService,
    private readonly moves: Moves,
    private readonly workflow: WorkflowService,
  ) {}

  /** The one way to change a submitted claim without a new round. Its steps stay, and its flags and shares follow. */
  async amend(caller: Caller, request: AmendmentRequest, edit: Edit): Promise<string> {
    const { action, type = 'amended', claimId, version, comment } = request;
    const claim = await this.workflow.lockFor(action, caller, claimId, version);
    const lines = await this.lines.of(claim);
    const previousLines = lines.map((line) => ({ ...line }));
    const changes = await edit(lines, claim);
    if (changes.length > 0)
      await this.moves.make(caller, claim, type, await this.claims.restate(caller, claim, lines, previousLines), {
        changes,
        comment: comment || undefined,
        forId: action === 'lower' ? standsInFor(claim, caller.userId) : undefined,
        own: (action !== 'supplement' && isInvolved(caller.userId, claim)) || undefined,
      });
    return claimId;
  }

  async vouchersOf(caller: Caller, id: string): Reply<'getVouchers'> {
    const document = await this.documents.read(caller, id);
    const awaitsPayment = isOpen(document.status) && isPayable(document.kind);
    const postings = awaitsPayment && (await this.payments.preview(caller, document));
    return {
      posted: await this.vouchers.posted(caller, sql`e.document_id = ${id}`, 'ASC'),
      preview: postings ? await this.vouchers.unposted(caller, postings) : null,
    };
  }
}
