import type { Message } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Svg, { FeGaussianBlur, Filter, G, Rect } from 'react-native-svg';
import { cn } from 'tailwind-variants';
import { Icon, PRESSABLE, Text, useColor } from '@/components/ui';
import { useMe } from '@/lib/session';
import type { Outgoing } from './outgoing';

/** The same made-up words for every message, each as x, y and width. */
const WORDS = [
  [6, 8, 44],
  [57, 8, 26],
  [90, 8, 58],
  [155, 8, 34],
  [6, 28, 30],
  [43, 28, 62],
  [112, 28, 28],
] as const;

function stateOf(message: Message | Outgoing, myId: string) {
  if ('position' in message && message.burned) return 'burned';
  if ('position' in message && message.readBy.includes(myId)) return 'gone';
  return message.senderId === myId ? 'title' : 'forOthers';
}

/** Stands in for a confidential message. Nothing in it comes from the content. */
export function SecretBubble({ message, onOpen }: { message: Message | Outgoing; onOpen: () => void }) {
  const { t } = useTranslation();
  const ink = useColor('muted');
  const state = stateOf(message, useMe().id);

  if ('position' in message && message.sealed) {
    return (
      <Pressable
        role="button"
        aria-label={t('chat.secret.open')}
        onPress={onOpen}
        className={cn('max-w-full gap-1 overflow-hidden rounded-panel bg-panel px-2.5 py-2', PRESSABLE)}
      >
        <Svg width={196} height={46}>
          <Filter id={`blur-${message.id}`} y="-50%" height="200%">
            <FeGaussianBlur stdDeviation={3.5} />
          </Filter>
          <G fill={ink} opacity={0.6} filter={`url(#blur-${message.id})`}>
            {WORDS.map(([x, y, width]) => (
              <Rect key={`${x} ${y}`} x={x} y={y} width={width} height={9} rx={4} />
            ))}
          </G>
        </Svg>
        <View className="flex-row items-center gap-1.5 px-1">
          <Icon name="lock" tone="warning" size={14} />
          <Text variant="secondary" weight="semibold" tone="warning" className="shrink">
            {t('chat.secret.open')}
          </Text>
        </View>
      </Pressable>
    );
  }
  return (
    <View className="max-w-full flex-row items-center gap-2 rounded-panel border border-dashed border-edge px-3.5 py-2">
      <Icon name={state === 'burned' || state === 'gone' ? 'flame' : 'lock'} tone="muted" size={16} />
      <Text tone="muted" className="shrink">
        {t(`chat.secret.${state}`)}
      </Text>
    </View>
  );
}
