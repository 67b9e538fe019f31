import {
  convert,
  fields,
  faresOf,
  loadPlaces,
  lowestFare,
  MAX_MINOR,
  mergeFlights,
  shiftDate,
  toDecimal,
  toMinor,
  type Cabin,
  type FareSourceState,
  type Flight,
  type FlightQuery,
  type FlightSearch,
  type Offer,
} from '@defray/core';
import { Injectable } from '@nestjs/common';
import { pick, uniq } from 'es-toolkit';
import type { Caller } from '../platform/http/caller';
import { refuse } from '../platform/refused';
import { RatesService } from '../rates/rates.service';
import { FareSources } from './fare-sources';
import type { FareRequest } from './sources/fare-source';
import { SourceAnswers } from './sources/source-answers';

async function requestOf({ companyId, company }: Caller, query: FlightQuery): Promise<FareRequest> {
  const places = await loadPlaces();
  const placeAt = (field: 'from' | 'to') =>
    places.find(query[field]) ?? refuse('place_unknown', { field, params: { value: query[field] } });
  const [from, to] = [placeAt('from'), placeAt('to')];
  if (from.airports.some((airport) => to.airports.includes(airport))) refuse('fare_same_place', { field: 'to' });
  return { companyId, from, to, date: query.date, currency: company.homeCurrency };
}

/** Every method calls the outside, so none belongs in a transaction. */
@Injectable()
export class FlightsService {
  constructor(
    private readonly sources: FareSources,
    private readonly answers: SourceAnswers,
    private readonly rates: RatesService,
  ) {}

  async search(caller: Caller, query: FlightQuery): Promise<FlightSearch> {
    const request = await requestOf(caller, query);
    const sources = await this.sources.inUse(caller);
    const answers = await Promise.all(
      sources.map(async (source) => ({ source, ...(await this.answers.recent(source, request)) })),
    );
    const listings = answers.flatMap(({ flights }) => flights);
    return {
      items: mergeFlights(await this.withHomePrices(caller, listings)),
      sources: answers.map(({ source: { id, name, kind }, health }) => ({
        id,
        name,
        kind,
        ...pick(health, ['status', 'at']),
      })),
    };
  }

  neighbouringDays(caller: Caller, { cabin, ...query }: FlightQuery & { cabin?: Cabin }) {
    const validDates = [-1, 0, 1]
      .map((dayOffset) => shiftDate(query.date, dayOffset))
      .filter((date) => fields.calendarDate.safeParse(date).success);
    return Promise.all(
      validDates.map(async (date) => {
        const { items } = await this.search(caller, { ...query, date });
        const lowest = lowestFare(items, ({ offer }) => !cabin || offer.cabin === cabin);
        return { date, lowest: lowest?.offer.homePrice ?? null };
      }),
    );
  }

  /** Works for a source that is off too, so that an admin can try it first. */
  async check(caller: Caller, id: string, query: FlightQuery): Promise<FareSourceState> {
    await this.answers.fresh(this.sources.find(caller, id), await requestOf(caller, query));
    return this.sources.view(caller, id);
  }

  /** At today's rate, since today is when the ticket would be bought. */
  private async withHomePrices({ companyId, company, today }: Caller, flights: Flight[]): Promise<Flight[]> {
    const home = company.homeCurrency;
    const currencies = uniq(faresOf(flights).map(({ offer }) => offer.currency));
    const rates = await Promise.all(currencies.map((currency) => this.rates.find(companyId, currency, home, today)));
    const homePriceOf = ({ price, currency }: Offer) => {
      const rate = rates[currencies.indexOf(currency)]?.rate;
      const minor = rate && convert(toMinor(String(price), currency), currency, rate, home);
      return minor && minor <= MAX_MINOR ? toDecimal(minor, home) : null;
    };
    return flights.map((flight) => ({
      ...flight,
      offers: flight.offers.map((offer) => ({ ...offer, homePrice: homePriceOf(offer) })),
    }));
  }
}
