import type { Payable } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Checkbox, Money, Row, Text, type RowProps } from '@/components/ui';
import { howPaid } from '@/features/documents/account-text';
import { FlagBadge, isAccountFlag } from '@/features/documents/badges';
import { useDirectory } from '@/features/members/use-directory';
import { useFormat } from '@/lib/format';

type PayableRowProps = Pick<RowProps, 'position' | 'selected' | 'onPress'> & {
  item: Payable;
  checked: boolean;
  onCheck: () => void;
};

export function PayableRow({ item, checked, onCheck, ...row }: PayableRowProps) {
  const { number, payeeId, payable, offset, notOffset, flags, returned, refused } = item;
  const { t } = useTranslation();
  const format = useFormat();
  const name = useDirectory().nameOf(payeeId);
  const warning = (text: string) => (
    <Text variant="secondary" weight="semibold" tone="warning">
      {text}
    </Text>
  );
  return (
    <Row
      {...row}
      control={<Checkbox label={t('cashier.select', { number })} checked={checked} onChange={onCheck} />}
      title={name}
      subtitle={
        <>
          <View className="flex-row flex-wrap gap-x-2">
            <Text variant="secondary">{number}</Text>
            <Text variant="secondary" className="shrink">
              {howPaid(item, t)}
            </Text>
          </View>
          {returned && warning(t('cashier.returned'))}
          {refused && warning(t('cashier.refused'))}
          {Number(notOffset) > 0 && warning(t('cashier.notOffset', { amount: format.shortMoney(notOffset) }))}
        </>
      }
      value={<Money amount={payable} />}
      badge={
        <>
          {Number(offset) > 0 && (
            <Text variant="secondary">{t('cashier.offset', { amount: format.shortMoney(offset) })}</Text>
          )}
          {flags.filter(isAccountFlag).map((flag) => (
            <FlagBadge key={flag} flags={[flag]} />
          ))}
        </>
      }
    />
  );
}
