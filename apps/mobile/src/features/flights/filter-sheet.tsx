import { CABINS, type Flight } from '@defray/core';
import { union, xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Chip, Sheet, Text } from '@/components/ui';
import { useFareTerms } from '@/features/places/use-fare-terms';
import { usePlaceNames } from '@/features/places/use-places';
import { DAY_PARTS, filterFlights, NO_FILTER, type FlightFilter } from './flight-filter';

type FilterSheetProps = {
  flights: readonly Flight[];
  filter: FlightFilter;
  onChange: (filter: FlightFilter) => void;
  onClose: () => void;
};

export function FilterSheet({ flights, filter, onChange, onClose }: FilterSheetProps) {
  const { t } = useTranslation();
  const { airlineName } = usePlaceNames();
  const { cabinName } = useFareTerms();
  const carriers = union(
    flights.map(({ carrier }) => carrier),
    filter.carriers,
  ).sort();
  const one = <Key extends 'mostStops' | 'cabin'>(key: Key, value: FlightFilter[Key]) => ({
    selected: filter[key] === value,
    onPress: () => onChange({ ...filter, [key]: value }),
  });
  const some = <Key extends 'dayParts' | 'carriers'>(key: Key, value: FlightFilter[Key][number]) => ({
    selected: filter[key].some((chosen) => chosen === value),
    onPress: () => onChange({ ...filter, [key]: xor<string>(filter[key], [value]) }),
  });

  return (
    <Sheet
      open
      onClose={onClose}
      title={t('compare.filter.title')}
      footer={
        <>
          <Button variant="secondary" label={t('common.clear')} onPress={() => onChange(NO_FILTER)} />
          <Button
            label={t('compare.filter.show', { count: filterFlights(flights, filter).length })}
            onPress={onClose}
            className="flex-1"
          />
        </>
      }
    >
      <Group title={t('compare.filter.stops')}>
        <Chip label={t('compare.filter.any')} {...one('mostStops', undefined)} />
        <Chip label={t('compare.direct')} {...one('mostStops', 0)} />
        <Chip label={t('compare.filter.oneStop')} {...one('mostStops', 1)} />
      </Group>
      <Group title={t('compare.filter.leaves')}>
        {DAY_PARTS.map((part) => (
          <Chip key={part} label={t(`compare.filter.dayParts.${part}`)} {...some('dayParts', part)} />
        ))}
      </Group>
      <Group title={t('compare.filter.airline')}>
        {carriers.map((carrier) => (
          <Chip key={carrier} label={airlineName(carrier)} {...some('carriers', carrier)} />
        ))}
      </Group>
      <Group title={t('compare.cabin')}>
        <Chip label={t('compare.filter.any')} {...one('cabin', undefined)} />
        {CABINS.map((cabin) => (
          <Chip key={cabin} label={cabinName(cabin)} {...one('cabin', cabin)} />
        ))}
      </Group>
    </Sheet>
  );
}

function Group({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View role="group" aria-label={title}>
      <Text variant="secondary" weight="semibold" className="px-0.5">
        {title}
      </Text>
      <View className="flex-row flex-wrap gap-x-1.5">{children}</View>
    </View>
  );
}
