import { Controller } from '@nestjs/common';
import { Charts } from '../chart/charts';
import { ClaimsService } from '../claims/claims.service';
import { DocumentsService } from '../documents/documents.service';
import { Input, Serves, type Call, type Reply } from '../platform/http/call';
import { refuse } from '../platform/refused';
import { Reallocator } from './reallocate';
import { recode } from './recode';
import { ReviewService } from './review.service';

@Controller()
export class ReviewController {
  constructor(
    private readonly charts: Charts,
    private readonly documents: DocumentsService,
    private readonly claims: ClaimsService,
    private readonly reallocator: Reallocator,
    private readonly review: ReviewService,
  ) {}

  @Serves('recodeLine')
  async recode(@Input() { caller, params: { id, lineId }, body, change }: Call<'recodeLine'>): Reply<'recodeLine'> {
    await change(() =>
      this.review.amend(caller, { ...body, action: 'recode', claimId: id }, async (lines) => {
        const line = lines.find((candidate) => candidate.id === lineId) ?? refuse('not_found');
        return recode(line, body, await this.charts.of(caller.company));
      }),
    );
    return this.claims.view(caller, await this.documents.read(caller, id));
  }

  @Serves('reallocateClaim')
  async reallocate(
    @Input() { caller, params: { id }, body, change }: Call<'reallocateClaim'>,
  ): Reply<'reallocateClaim'> {
    await change(() =>
      this.review.amend(caller, { ...body, action: 'recode', claimId: id }, (lines, claim) =>
        this.reallocator.apply(caller, claim, lines, body),
      ),
    );
    return this.claims.view(caller, await this.documents.read(caller, id));
  }

  @Serves('getVouchers')
  vouchers(@Input() { caller, params }: Call<'getVouchers'>): Reply<'getVouchers'> {
    return this.review.vouchersOf(caller, params.id);
  }
}
