import { fields, MAX_MINOR, sumOf, toDecimal, toMinor, type Minor } from '@defray/core';
import { compact } from 'es-toolkit';
import type { XmlElement } from '../../platform/xml';
import type { FareRecord } from '../sources/records';
import { dataListsOf, type DataLists } from './data-lists';
import { readJourney, type Journey } from './journey';
import { isFalse, termsOf, within } from './terms';

interface Total {
  minor: Minor;
  currency: string;
}

interface NdcOffer {
  /** For all passengers, with taxes. */
  total: Total | undefined;
  journeys: (Journey | undefined)[];
  terms: ReturnType<typeof termsOf>;
}

export interface AirShopping {
  offers: NdcOffer[];
  passengers: number;
  errors: string[];
}

const AMOUNT_PATHS = ['SimpleCurrencyPrice', 'DetailCurrencyPrice/Total'];

function totalIn(price: XmlElement | undefined): Total | undefined {
  const holder = price?.first('TotalAmount') ?? price;
  const total = holder?.first(...AMOUNT_PATHS) ?? holder;
  const { data: amount } = fields.decimal.safeParse(total?.text);
  const { data: currency } = fields.currency.safeParse(total?.attribute('Code') ?? total?.attribute('CurCode'));
  return amount && currency ? { minor: toMinor(amount, currency), currency } : undefined;
}

/** An offer's own total, or else the sum of its items, if each has one and they share a currency. */
function totalOf(offer: XmlElement, items: XmlElement[]): Total | undefined {
  const own = totalIn(offer.first('TotalPrice'));
  const parts = own ? [own] : items.map((item) => totalIn(item.first('TotalPriceDetail', 'Price')));
  const currency = parts[0]?.currency;
  const minor = sumOf(compact(parts).map((part) => part.minor));
  const isWhole = currency && parts.every((part) => part?.currency === currency);
  return isWhole && minor > 0 && minor <= MAX_MINOR ? { minor, currency } : undefined;
}

const JOURNEY_PATHS = [
  'FlightRefs',
  'ServiceAssociations/PaxJourneyRefID',
  'OfferServiceAssociation/PaxJourneyRef/PaxJourneyRefID',
];

function readOffer(offer: XmlElement, lists: DataLists): NdcOffer {
  const items = offer
    .all('OfferItem')
    .filter((item) => !isFalse(item.attribute('MandatoryInd') ?? item.textAt('MandatoryInd')));
  const journeys = lists.journeys([
    ...within(within(items, 'Service'), ...JOURNEY_PATHS),
    ...offer.all('FlightsOverview/FlightRef', 'JourneyOverview/JourneyPriceClass/PaxJourneyRefID'),
  ]);
  return {
    total: totalOf(offer, items),
    journeys: journeys.map((journey) => readJourney(journey, lists)),
    terms: termsOf(offer, items, journeys, lists),
  };
}

const errorTextOf = (error: XmlElement) =>
  error.text ||
  (error.attribute('ShortText') ?? error.textAt('DescText', 'faultstring', 'Reason/Text', 'Code') ?? 'Error');

/** Reads an AirShoppingRS of 17.2, 19.2 or 21.3, bare or in SOAP. Any other document gives undefined. */
export function readAirShopping(root: XmlElement): AirShopping | undefined {
  const message = root.name === 'Envelope' ? root.first('Body')?.children[0] : root;
  if (message?.name === 'Fault') return { offers: [], passengers: 0, errors: [errorTextOf(message)] };
  if (!message?.name.endsWith('AirShoppingRS')) return undefined;

  const response = message.first('Response') ?? message;
  const lists = dataListsOf(response);
  const offers = response.all('OffersGroup/AirlineOffers/Offer', 'OffersGroup/CarrierOffers/Offer');
  return {
    offers: offers.map((offer) => readOffer(offer, lists)),
    passengers: lists.passengers,
    errors: message.all('Errors/Error', 'Error').map(errorTextOf),
  };
}

/** Prices are per passenger. An offer that covers a return too has no price for one direction, and gives no record. */
export const recordsOf = ({ offers, passengers }: AirShopping): (FareRecord | undefined)[] =>
  offers.map(({ total, journeys: [journey, ...others], terms }) =>
    total && journey && others.length === 0
      ? {
          ...journey,
          offers: [
            {
              ...terms,
              currency: total.currency,
              price: toDecimal(Math.round(total.minor / (passengers || 1)), total.currency),
            },
          ],
        }
      : undefined,
  );
