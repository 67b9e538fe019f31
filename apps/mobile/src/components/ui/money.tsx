import { Platform } from 'react-native';
import { useFormat } from '@/lib/format';
import { Text, type TextProps } from './text';

type MoneyProps = Omit<TextProps, 'children'> & {
  /** A decimal string, such as "720.00". */
  amount: string;
  /** The company's home currency, when left out. */
  currency?: string;
};

const SHRINK_TO_FIT = Platform.select({ native: { numberOfLines: 1, adjustsFontSizeToFit: true } });

export function Money({ amount, currency, variant, ...props }: MoneyProps) {
  const format = useFormat();
  return (
    <Text
      variant={variant}
      weight={variant ? undefined : 'semibold'}
      {...(variant === 'display' ? SHRINK_TO_FIT : { tabular: true })}
      {...props}
    >
      {format.money(amount, currency)}
    </Text>
  );
}
