import type { DocumentKind } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { invariant } from 'es-toolkit';
import { AdvancesService } from '../advances/advances.service';
import { ClaimsService } from '../claims/claims.service';
import type { KindHandler } from '../documents/kind-handler';
import { TravelRequestsService } from '../travel-requests/travel-requests.service';

@Injectable()
export class KindHandlers {
  private readonly handlers: Partial<Record<DocumentKind, KindHandler>>;

  constructor(claim: ClaimsService, trip: TravelRequestsService, advance: AdvancesService) {
    this.handlers = { claim, travel_request: trip, advance };
  }

  of({ kind }: { kind: DocumentKind }): KindHandler {
    const handler = this.handlers[kind];
    invariant(handler, `No handler for ${kind}`);
    return handler;
  }
}
