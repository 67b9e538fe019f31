import type { SheetFare } from '@defray/core';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Badge, Button, confirm, Note, Panel, Row, type RowProps, Sheet } from '@/components/ui';
import { useFareTerms } from '@/features/places/use-fare-terms';
import { usePlaceNames } from '@/features/places/use-places';
import { today, useFormat } from '@/lib/format';
import { useChange } from '@/lib/query';
import { toastError } from '@/lib/toast-error';

function useFareWords(fare: SheetFare) {
  const { t } = useTranslation();
  const format = useFormat();
  const { cityName } = usePlaceNames();
  const { cabinName, termsOf } = useFareTerms();
  const { validFrom, validTo, weekdays, arriveDays } = fare;
  const dayNames: Record<string, string> = t('fareSources.sheet.weekdays', { returnObjects: true });
  const laterDay = arriveDays ? ` ${arriveDays > 0 ? '+' : ''}${arriveDays}` : '';

  function validity() {
    if (validFrom && validTo) return format.dateRange(validFrom, validTo);
    if (validTo) return t('fareSources.sheet.until', { date: format.shortDate(validTo) });
    return validFrom && t('fareSources.sheet.since', { date: format.shortDate(validFrom) });
  }

  return {
    route: `${cityName(fare.from)} → ${cityName(fare.to)}`,
    flight: `${fare.flightNo} · ${compact([fare.departTime, fare.arriveTime]).join('–')}${laterDay}`,
    price: format.shortMoney(fare.price, fare.currency),
    days: dayNames[weekdays] ?? format.list([...weekdays].map((day) => dayNames[day] ?? day)),
    valid: validity(),
    terms: format.list(compact([cabinName(fare.cabin), termsOf(fare)])),
  };
}

export function SheetFareRow({ fare, ...row }: { fare: SheetFare } & Pick<RowProps, 'position' | 'onPress'>) {
  const { t } = useTranslation();
  const { cabinName } = useFareTerms();
  const { route, flight, price, days } = useFareWords(fare);
  const isExpired = fare.validTo !== null && fare.validTo < today();
  return (
    <Row
      {...row}
      title={route}
      subtitle={`${flight}\n${fare.platform} · ${days}`}
      value={price}
      badge={isExpired ? <Badge tone="warning" label={t('fareSources.sheet.expired')} /> : cabinName(fare.cabin)}
    />
  );
}

export function SheetFareSheet({ fare, onClose }: { fare: SheetFare; onClose: () => void }) {
  const { t } = useTranslation();
  const words = useFareWords(fare);
  const removal = useChange('removeSheetFares');
  const { platform } = fare;

  async function remove() {
    const question = {
      title: t('fareSources.sheet.removeQuestion', { platform }),
      message: t('fareSources.sheet.removeHint'),
      confirmLabel: t('common.remove'),
      danger: true,
    };
    if (!(await confirm(question))) return;
    removal.mutate({ query: { platform } }, { onSuccess: onClose, onError: toastError });
  }

  return (
    <Sheet
      open
      onClose={onClose}
      title={words.route}
      subtitle={platform}
      footer={
        <Button
          variant="secondary"
          icon="trash"
          label={t('fareSources.sheet.remove')}
          loading={removal.isPending}
          onPress={remove}
          className="flex-1"
        />
      }
    >
      <Panel>
        <Row overline={`${fare.from}–${fare.to}`} title={words.flight} value={words.price} />
        {(['days', 'valid', 'terms'] as const).map((name) =>
          words[name] ? <Row key={name} overline={t(`fareSources.sheet.${name}`)} title={words[name]} /> : null,
        )}
      </Panel>
      <Note>{t('fareSources.sheet.changeHint')}</Note>
    </Sheet>
  );
}
