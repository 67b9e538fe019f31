import { CABINS, type Cabin, type FareTerm } from '@defray/core';
import type { XmlElement } from '../../platform/xml';
import type { DataLists } from './data-lists';

/** By name, by letter or by IATA's number. "Premium economy" must be tried before "economy". */
const CABIN_SPELLINGS: [Cabin, RegExp][] = [
  ['first', /first|^[F1]$/i],
  ['business', /business|^[CJ2]$/i],
  ['premium_economy', /premium|^[W4]$/i],
  ['economy', /econom|^[YM35]$/i],
];

const CABIN_PATHS = ['FareBasis/CabinType', 'CabinType', 'CabinTypeAssociationChoice/SegmentCabinType'].flatMap(
  (type) => [`${type}/CabinTypeName`, `${type}/CabinTypeCode`],
);

export const within = (elements: XmlElement[], ...paths: string[]) =>
  elements.flatMap((element) => element.all(...paths));

function cabinIn(holder: XmlElement) {
  const marketed = holder.first('ClassOfService/MarketingName');
  return [...holder.all(...CABIN_PATHS).map(({ text }) => text), marketed?.attribute('CabinDesignator'), marketed?.text]
    .map((text = '') => CABIN_SPELLINGS.find(([, spelling]) => spelling.test(text))?.[0])
    .find(Boolean);
}

/** The highest cabin on any segment, since that is the one that a policy asks about. */
function cabinOf(offer: XmlElement, items: XmlElement[], journeys: XmlElement[], lists: DataLists) {
  const components = within(items, 'FareDetail/FareComponent');
  const classes = lists.priceClasses([
    ...within(components, 'PriceClassRef', 'PriceClassRefID'),
    ...offer.all('JourneyOverview/JourneyPriceClass/PriceClassRefID'),
  ]);
  return [components, classes, lists.segments(within(journeys, 'SegmentReferences', 'PaxSegmentRefID'))]
    .map((holders) => holders.map(cabinIn))
    .map((named) => CABINS.findLast((cabin) => named.includes(cabin)))
    .find(Boolean);
}

function baggageOf(offer: XmlElement, items: XmlElement[], lists: DataLists): FareTerm | string | undefined {
  const checked = lists
    .baggage([
      ...within(lists.services(within(items, 'Service/ServiceDefinitionRef')), 'BaggageAllowanceRef'),
      ...within(offer.all('BaggageAllowance', 'BaggageAssociations'), 'BaggageAllowanceRef', 'BaggageAllowanceRefID'),
    ])
    .find((allowance) => allowance.textAt('BaggageCategory', 'TypeCode') === 'Checked');
  const pieces = checked?.textAt('PieceAllowance/TotalQuantity', 'PieceAllowance/TotalQty');
  const limit = checked?.first('WeightAllowance');
  const amount = limit?.textAt('MaximumWeight/Value', 'MaximumWeightMeasure');
  if (Number(amount ?? pieces) === 0) return 'no_checked_bag';
  if (!amount) return pieces && `${pieces} PC`;

  const unit =
    limit?.textAt('MaximumWeight/UOM', 'WeightUnitOfMeasurement') ??
    limit?.first('MaximumWeightMeasure')?.attribute('UnitCode');
  const weight = `${Number(amount)} ${/^[LP]/i.test(unit ?? '') ? 'lb' : 'kg'}`;
  return Number(pieces) > 1 ? `${pieces} × ${weight}` : weight;
}

export const isFalse = (indicator: string | undefined) => indicator === 'false' || indicator === '0';

/** What cancelling before departure costs, where the reply says so. */
function refundOf(items: XmlElement[]): FareTerm | undefined {
  const components = within(items, 'FareDetail/FareComponent');
  const rule = within([...items, ...components], 'CancelRestrictions').find(
    (restriction) => !/after|show/i.test(restriction.textAt('JourneyStageCode') ?? ''),
  );
  const [penalty] = within(components, 'FareRules/Penalty');
  const allowed = rule?.textAt('AllowedModificationInd') ?? penalty?.attribute('RefundableInd');
  if (!allowed) return undefined;
  if (isFalse(allowed)) return 'non_refundable';
  const hasFee = Number(rule?.textAt('Fee/Amount')) > 0 || penalty?.attribute('CancelFeeInd') === 'true';
  return hasFee ? 'refundable_with_fee' : 'refundable';
}

export const termsOf = (offer: XmlElement, items: XmlElement[], journeys: XmlElement[], lists: DataLists) => ({
  cabin: cabinOf(offer, items, journeys, lists),
  baggage: baggageOf(offer, items, lists),
  refund: refundOf(items),
});
