import { dateIn, getUnspentEstimate, isOpen, shiftDate, TRIP_LAPSES_AFTER_DAYS, type Minor } from '@defray/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import sql, { raw, type Sql } from 'sql-template-tag';
import type { DocumentEntity } from '../documents/document.entity';
import { DocumentsService } from '../documents/documents.service';
import { Clock, HOUR_MS } from '../platform/clock';
import { Database } from '../platform/database/database';
import { copiedFrom } from '../platform/database/rows-of';
import { Jobs } from '../platform/jobs/jobs';
import { SharesService, type Share } from '../shares/shares.service';

/** For a row of `travel_requests`: the total of its vendor payments and its claims beyond draft, which have shares. */
export const SPENT_ON_TRIP = sql`(
  SELECT coalesce(sum(s.amount), 0)::bigint FROM cost_shares s
  WHERE s.company_id = travel_requests.company_id AND s.record_id = ANY(ARRAY(
    SELECT id FROM documents WHERE company_id = travel_requests.company_id AND travel_request_id = travel_requests.id
    UNION ALL SELECT id FROM direct_payments
    WHERE company_id = travel_requests.company_id AND travel_request_id = travel_requests.id)))`;

/** Sums one price of each leg's choice. A home price has all its decimals, so without its point it is in minor units. */
const sumOfChoices = (price: Sql) => sql`(
  SELECT coalesce(sum(replace(${price}, '.', '')::bigint), 0) FROM jsonb_path_query(legs, '$[*].choice') choice)`;

const FIGURES = [
  ...['approved', 'starts_on', 'applicant_id', 'charge_to_id', 'department_id', 'project_id'],
  ...['estimate', 'spent', 'fares', 'lowest_fares'],
];

type Day = { today: string };

export const hasLapsed = (endsOn: string, { today }: Day) => shiftDate(endsOn, TRIP_LAPSES_AFTER_DAYS) < today;

/** Keeps what is left of each open trip's estimate in the cost shares, where budgets count it. */
@Injectable()
export class TripShares implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
    private readonly documents: DocumentsService,
    private readonly shares: SharesService,
  ) {}

  onModuleInit() {
    this.jobs.every('release the estimates of past trips', HOUR_MS, () => this.releaseLapsed());
  }

  /** Wraps any write to the shares of a record that may link to a trip. The trip is locked before the totals are. */
  async around<Result>(
    day: Day,
    { companyId, travelRequestId }: Pick<DocumentEntity, 'companyId' | 'travelRequestId'>,
    write: () => Promise<Result>,
  ): Promise<Result> {
    const trip = travelRequestId && (await this.documents.find(companyId, travelRequestId, { lock: true }));
    const result = await write();
    if (trip) await this.refresh(day, trip);
    return result;
  }

  /** Takes a locked trip. */
  async refresh({ today }: Day, trip: DocumentEntity): Promise<void> {
    const { status, startsOn, endsOn, applicantId, chargeToId } = trip;
    const { departmentId, projectId, spent } = await this.restateFigures({ today }, trip);
    const isOver = trip.finished || !endsOn || hasLapsed(endsOn, { today });
    const left: Share = {
      source: 'trip',
      lineId: null,
      expenseDate: startsOn ?? today,
      typeId: null,
      subjectId: null,
      applicantId,
      chargeToId,
      payeeId: null,
      departmentId,
      projectId,
      amount: isOpen(status) && !isOver ? getUnspentEstimate(trip.amount, spent) : 0,
      tax: 0,
    };
    await this.shares.replace(trip, left.amount > 0 ? [left] : [], {
      stage: status === 'approved' ? 'approved' : 'pending',
    });
  }

  /** Reports sum these narrow rows, and so need not open each trip's legs and claims. */
  private restateFigures({ today }: Day, trip: DocumentEntity) {
    const travellers = sql`${trip.travellerIds.length}::int`;
    return this.db.row<Pick<Share, 'departmentId' | 'projectId'> & { spent: Minor }>(sql`
      INSERT INTO trip_figures (company_id, id, ${raw(FIGURES.join())})
      SELECT company_id, id, ${trip.status === 'approved'}, ${trip.startsOn ?? today}, ${trip.applicantId},
        ${trip.chargeToId}, dept_id, project_id, ${trip.amount}, ${SPENT_ON_TRIP},
        chosen * ${travellers}, (chosen - above_lowest) * ${travellers}
      FROM travel_requests, LATERAL (
        SELECT ${sumOfChoices(sql`choice #>> '{offer,homePrice}'`)} AS chosen,
          ${sumOfChoices(sql`choice ->> 'aboveLowest'`)} AS above_lowest) fares
      WHERE company_id = ${trip.companyId} AND id = ${trip.id}
      ON CONFLICT (company_id, id) DO UPDATE SET ${copiedFrom('excluded', FIGURES)}
      RETURNING department_id, project_id, spent`);
  }

  private async releaseLapsed() {
    const latestEnd = shiftDate(dateIn('UTC', this.clock.now()), -TRIP_LAPSES_AFTER_DAYS);
    const trips = await this.db.rows<{ companyId: string; travelRequestId: string; timeZone: string }>(sql`
      SELECT d.company_id, d.id AS travel_request_id, c.time_zone
      FROM cost_shares s JOIN documents d ON d.company_id = s.company_id AND d.id = s.record_id
        JOIN companies c ON c.id = d.company_id
      WHERE s.stage <> 'paid' AND s.source = 'trip' AND d.ends_on <= ${latestEnd}`);
    for (const trip of trips) {
      const today = dateIn(trip.timeZone, this.clock.now());
      await this.db.transaction(() => this.around({ today }, trip, () => Promise.resolve()));
    }
  }
}
