import { fullInvoiceNo, isCurrency, type FileReading } from '@defray/core';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Badge, Text, TextLink } from '@/components/ui';
import { useFormat } from '@/lib/format';

const FIRST_ITEMS = 30;
const PART = 'gap-3 border-t border-rule py-3.5';

/** An e-invoice as its own data states it, whatever format it came in. */
export function InvoiceCard({ reading }: { reading: FileReading }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [showsAll, setShowsAll] = useState(false);
  const { kind, date, currency, total, tax, items, note } = reading;
  const number = fullInvoiceNo(reading);
  const money = (amount: string) =>
    currency && isCurrency(currency) ? format.money(amount, currency) : compact([currency, amount]).join(' ');
  const parties = (['seller', 'buyer'] as const).filter((party) => reading[party] ?? reading[`${party}TaxId`]);

  return (
    <ScrollView tabIndex={0} nestedScrollEnabled className="absolute inset-0" contentContainerClassName="p-2">
      <View className="w-full max-w-160 self-center rounded-field bg-page px-4">
        <View className="items-start gap-1 py-4">
          {kind === 'e_invoice' && (
            <Badge
              tone="accent"
              icon="receipt-text"
              label={t(total?.startsWith('-') ? 'reading.creditNote' : 'reading.eInvoice')}
            />
          )}
          {total ? (
            <Text variant="figure" tabular selectable className="mt-1">
              {money(total)}
            </Text>
          ) : null}
          <Text variant="secondary">
            {compact([date && format.date(date), tax && t('reading.withTax', { tax: money(tax) })]).join(' · ')}
          </Text>
          {number ? (
            <Text variant="secondary" selectable className="max-w-full">
              {t('reading.number', { number })}
            </Text>
          ) : null}
        </View>

        {parties.length > 0 && (
          <View className={PART}>
            {parties.map((party) => (
              <View key={party} accessible>
                <Text variant="secondary">{t(`reading.${party}`)}</Text>
                <Text weight="semibold" selectable>
                  {reading[party]}
                </Text>
                {reading[`${party}TaxId`] ? (
                  <Text variant="secondary" selectable>
                    {t('reading.taxId', { taxId: reading[`${party}TaxId`] })}
                  </Text>
                ) : null}
              </View>
            ))}
          </View>
        )}

        {items.length > 0 && (
          <View className={PART}>
            <Text variant="secondary">{t('reading.items')}</Text>
            {(showsAll ? items : items.slice(0, FIRST_ITEMS)).map(({ name, quantity, amount, taxPercent }, index) => (
              <View key={index} accessible className="flex-row gap-4">
                <View className="flex-1">
                  <Text weight="medium">{name}</Text>
                  <Text variant="secondary">
                    {compact([
                      quantity && t('reading.quantity', { quantity }),
                      taxPercent && t('reading.taxPercent', { taxPercent }),
                    ]).join(' · ')}
                  </Text>
                </View>
                <Text weight="medium" tabular>
                  {amount && money(amount)}
                </Text>
              </View>
            ))}
            {!showsAll && items.length > FIRST_ITEMS && (
              <TextLink label={t('reading.allItems', { total: items.length })} onPress={() => setShowsAll(true)} />
            )}
          </View>
        )}

        {note ? (
          <View className={PART}>
            <Text variant="secondary" selectable>
              {note}
            </Text>
          </View>
        ) : null}
      </View>
    </ScrollView>
  );
}
