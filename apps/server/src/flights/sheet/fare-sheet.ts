import {
  loadPlaces,
  minutesBetween,
  readFlightNumber,
  shiftDate,
  toDecimal,
  toMinor,
  type Page,
  type PageQuery,
  type Place,
  type SheetFare,
} from '@defray/core';
import { Injectable } from '@nestjs/common';
import sql, { empty } from 'sql-template-tag';
import { In, LessThan } from 'typeorm';
import { z } from 'zod';
import { RevisionCache, Revisions } from '../../companies/revisions';
import { Database } from '../../platform/database/database';
import { rowsOf } from '../../platform/database/rows-of';
import { Events } from '../../platform/events/events';
import type { Caller } from '../../platform/http/caller';
import { pageOf, readCursor } from '../../platform/http/paging';
import { SheetFareEntity } from '../flights.entity';
import type { FareRequest, FareSource } from '../sources/fare-source';
import type { FareRecord } from '../sources/records';
import { weekdayOf } from './weekdays';

export type NewFare = Omit<SheetFare, 'position'>;

const present = ({ companyId, price, ...fare }: SheetFareEntity): SheetFare => ({
  ...fare,
  price: toDecimal(price, fare.currency),
});

/** A fare that names only a main city holds for each of its airports. */
const storedNamesOf = ({ airports, city, cityZh }: Place) => (cityZh ? [...airports, city] : airports);

/** Without a count of days, it is the first time after take-off that the destination's clock shows the hour. */
function arrivalOf({ departTime, arriveTime, arriveDays }: NewFare, { from, to, date }: FareRequest) {
  if (!arriveTime) return undefined;
  return (arriveDays === null ? [-1, 0, 1, 2] : [arriveDays])
    .map((days) => `${shiftDate(date, days)}T${arriveTime}`)
    .find((arrive) => minutesBetween(`${date}T${departTime}`, from.timeZone, arrive, to.timeZone) > 0);
}

/** The contract and agency fares that an admin has imported. */
@Injectable()
export class FareSheet implements FareSource {
  readonly id = 'sheet';
  readonly kind = 'sheet';
  readonly name = 'Fare sheet';

  private readonly sizes = new RevisionCache(async (companyId) => ({
    size: await this.db.manager.countBy(SheetFareEntity, { companyId }),
  }));

  constructor(
    private readonly db: Database,
    private readonly events: Events,
    private readonly revisions: Revisions,
  ) {}

  async search(request: FareRequest): Promise<FareRecord[]> {
    const { companyId, from, to, date } = request;
    const fares = await this.db.rows<SheetFareEntity>(sql`
      SELECT * FROM sheet_fares
      WHERE company_id = ${companyId} AND "from" = ANY(${storedNamesOf(from)}) AND "to" = ANY(${storedNamesOf(to)})
        AND daterange(valid_from, valid_to, '[]') @> ${date}::date AND strpos(weekdays, ${weekdayOf(date)}) > 0
      ORDER BY position`);
    return fares.map(present).map((fare) => ({
      flightNo: fare.flightNo,
      operatedBy: fare.operatedBy,
      depart: `${date}T${fare.departTime}`,
      arrive: arrivalOf(fare, request),
      from: fare.from === from.city ? null : fare.from,
      to: fare.to === to.city ? null : fare.to,
      stops: fare.stops,
      offers: [fare],
    }));
  }

  async sizeOf({ company }: Caller): Promise<number> {
    return (await this.sizes.of(company)).size;
  }

  async all({ companyId }: Caller): Promise<SheetFare[]> {
    return (
      await this.db.rows<SheetFareEntity>(
        sql`SELECT * FROM sheet_fares WHERE company_id = ${companyId} ORDER BY position`,
      )
    ).map(present);
  }

  async list(
    caller: Caller,
    { limit, cursor, search }: PageQuery & { search?: string },
  ): Promise<Page<SheetFare> & { total: number; expired: number }> {
    const fares = await this.db.rows<SheetFareEntity>(sql`
      SELECT * FROM sheet_fares WHERE company_id = ${caller.companyId} AND position > ${readCursor(z.int32(), cursor) ?? 0}
        ${search ? await this.matching(search) : empty}
      ORDER BY position LIMIT ${limit + 1}`);
    return {
      ...pageOf(fares.map(present), limit, ({ position }) => position),
      total: await this.sizeOf(caller),
      expired: await this.db.manager.countBy(SheetFareEntity, {
        companyId: caller.companyId,
        validTo: LessThan(caller.today),
      }),
    };
  }

  async remove(caller: Caller, platform: string): Promise<string> {
    await this.revisions.renew(caller.company);
    await this.replace(caller, [platform], []);
    return platform;
  }

  /** The company's revision has been renewed. */
  async replace(caller: Caller, platforms: string[], fares: NewFare[]): Promise<void> {
    const { companyId } = caller;
    const { affected } = await this.db.manager.delete(SheetFareEntity, { companyId, platform: In(platforms) });
    const last = (await this.db.manager.maximum(SheetFareEntity, 'position', { companyId })) ?? 0;
    const rows = fares.map((fare, index) => ({
      ...fare,
      companyId,
      position: last + index + 1,
      price: toMinor(fare.price, fare.currency),
    }));
    await this.db.rows(sql`INSERT INTO sheet_fares SELECT * FROM ${rowsOf('sheet_fares', rows)}`);
    await this.events.append(caller, {
      subject: 'fare_sheet',
      subjectId: companyId,
      type: 'changed',
      before: { fares: affected },
      after: { fares: fares.length },
      detail: { platforms },
    });
  }

  private async matching(search: string) {
    const place = (await loadPlaces()).find(search);
    const names = place ? storedNamesOf(place) : [];
    return sql`AND ("from" = ANY(${names}) OR "to" = ANY(${names}) OR strpos(lower(platform), lower(${search})) > 0
      OR strpos(flight_no, upper(${readFlightNumber(search) ?? search})) > 0)`;
  }
}
