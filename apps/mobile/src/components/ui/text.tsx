import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { tv, type VariantProps } from 'tailwind-variants';

const text = tv({
  variants: {
    variant: {
      display: 'text-4xl font-bold tracking-[-0.8px] text-ink web:text-[length:min(2.125rem,11vw)] web:leading-[1.25]',
      figure: 'text-2xl font-bold tracking-[-0.5px] text-ink',
      title: 'text-xl font-bold tracking-[-0.3px] text-ink web:text-[length:min(1.25rem,8.5vw)] web:leading-[1.3]',
      large: 'text-lg font-semibold text-ink',
      body: 'text-base font-normal text-ink',
      secondary: 'text-sm font-normal text-muted',
      caption: 'text-xs font-medium text-muted',
    },
    weight: { normal: 'font-normal', medium: 'font-medium', semibold: 'font-semibold', bold: 'font-bold' },
    tone: {
      ink: 'text-ink',
      page: 'text-page',
      muted: 'text-muted',
      accent: 'text-accent',
      info: 'text-info',
      warning: 'text-warning',
      danger: 'text-danger',
      violet: 'text-violet',
    },
    tabular: { true: 'tabular-nums' },
  },
  defaultVariants: { variant: 'body' },
});

const MOST_GROWTH: Record<string, number> = { display: 1.2, title: 1.4 };

export type TextProps = NativeTextProps & VariantProps<typeof text>;

export function Text({ variant, weight, tone, tabular, className, ...props }: TextProps) {
  return (
    <NativeText
      // Titles and the one large number are easy to read already, and must not break inside a word.
      maxFontSizeMultiplier={variant && MOST_GROWTH[variant]}
      className={text({ variant, weight, tone, tabular, className })}
      {...props}
    />
  );
}
