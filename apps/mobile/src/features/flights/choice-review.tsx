import { aboveDaysLowest, cheapestFirst, findFare, lowestFare, screenshotsOf, toDecimal } from '@defray/core';
import type { FareChoice, FrozenFare, Leg } from '@defray/core';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Row, Text, TextLink } from '@/components/ui';
import { ReceiptThumbnail } from '@/features/files/receipt-thumbnail';
import { ReceiptViewer } from '@/features/files/receipt-viewer';
import { today, useFormat } from '@/lib/format';
import { useCompany } from '@/lib/session';
import { OfferText } from './fare-parts';
import { useFareText } from './use-fare-text';
import { useFares } from './use-fares';

type ChoiceProps = { leg: Leg; choice: FareChoice };

/** What an approver weighs: the choice against the lowest, what else was on offer, and what it costs now. */
export function ChoiceReview({ leg, choice }: ChoiceProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { homeCurrency } = useCompany();
  const { money, briefOf, timesOf, priceOf } = useFareText();
  const [showsOthers, setShowsOthers] = useState(false);
  const [showsToday, setShowsToday] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const { others, offerCount, sources } = choice;
  const above = aboveDaysLowest(choice, homeCurrency);

  const screenshotOf = ({ offer }: FrozenFare) => {
    const file = leg.quotes.find(({ id }) => id === offer.id)?.screenshot;
    return file && <ReceiptThumbnail file={file} size={44} onPress={() => setOpenId(file.id)} />;
  };

  const standing =
    above && others[0]
      ? t('compare.review.above', { amount: money(toDecimal(above, homeCurrency)), lowest: briefOf(others[0]) })
      : t(above === 0 ? 'compare.review.lowest' : 'compare.review.alone', { number: offerCount });

  return (
    <View>
      <View className="flex-row items-center gap-2.5 px-3.5 py-2.5">
        <View className="flex-1">
          <Text variant="secondary" tone="ink">
            {standing}
          </Text>
          <Text variant="secondary">
            {compact([
              t('compare.review.when', { moment: format.moment(choice.chosenAt) }),
              sources.answered < sources.asked && t('compare.review.partial', sources),
            ]).join(' · ')}
          </Text>
        </View>
        {screenshotOf(choice)}
      </View>
      {showsToday && <TodaysPrice leg={leg} choice={choice} />}
      <View className="flex-row flex-wrap gap-x-5 px-3.5">
        {others.length > 0 && (
          <TextLink
            label={t(showsOthers ? 'compare.review.hide' : 'compare.review.show')}
            onPress={() => setShowsOthers(!showsOthers)}
            className="-mt-2.5"
          />
        )}
        {!showsToday && choice.flight.depart >= today() && (
          <TextLink label={t('compare.review.check')} onPress={() => setShowsToday(true)} className="-mt-2.5" />
        )}
      </View>
      {showsOthers &&
        [choice, ...others]
          .sort((a, b) => cheapestFirst(a.offer, b.offer))
          .map((fare) => (
            <Row
              key={fare.offer.id}
              title={`${fare.flight.flightNo} · ${timesOf(fare.flight)}`}
              subtitle={<OfferText offer={fare.offer} withPlatform />}
              value={priceOf(fare.offer)}
              badge={fare === choice && t('compare.review.chosen')}
              selected={fare === choice}
              leading={fare !== choice && screenshotOf(fare)}
            />
          ))}
      <ReceiptViewer files={screenshotsOf([leg])} openId={openId} onClose={() => setOpenId(undefined)} />
    </View>
  );
}

const NO_QUOTES: Leg['quotes'] = [];

function TodaysPrice({ leg: { from, to }, choice }: ChoiceProps) {
  const { t } = useTranslation();
  const { briefOf, priceOf } = useFareText();
  const { items, lack, isLoading, refetch } = useFares(
    { from, to, date: choice.flight.depart.slice(0, 10) },
    NO_QUOTES,
  );
  const same =
    findFare(items, choice.offer.id) ??
    lowestFare(
      items,
      ({ flight, offer }) => flight.flightNo === choice.flight.flightNo && offer.cabin === choice.offer.cabin,
    );
  const lowest = lowestFare(items);

  const found = compact([
    same
      ? t('compare.review.now', { price: priceOf(same.offer), platform: same.offer.platform })
      : t('compare.review.gone'),
    lowest &&
      (lowest.offer.homePrice === same?.offer.homePrice
        ? t('compare.review.stillLowest')
        : t('compare.review.lowestNow', { lowest: briefOf(lowest) })),
  ]).join(t('compare.sentenceBreak'));

  return (
    <Banner
      tone={lack ? 'warning' : 'info'}
      icon="clock"
      action={lack === 'offline' ? { label: t('common.retry'), onPress: refetch } : undefined}
      className="mx-3.5 mb-3"
    >
      {isLoading ? t('compare.review.asking') : lack ? t(`compare.lacks.${lack}.title`) : found}
    </Banner>
  );
}
