import { sumBy } from 'es-toolkit';
import { View } from 'react-native';
import { tv, type VariantProps } from 'tailwind-variants';
import { Text } from './text';
import { SOFT_GROUND, type Tone } from './theme';

const TONES: Tone[] = ['info', 'warning', 'violet', 'accent'];
const CHINESE_NAME = /^[\u3400-\u9fff]+/;

const avatar = tv({
  slots: { disc: 'items-center justify-center rounded-full', letters: '' },
  variants: {
    size: {
      small: { disc: 'size-7', letters: 'text-[10px]' },
      medium: { disc: 'size-9', letters: 'text-[12px]' },
      large: { disc: 'size-16', letters: 'text-[22px]' },
    },
  },
  defaultVariants: { size: 'medium' },
});

/** A Chinese name shows its last two characters, as colleagues would say it; any other, two initials. */
function initialsOf(name: string) {
  const chinese = CHINESE_NAME.exec(name.replace(/\s/g, ''));
  if (chinese) return chinese[0].slice(-2);
  const [first = '', ...rest] = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0] ?? '');
  return (first + (rest.at(-1) ?? '')).toUpperCase();
}

/** `id` picks the colour, so that a person looks the same everywhere. */
export function Avatar({ id, name, size }: { id: string; name: string } & VariantProps<typeof avatar>) {
  const tone = TONES[sumBy([...id], (letter) => letter.charCodeAt(0)) % TONES.length] ?? 'info';
  const { disc, letters } = avatar({ size });
  return (
    <View aria-hidden className={disc({ className: SOFT_GROUND[tone] })}>
      <Text weight="bold" tone={tone} allowFontScaling={false} className={letters()}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}
