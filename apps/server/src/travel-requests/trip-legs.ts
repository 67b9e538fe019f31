import { randomUUID } from 'node:crypto';
import { convert, faresOf, freezeChoice, inputOfLeg, MAX_MINOR, refusalOfAmount, screenshotsOf } from '@defray/core';
import {
  toDecimal,
  toMinor,
  withQuotes,
  type Leg,
  type LegInput,
  type Quote,
  type StoredFile,
  type TripChanges,
} from '@defray/core';
import { Injectable } from '@nestjs/common';
import { isEqual } from 'es-toolkit';
import { readHomeAmount } from '../companies/home-amount';
import { FilesService } from '../files/files.service';
import { FarePolicies } from '../flights/fare-policies';
import { FlightsService } from '../flights/flights.service';
import { Clock } from '../platform/clock';
import type { Caller } from '../platform/http/caller';
import { enforce, refuse, Refused } from '../platform/refused';
import { RatesService } from '../rates/rates.service';

const NO_LEG: LegInput = { from: '', to: '', date: null, quotes: [], offerId: null, reason: '', estimate: null };

/** A lone city is a destination. A leg that the trip already has stays as it is. */
function legsThrough(cities: readonly string[], current: readonly LegInput[]): LegInput[] {
  const stops = cities.length === 1 ? ['', ...cities] : cities;
  return stops.slice(1).map((to, index) => {
    const [from = '', kept] = [stops[index], current[index]];
    return kept?.from === from && kept.to === to ? kept : { ...NO_LEG, from, to };
  });
}

const comparisonOf = ({ reason, estimate, chosenAt, ...compared }: LegInput) => compared;

/** Turns the legs that a client sent into those that are stored. It asks the fare sources, so no transaction is open. */
@Injectable()
export class TripLegs {
  constructor(
    private readonly clock: Clock,
    private readonly files: FilesService,
    private readonly rates: RatesService,
    private readonly flights: FlightsService,
    private readonly policies: FarePolicies,
  ) {}

  /** Undefined if the changes leave the legs alone. */
  async after(caller: Caller, changes: TripChanges, stored: readonly Leg[]): Promise<Leg[] | undefined> {
    const inputs = changes.legs ?? (await this.fromPlainFields(caller, changes, stored.map(inputOfLeg)));
    return inputs && Promise.all(inputs.map((input, index) => this.settle(caller, input, stored, `legs.${index}`)));
  }

  private async fromPlainFields(caller: Caller, { cities, flightChoice }: TripChanges, current: LegInput[]) {
    const legs = cities && legsThrough(cities, current);
    if (flightChoice === undefined) return legs;
    const [first = NO_LEG, ...later] = legs ?? current;
    if (!flightChoice) return [{ ...first, offerId: null }, ...later];

    const { carrier, reason, ...named } = flightChoice;
    const leg = { ...first, reason, date: named.depart.slice(0, 10) };
    const sourced = faresOf((await this.search(caller, leg))?.items ?? []).find(
      ({ flight, offer }) =>
        [flight.flightNo, offer.flightNo].includes(named.flightNo) &&
        isEqual([offer.platform, offer.price, offer.currency], [named.platform, Number(named.price), named.currency]),
    );
    const quote = { ...named, id: randomUUID(), cabin: 'economy' as const, screenshotPath: null };
    const quotes = [...leg.quotes.filter(({ id }) => id !== leg.offerId), ...(sourced ? [] : [quote])];
    return [{ ...leg, quotes, offerId: sourced?.offer.id ?? quote.id }, ...later];
  }

  private async settle(caller: Caller, input: LegInput, stored: readonly Leg[], field: string): Promise<Leg> {
    const { homeCurrency } = caller.company;
    const { offerId, chosenAt = '', ...fields } = input;
    const estimate = toDecimal(readHomeAmount(caller, input.estimate, `${field}.estimate`), homeCurrency);
    const held = screenshotsOf(stored);
    const quotes = await Promise.all(
      input.quotes.map((quote, index) => this.appraise(caller, quote, held, `${field}.quotes.${index}`)),
    );
    const leg = { ...fields, estimate, quotes, choice: null };
    if (!offerId) return leg;

    const compared = comparisonOf({ ...inputOfLeg(leg), offerId });
    const kept = stored.find((before) => isEqual(comparisonOf(inputOfLeg(before)), compared))?.choice;
    if (kept && kept.chosenAt >= chosenAt) return { ...leg, choice: kept };

    const choice = freezeChoice(offerId, withQuotes(await this.search(caller, leg), leg), {
      policy: await this.policies.of(caller),
      homeCurrency,
      now: this.clock.now(),
    });
    return { ...leg, choice: choice ?? refuse('fare_gone', { field: `${field}.offerId` }) };
  }

  private async appraise(
    caller: Caller,
    { screenshotPath, ...quote }: LegInput['quotes'][number],
    held: readonly StoredFile[],
    field: string,
  ): Promise<Quote> {
    const { homeCurrency } = caller.company;
    const about = { field: `${field}.price` };
    enforce(refusalOfAmount(quote.price, quote.currency, about.field));
    const price = toMinor(quote.price, quote.currency);
    if (price <= 0) refuse('amount_required', about);
    const rate = await this.rates.find(caller.companyId, quote.currency, homeCurrency, caller.today);
    const homePrice = rate ? convert(price, quote.currency, rate.rate, homeCurrency) : null;
    if ((homePrice ?? 0) > MAX_MINOR) refuse('amount_too_large', about);

    const paths = screenshotPath ? [screenshotPath] : [];
    const [screenshot = null] = await this.files.attachable(caller, paths, `${field}.screenshotPath`, held);
    return {
      ...quote,
      price: toDecimal(price, quote.currency),
      homePrice: toDecimal(homePrice, homeCurrency),
      screenshot,
    };
  }

  /** No source knows a town without an airport, but a traveller may still have a quote for the way there. */
  private async search(caller: Caller, { from, to, date }: Pick<Leg, 'from' | 'to' | 'date'>) {
    if (!from || !to || !date) return undefined;
    return this.flights.search(caller, { from, to, date }).catch((error: unknown) => {
      if (error instanceof Refused) return undefined;
      throw error;
    });
  }
}
