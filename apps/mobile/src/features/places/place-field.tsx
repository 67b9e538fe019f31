import type { Place } from '@defray/core';
import { compact } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type PickerFieldFrame, type PickerOption, PickerSheet, SelectField } from '@/components/ui';
import { usePlaceNames, usePlaceTable } from './use-places';

function optionOf(place: Place, inChinese: boolean): PickerOption {
  const { code, city, cityZh, name, nameZh, country, countryZh, airports, keywords } = place;
  const airport = inChinese && cityZh ? nameZh : name !== city && name;
  return {
    value: code,
    label: (inChinese && cityZh) || city,
    subtitle: compact([airports.join(', '), airport, inChinese ? countryZh : country]).join(' · '),
    keywords,
  };
}

type PlaceFieldProps = PickerFieldFrame & {
  /** A city's or an airport's code, the typed name of a town that has no airport, or '' for none. */
  value: string;
  onChange: (value: string) => void;
};

export function PlaceField({ value, onChange, ...frame }: PlaceFieldProps) {
  const { t, i18n } = useTranslation();
  const { cityName } = usePlaceNames();
  const { places, failed } = usePlaceTable();
  const [open, setOpen] = useState(false);
  const inChinese = i18n.language === 'zh-CN';
  const options = useMemo(() => places?.all.map((place) => optionOf(place, inChinese)), [places, inChinese]);

  const chosen = places?.find(value);
  const isOneOfSeveral = chosen?.cityZh && places?.find(chosen.cityZh)?.code !== chosen.code;

  return (
    <>
      <SelectField
        {...frame}
        value={isOneOfSeveral ? `${cityName(value)} ${chosen.code}` : cityName(value)}
        onPress={() => setOpen(true)}
      />
      <PickerSheet
        open={open}
        onClose={() => setOpen(false)}
        title={frame.label}
        options={options ?? (failed ? [] : undefined)}
        typedOption={(typed) => ({
          value: typed,
          label: t('places.useTyped', { typed }),
          subtitle: t('places.noAirport'),
        })}
        value={value}
        onChange={onChange}
        recentKey="places"
        searchLabel={t('places.search')}
      />
    </>
  );
}
