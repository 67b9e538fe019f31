import type { TimelineEntry } from '@defray/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, TextLink, type Tone } from '@/components/ui';
import { useEventText } from '@/features/documents/detail/use-event-text';
import { useFormat } from '@/lib/format';
import { MessageBubble } from './message-bubble';
import type { ThreadItem } from './thread-items';

const FROM_THE_END = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.25 };
const GUTTERS = { paddingHorizontal: 16, paddingBottom: 12 };

const TONES: Partial<Record<TimelineEntry['type'], Tone>> = {
  confirmed: 'accent',
  approved: 'accent',
  paid: 'accent',
  rejected: 'danger',
  objected: 'danger',
  sent_back: 'danger',
};

type ThreadListProps = { items: ThreadItem[]; onEarlier?: () => void; onOpenSecret: (id: string) => void };

export function ThreadList({ items, onEarlier, onOpenSecret }: ThreadListProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { withReason } = useEventText();
  const list = useRef<FlashListRef<ThreadItem>>(null);

  // Others' messages leave a reader who has scrolled back where they are. One's own is always shown.
  const last = items.at(-1);
  const justWritten = last?.type === 'message' && !('position' in last.message) && last.key;
  useEffect(() => {
    if (justWritten) list.current?.scrollToEnd({ animated: false });
  }, [justWritten]);

  function draw(item: ThreadItem) {
    if (item.type === 'message')
      return <MessageBubble message={item.message} startsRun={item.startsRun} onOpenSecret={onOpenSecret} />;
    if (item.type === 'event') {
      return (
        <Text variant="secondary" weight="medium" tone={TONES[item.event.type]} className="px-6 pt-3 text-center">
          {withReason(item.event)} · {format.time(item.at)}
        </Text>
      );
    }
    return (
      <View className="flex-row items-center gap-3 pt-4">
        <View className="h-px flex-1 bg-rule" />
        <Text role="heading" aria-level={2} variant="caption" weight="semibold">
          {format.day(item.at)}
        </Text>
        <View className="h-px flex-1 bg-rule" />
      </View>
    );
  }

  return (
    <View
      role="log"
      aria-label={t('chat.title')}
      className="-mx-4 flex-1"
      onLayout={() => list.current?.scrollToEnd({ animated: false })}
    >
      <FlashList
        ref={list}
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={({ item }) => draw(item)}
        ListHeaderComponent={
          onEarlier && <TextLink label={t('chat.earlier')} onPress={onEarlier} className="items-center" />
        }
        onStartReached={onEarlier}
        maintainVisibleContentPosition={FROM_THE_END}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={GUTTERS}
        tabIndex={0}
      />
    </View>
  );
}
