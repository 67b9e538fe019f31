import { aboveDaysLowest, departsBeforeArrival, toDecimal, toMinor, type FareChoice, type Minor } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { useCompany } from '@/lib/session';
import { useFareText } from './use-fare-text';

type CompareFooterProps = {
  choice: FareChoice | undefined;
  /** The fares of every leg and traveller, with this choice. */
  total: Minor;
  held?: boolean;
  previousArrival?: string;
  onChoose: (choice: FareChoice) => void;
};

export function CompareFooter({ choice, total, held, previousArrival, onChoose }: CompareFooterProps) {
  const { t } = useTranslation();
  const { homeCurrency } = useCompany();
  const { money, priceOf } = useFareText();
  const isTooEarly = choice !== undefined && departsBeforeArrival(choice.flight, previousArrival);
  const above = choice && aboveDaysLowest(choice, homeCurrency);
  const amountOf = (minor: Minor) => ({ amount: money(toDecimal(minor, homeCurrency)) });
  return (
    <>
      <View role="status" className="flex-1">
        {isTooEarly && (
          <Text variant="secondary" tone="warning">
            {t('compare.tooEarly')}
          </Text>
        )}
        {!isTooEarly && above !== undefined && (
          <Text variant="secondary">
            {above > 0 ? t('compare.aboveLowest', amountOf(above)) : t('compare.isLowest')}
          </Text>
        )}
        <Text variant="large" weight="bold" tone={choice ? 'ink' : 'muted'}>
          {choice ? `${choice.flight.flightNo} · ${priceOf(choice.offer)}` : t('compare.pickOne')}
        </Text>
        {total > toMinor(choice?.offer.homePrice ?? '0', homeCurrency) && (
          <Text variant="secondary">{t('compare.runningTotal', amountOf(total))}</Text>
        )}
      </View>
      <Button
        label={t('compare.choose')}
        disabled={!choice || isTooEarly || held}
        onPress={() => choice && onChoose(choice)}
        className="min-w-[34%] wide:min-w-40"
      />
    </>
  );
}
