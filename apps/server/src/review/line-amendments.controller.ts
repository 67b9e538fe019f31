import type { Amendment, FieldChange, TimelineEntry } from '@defray/core';
import { Controller } from '@nestjs/common';
import { ClaimsService } from '../claims/claims.service';
import { DocumentsService } from '../documents/documents.service';
import type { ExpenseLineEntity } from '../lines/expense-line.entity';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { refuse } from '../platform/refused';
import { ReviewService } from './review.service';
import { LineAmendments } from './line-amendments';

type AmendmentCall = Pick<Call<'strikeLine'>, 'caller' | 'params' | 'change'> & {
  body: { version?: number; comment?: string };
};

@Controller()
export class LineAmendmentsController {
  constructor(
    private readonly documents: DocumentsService,
    private readonly claims: ClaimsService,
    private readonly review: ReviewService,
    private readonly amendments: LineAmendments,
  ) {}

  @Serves('supplementLine')
  supplement(@Input() call: Call<'supplementLine'>) {
    return this.amend('supplement', 'supplemented', call, (line) =>
      this.amendments.supplement(call.caller, line, call.body),
    );
  }

  @Serves('lowerLine')
  lower(@Input() call: Call<'lowerLine'>) {
    return this.amend('lower', 'lowered', call, (line, lines) =>
      this.amendments.lower(call.caller, line, lines, call.body),
    );
  }

  @Serves('strikeLine')
  strike(@Input() call: Call<'strikeLine'>) {
    return this.amend('lower', 'struck', call, (line, lines) =>
      this.amendments.strike(call.caller, line, lines, call.body.comment),
    );
  }

  private async amend(
    action: Amendment,
    type: TimelineEntry['type'],
    { caller, params: { id, lineId }, body: { version, comment }, change }: AmendmentCall,
    edit: (line: ExpenseLineEntity, lines: ExpenseLineEntity[]) => Promise<FieldChange[]>,
  ): Reply<'strikeLine'> {
    await change(() =>
      this.review.amend(caller, { action, type, claimId: id, version, comment }, (lines) =>
        edit(lines.find((line) => line.id === lineId) ?? refuse('not_found'), lines),
      ),
    );
    return this.claims.view(caller, await this.documents.read(caller, id));
  }
}
