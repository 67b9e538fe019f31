import type { DocumentKind } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { AdvancesService } from '../advances/advances.service';
import { ClaimsService } from '../claims/claims.service';
import type { KindHandler } from '../documents/kind-handler';
import { TravelRequestsService } from '../travel-requests/travel-requests.service';

@Injectable()
export class KindHandlers {
  private readonly handlers: Record<DocumentKind, KindHandler>;

  constructor(claim: ClaimsService, trip: TravelRequestsService, advance: AdvancesService) {
    this.handlers = { claim, travel_request: trip, advance };
  }

  of({ kind }: { kind: DocumentKind }): KindHandler {
    return this.handlers[kind];
  }
}
