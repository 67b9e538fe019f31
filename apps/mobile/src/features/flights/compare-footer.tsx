import { aboveDaysLowest, toDecimal, toMinor, type FareChoice, type Minor } from '@defray/core';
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
  onChoose: (choice: FareChoice) => void;
};

export function CompareFooter({ choice, total, held, onChoose }: CompareFooterProps) {
  const { t } = useTranslation();
  const { homeCurrency } = useCompany();
  const { money, priceOf } = useFareText();
  const above = choice && aboveDaysLowest(choice, homeCurrency);
  const amountOf = (minor: Minor) => ({ amount: money(toDecimal(minor, homeCurrency)) });
  return (
    <>
      <View role="status" className="flex-1">
        {above !== undefined && (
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
        disabled={!choice || held}
        onPress={() => choice && onChoose(choice)}
        className="min-w-[34%] wide:min-w-40"
      />
    </>
  );
}
