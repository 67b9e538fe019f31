import type { ExpenseType } from '@defray/core';
import { type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, Platform, Pressable, ScrollView, View } from 'react-native';
import { cn } from 'tailwind-variants';
import { Icon, Text } from '@/components/ui';
import { useTypeText } from '@/features/chart/use-type-text';
import { type Column, LIMITS, limitsIn } from './columns';

type StandardsTableProps = {
  types: readonly ExpenseType[];
  columns: readonly Column[];
  onCell: (column: Column, type: ExpenseType) => void;
  /** Left out for someone who may not change grades. */
  onGrade?: (gradeId: string) => void;
  scroller: Ref<ScrollView>;
  onWiden: () => void;
};

// The names stay put while the limits scroll, so every row has one height. On the web it grows with the text by itself.
const ROW_HEIGHT = Platform.select({ native: { height: 60 * Math.max(1, PixelRatio.getFontScale()) } });

function Line({ isFirst, children }: { isFirst?: boolean; children?: ReactNode }) {
  return (
    <View className={cn('h-15 flex-row', !isFirst && 'border-t border-rule')} style={ROW_HEIGHT}>
      {children}
    </View>
  );
}

function Cell({ label, onPress, children }: { label: string; onPress?: () => void; children: ReactNode }) {
  const look = 'w-34 grow justify-center px-3';
  if (!onPress) return <View className={look}>{children}</View>;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={cn(look, 'active:bg-rule web:-outline-offset-2 web:hover:bg-rule/40')}
    >
      {children}
    </Pressable>
  );
}

export function StandardsTable({ types, columns, onCell, onGrade, scroller, onWiden }: StandardsTableProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row overflow-hidden rounded-panel bg-panel">
      <View className="w-[32%] max-w-56 border-r border-rule">
        <Line isFirst>
          <Text variant="secondary" weight="semibold" className="self-center px-3">
            {t('documents.line.type')}
          </Text>
        </Line>
        {types.map(({ id, name, icon, colour }) => (
          <Line key={id}>
            <View className="flex-1 flex-row items-center gap-2 px-3">
              <View className="hidden wide:flex">
                <Icon name={icon} tone={colour} size={18} />
              </View>
              <Text variant="secondary" weight="semibold" tone="ink" numberOfLines={3} className="flex-1">
                {name}
              </Text>
            </View>
          </Line>
        ))}
      </View>
      <ScrollView ref={scroller} horizontal onContentSizeChange={onWiden} contentContainerClassName="grow">
        <View className="grow">
          <Line isFirst>
            {columns.map(({ id, of, title, note }) => {
              const onPress = of === 'gradeLimits' && onGrade ? () => onGrade(id) : undefined;
              return (
                <Cell key={id} label={t('standards.editGrade', { name: title })} onPress={onPress}>
                  <View className="flex-row items-center gap-1.5">
                    <Text weight="semibold" numberOfLines={1} className="shrink">
                      {title}
                    </Text>
                    {onPress && <Icon name="pencil-line" tone="muted" size={14} />}
                  </View>
                  <Text variant="caption" numberOfLines={1}>
                    {note}
                  </Text>
                </Cell>
              );
            })}
          </Line>
          {types.map((type) => (
            <Line key={type.id}>
              {columns.map((column) => (
                <Limits key={column.id} column={column} type={type} onPress={() => onCell(column, type)} />
              ))}
            </Line>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

function Limits({ column, type, onPress }: { column: Column; type: ExpenseType; onPress: () => void }) {
  const { t } = useTranslation();
  const { limitText } = useTypeText();
  const { own, inherited } = limitsIn(column, type);
  const limits = LIMITS.flatMap(([field, per]) => {
    const limit = own[field] ?? inherited[field];
    return limit === null ? [] : { field, text: limitText(type, per, limit), isOwn: own[field] !== null };
  });
  const words = limits.map(({ text }) => text).join(', ') || t('standards.noLimit');

  return (
    <Cell label={`${type.name}, ${column.title}: ${words}`} onPress={onPress}>
      {limits.length === 0 && <Text variant="secondary">–</Text>}
      {limits.map(({ field, text, isOwn }) => (
        <Text
          key={field}
          variant="secondary"
          numberOfLines={limits.length > 1 ? 1 : 2}
          {...(isOwn && { tone: 'ink', weight: 'semibold' })}
        >
          {text}
        </Text>
      ))}
    </Cell>
  );
}
