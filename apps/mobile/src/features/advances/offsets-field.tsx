import { sumOf } from '@defray/core';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useBoundField } from '@/components/form';
import { Banner, TextField, TextLink } from '@/components/ui';
import { useFormat } from '@/lib/format';
import { useSums } from '@/lib/use-sums';
import type { TypedOffsets, useOffsetEntry } from './use-offset-entry';
import { useSettling } from './use-settling';

type OffsetsFieldProps = Pick<ReturnType<typeof useOffsetEntry>, 'read'> & {
  /** Names the holder in a warning, if money would be paid out while they still owe some. */
  holder?: string;
};

/** An amount for each of the payee's outstanding advances. */
export function OffsetsField({ read, holder }: OffsetsFieldProps) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { decimalOf } = useSums();
  const { availableOf } = useSettling();
  const { value, onChange, error, ref } = useBoundField<TypedOffsets, TextInput>();
  const { rows, netPayable } = read(value);
  const faulty = rows.find((row) => row.error);
  const owed = sumOf(
    rows.map(({ advance, amount, most }) => (advance && most > amount ? availableOf(advance) - amount : 0)),
  );

  const enter = (id: string, text: string) =>
    onChange(
      rows.map(({ advanceId, number, typed }) => ({ advanceId, number, amount: advanceId === id ? text : typed })),
    );

  return (
    <>
      {error && error !== faulty?.error ? <Banner tone="danger">{error}</Banner> : null}
      {holder && owed > 0 ? (
        <Banner tone="warning">{t('advances.offsets.left', { name: holder, amount: money(decimalOf(owed)) })}</Banner>
      ) : null}
      {rows.map((row) => (
        <TextField
          key={row.advanceId}
          ref={row === (faulty ?? rows[0]) ? ref : undefined}
          label={t('advances.offsets.from', { number: row.number })}
          placeholder={t('common.none')}
          hint={
            row.advance &&
            compact([t('advances.isOutstanding', { amount: money(row.advance.outstanding) }), row.advance.reason]).join(
              ' · ',
            )
          }
          error={row.error}
          inputMode="decimal"
          selectTextOnFocus
          value={row.typed}
          onChangeText={(text) => enter(row.advanceId, text)}
          trailing={
            (row.advance ?? row.error) && row.most !== row.amount ? (
              <TextLink
                label={
                  row.most > 0 ? t('advances.offsets.use', { amount: money(decimalOf(row.most)) }) : t('common.clear')
                }
                onPress={() => enter(row.advanceId, row.most > 0 ? decimalOf(row.most) : '')}
              />
            ) : null
          }
        />
      ))}
      {!faulty && netPayable.startsWith('-') && (
        <Banner>{t('advances.offsets.excess', { amount: money(netPayable.slice(1)) })}</Banner>
      )}
    </>
  );
}
