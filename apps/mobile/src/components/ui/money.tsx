import { useFormat } from '@/lib/format';
import { Text, type TextProps } from './text';

type MoneyProps = Omit<TextProps, 'children'> & {
  /** A decimal string, such as "720.00". */
  amount: string;
  /** The company's home currency, when left out. */
  currency?: string;
};

export function Money({ amount, currency, variant, ...props }: MoneyProps) {
  const format = useFormat();
  return (
    <Text variant={variant} weight={variant ? undefined : 'semibold'} tabular={variant !== 'display'} {...props}>
      {format.money(amount, currency)}
    </Text>
  );
}
