import { aboveEstimate, fields, FLAG_NAMES, isOnTrip, mayRead, refusalOfLink, toDecimal } from '@defray/core';
import type { Flag, Minor, Page, PageQuery, TripSummary } from '@defray/core';
import { Injectable } from '@nestjs/common';
import { pick } from 'es-toolkit';
import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import type { DocumentEntity } from '../documents/document.entity';
import { DocumentsService } from '../documents/documents.service';
import { Database } from '../platform/database/database';
import type { Caller } from '../platform/http/caller';
import { pageOf, readCursor } from '../platform/http/paging';
import { enforce, refuse } from '../platform/refused';
import type { TravelRequestEntity } from './travel-request.entity';
import { SPENT_ON_TRIP } from './trip-shares';

type Trip = DocumentEntity & TravelRequestEntity & { spent: Minor };

const TRIPS = sql`SELECT *, ${SPENT_ON_TRIP} AS spent FROM documents JOIN travel_requests USING (company_id, id)`;
const CURSOR = z.tuple([fields.calendarDate, fields.id]);

const summaryOf = (caller: Caller, trip: Trip): TripSummary => ({
  ...pick(trip, ['id', 'number', 'status', 'applicantId', 'chargeToId', 'travellerIds', 'deptId', 'projectId']),
  purpose: trip.title,
  start: trip.startsOn,
  end: trip.endsOn,
  estCost: toDecimal(trip.amount, caller.company.homeCurrency),
  actual: toDecimal(trip.spent, caller.company.homeCurrency),
  fares: trip.legs.flatMap(({ choice }) =>
    choice?.offer.homePrice ? { flightNo: choice.offer.flightNo, homePrice: choice.offer.homePrice } : [],
  ),
  readable: mayRead(caller, trip),
});

/** A trip as the claims and advances that link to it see it. */
@Injectable()
export class TripLinks {
  constructor(
    private readonly db: Database,
    private readonly documents: DocumentsService,
  ) {}

  async linkable(caller: Caller, personId: string, { limit, cursor }: PageQuery): Promise<Page<TripSummary>> {
    const last = readCursor(CURSOR, cursor);
    const trips = await this.db.rows<Trip>(sql`${TRIPS}
      WHERE company_id = ${caller.companyId} AND kind = 'travel_request' AND status = 'approved'
        AND (applicant_id = ${personId} OR (traveller_ids <> '{}' AND traveller_ids @> ${[personId]}))
        ${last ? sql`AND (starts_on, id) < (${last[0]}, ${last[1]})` : empty}
      ORDER BY starts_on DESC, id DESC LIMIT ${limit + 1}`);
    const { items, nextCursor } = pageOf(trips, limit, ({ startsOn, id }) => [startsOn, id]);
    return { items: items.map((trip) => summaryOf(caller, trip)).filter(({ readable }) => readable), nextCursor };
  }

  async tripOf(caller: Caller, { companyId, travelRequestId }: DocumentEntity): Promise<TripSummary | null> {
    if (!travelRequestId) return null;
    const trip = await this.db.row<Trip>(sql`${TRIPS} WHERE company_id = ${companyId} AND id = ${travelRequestId}`);
    return summaryOf(caller, trip);
  }

  /** A claim's flags once its shares are written, and so count toward its trip. */
  async flagsOf(caller: Caller, claim: DocumentEntity): Promise<Flag[]> {
    const trip = await this.tripOf(caller, claim);
    const isAbove = trip !== null && aboveEstimate(trip, caller.company.homeCurrency) > 0;
    return FLAG_NAMES.filter((flag) => (flag === 'above_estimate' ? isAbove : claim.flags.includes(flag)));
  }

  /** The trip stays locked, so that it is neither cancelled nor sent back while the document is being submitted. */
  async check(caller: Caller, { companyId, travelRequestId, applicantId }: DocumentEntity): Promise<void> {
    if (!travelRequestId) return;
    const trip = await this.documents.find(companyId, travelRequestId, { lock: true });
    if (trip?.kind !== 'travel_request' || !(mayRead(caller, trip) || (trip.round > 0 && isOnTrip(trip, applicantId))))
      refuse('trip_unknown', { field: 'travelRequestId' });
    enforce(refusalOfLink(trip, applicantId));
  }
}
