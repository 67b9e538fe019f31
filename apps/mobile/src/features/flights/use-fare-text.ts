import { daysBetween, type FareChoice, type FrozenFare, type Leg, type Offer } from '@defray/core';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useFareTerms } from '@/features/places/use-fare-terms';
import { usePlaceNames } from '@/features/places/use-places';
import { useFormat } from '@/lib/format';

type Schedule = FrozenFare['flight'];

// An airport's time is cut from its text. As a `Date` it could fall into a gap of the device's own clock.
const clockOf = (airportTime: string) => airportTime.slice(11);
const dayOf = (airportTime: string) => airportTime.slice(0, 10);

export function useFareText() {
  const { t } = useTranslation();
  const format = useFormat();
  const { cityName, airlineName } = usePlaceNames();
  const { cabinName } = useFareTerms();

  const money = format.shortMoney;
  const priceOf = ({ homePrice, price, currency }: Offer) => (homePrice ? money(homePrice) : money(price, currency));
  const routeOf = ({ from, to }: Pick<Leg, 'from' | 'to'>) => compact([from, to]).map(cityName).join(' → ');
  /** "MU5152 at 11:30, ¥1,180 on Agency A" */
  const briefOf = ({ flight, offer }: FrozenFare) =>
    t('compare.brief', {
      flightNo: flight.flightNo,
      time: clockOf(flight.depart),
      price: priceOf(offer),
      platform: offer.platform,
    });

  return {
    money,
    priceOf,
    briefOf,
    routeOf,
    routeAndDayOf: (leg: Leg) =>
      compact([routeOf(leg), leg.date && format.shortDate(leg.date).replaceAll(' ', '\u00a0')]).join(' · '),
    /** "22:40 – 01:10 +1" */
    timesOf({ depart, arrive }: Schedule) {
      if (!arrive) return clockOf(depart);
      const days = daysBetween(dayOf(depart), dayOf(arrive));
      return compact([clockOf(depart), '–', clockOf(arrive), days > 0 ? `+${days}` : days]).join('\u00a0');
    },
    nameOf: ({ carrier, flightNo }: Schedule) => `${airlineName(carrier)} ${flightNo}`.trim(),
    /** "PEK–SHA · 2 h 10" */
    scheduleOf: ({ from, to, stops, durationMinutes }: Schedule) =>
      compact([
        from && to && `${from}–${to}`,
        durationMinutes &&
          t('compare.duration', {
            hours: Math.floor(durationMinutes / 60),
            minutes: String(durationMinutes % 60).padStart(2, '0'),
          }),
        stops > 0 && t('compare.stops', { count: stops }),
      ]).join(' · '),
    /** Why a choice needs a reason. Empty if it needs none. */
    breachesOf: ({ flight, offer, breaches, lowest, aboveLowest }: FareChoice) =>
      breaches
        .map((breach) =>
          t(`compare.breaches.${breach}`, {
            flightNo: flight.flightNo,
            cabin: cabinName(offer.cabin),
            currency: offer.currency,
            amount: money(aboveLowest ?? 0),
            lowest: lowest && briefOf(lowest),
          }),
        )
        .join(t('compare.sentenceBreak')),
  };
}
