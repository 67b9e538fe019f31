import {
  minutesBetween,
  readFlightNumber,
  refusalOfAmount,
  shiftDate,
  toDecimal,
  toMinor,
  type Places,
} from '@defray/core';
import type { Caller } from '../../platform/http/caller';
import { enforce, refuse } from '../../platform/refused';
import type { Values } from '../../platform/tables';
import { FARE_COLUMNS } from './fare-columns';
import type { NewFare } from './fare-sheet';
import { EVERY_DAY } from './weekdays';

export type FareValues = Values<typeof FARE_COLUMNS>;

export function readFare(values: FareValues, places: Places, { company, today }: Caller): NewFare {
  const about = (field: 'from' | 'to' | 'flightNo') => ({ field, params: { value: values[field] } });
  const endAt = (field: 'from' | 'to') => {
    const airport = places.findAirport(values[field]);
    const place = airport ?? places.find(values[field]) ?? refuse('place_unknown', about(field));
    return { ...place, stored: airport?.code ?? place.city };
  };
  const [from, to] = [endAt('from'), endAt('to')];
  if (from.city === to.city && from.timeZone === to.timeZone) refuse('fare_same_place', { field: 'to' });

  const currency = values.currency ?? company.homeCurrency;
  enforce(refusalOfAmount(values.price, currency, 'price'));
  const price = toMinor(values.price, currency);
  if (price <= 0) refuse('fare_not_positive', { field: 'price' });

  const validFrom = values.validFrom ?? values.date ?? null;
  const validTo = values.validTo ?? values.date ?? null;
  if (validFrom && validTo && validTo < validFrom) refuse('fare_validity', { field: 'validTo' });

  const arriveTime = values.arrival?.slice(0, 5) ?? null;
  const arriveDays = values.arrival?.[5] ? Number(values.arrival.slice(5)) : null;
  if (arriveDays !== null) {
    const day = validFrom ?? today;
    const arrive = `${shiftDate(day, arriveDays)}T${arriveTime}`;
    if (minutesBetween(`${day}T${values.departTime}`, from.timeZone, arrive, to.timeZone) <= 0)
      refuse('fare_arrival', { field: 'arrival' });
  }

  return {
    from: from.stored,
    to: to.stored,
    flightNo:
      readFlightNumber(values.flightNo, values.carrier ?? '') ?? refuse('fare_flight_number', about('flightNo')),
    operatedBy: values.operatedBy ?? null,
    departTime: values.departTime,
    arriveTime,
    arriveDays,
    stops: values.stops ? Number(values.stops) : null,
    validFrom,
    validTo,
    weekdays: values.weekdays ?? EVERY_DAY,
    platform: values.platform ?? company.name,
    price: toDecimal(price, currency),
    currency,
    cabin: values.cabin ?? 'economy',
    baggage: values.baggage ?? null,
    refund: values.refund ?? null,
  };
}

export const valuesOf = ({ arriveTime, arriveDays, stops, ...fare }: NewFare): FareValues => ({
  ...fare,
  arrival: arriveDays === null ? arriveTime : `${arriveTime}${arriveDays < 0 ? '' : '+'}${arriveDays}`,
  stops: stops === null ? null : (String(stops) as FareValues['stops']),
});
