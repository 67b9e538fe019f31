import { AIRLINES, loadPlaces, MAIN_CITIES, type Places } from '@defray/core';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { useOnline } from '@/lib/api';

export const usePlaceTable = create<{ places?: Places; failed: boolean }>(() => ({ failed: false }));

/** It can fail only on the web, where the table is a script that the browser may not have fetched yet. */
const fetchPlaceTable = () =>
  loadPlaces().then(
    (places) => usePlaceTable.setState({ places, failed: false }),
    () => usePlaceTable.setState({ failed: true }),
  );

/** Undefined until the table of airports has loaded. */
function usePlaces() {
  const places = usePlaceTable((table) => table.places);
  const online = useOnline();
  useEffect(() => {
    if (!places) void fetchPlaceTable();
  }, [places, online]);
  return places;
}

export function usePlaceNames() {
  const places = usePlaces();
  const inChinese = useTranslation().i18n.language === 'zh-CN';
  return useMemo(
    () => ({
      /** Takes a code or a typed name. The main cities need no table, so they never show as a code first. */
      cityName(value: string) {
        const place =
          places?.find(value) ?? MAIN_CITIES.find(({ code, airports }) => code === value || airports.includes(value));
        return (inChinese && place?.cityZh) || (place?.city ?? value);
      },
      /** Empty for an airline that is known only by its code. */
      airlineName: (carrier: string) => AIRLINES[carrier]?.[inChinese ? 1 : 0] ?? '',
    }),
    [places, inChinese],
  );
}
