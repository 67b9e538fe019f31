import { TZDateMini } from '@date-fns/tz';

function instantOf(airportTime: string, timeZone: string) {
  const [year = 0, month = 0, day = 0, hours = 0, minutes = 0] = airportTime.split(/\D/).map(Number);
  return new TZDateMini(year, month - 1, day, hours, minutes, timeZone).getTime();
}

/** Each time is on the clock of its own airport. */
export const minutesBetween = (depart: string, fromZone: string, arrive: string, toZone: string) =>
  (instantOf(arrive, toZone) - instantOf(depart, fromZone)) / 60_000;
