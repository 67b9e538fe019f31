import type { ExpenseType } from '@defray/core';
import { partition } from 'es-toolkit';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { cn } from 'tailwind-variants';
import { Icon, Text, useTextScale } from '@/components/ui';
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

const limitKinds = (type: ExpenseType) =>
  LIMITS.filter(([field]) =>
    [type, ...Object.values(type.gradeLimits), ...Object.values(type.personLimits)].some(
      (pair) => pair[field] !== null,
    ),
  ).length;

/** The heading row, if it has no type. */
function Line({ type, children }: { type?: ExpenseType; children?: ReactNode }) {
  const isTall = type && limitKinds(type) > 1;
  // The names stay put while the limits scroll, so each row's height is fixed.
  const height = (isTall ? 88 : 52) * Math.max(1, useTextScale());
  return (
    <View className={cn('flex-row', type && 'border-t border-rule')} style={{ height }}>
      {children}
    </View>
  );
}

function Cell({ label, onPress, children }: { label: string; onPress?: () => void; children: ReactNode }) {
  const look = 'w-[6rem] grow justify-center pl-3 wide:w-[9rem]';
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
  // Types with limits come first. That is settled once, so that a row stays where it is while it is filled in.
  const [limitedIds] = useState(() => types.filter(limitKinds).map(({ id }) => id));
  const rows = partition(types, ({ id }) => limitedIds.includes(id)).flat();
  return (
    <View className="flex-row overflow-hidden rounded-panel bg-panel">
      <View className="w-[29%] max-w-56 min-w-[4.25rem] border-r border-rule">
        <Line>
          <Text variant="secondary" weight="semibold" className="self-center px-3">
            {t('documents.line.type')}
          </Text>
        </Line>
        {rows.map((type) => (
          <Line key={type.id} type={type}>
            <View className="flex-1 flex-row items-center gap-2 px-3">
              <View className="hidden wide:flex">
                <Icon name={type.icon} tone={type.colour} size={18} />
              </View>
              <Text variant="secondary" weight="semibold" tone="ink" numberOfLines={2} className="flex-1">
                {type.name}
              </Text>
            </View>
          </Line>
        ))}
      </View>
      <ScrollView ref={scroller} horizontal onContentSizeChange={onWiden} contentContainerClassName="grow">
        <View className="grow">
          <Line>
            {columns.map(({ id, of, title, note }) => {
              const onPress = of === 'gradeLimits' && onGrade ? () => onGrade(id) : undefined;
              return (
                <Cell key={id} label={t('standards.editGrade', { name: title })} onPress={onPress}>
                  <View className="flex-row items-center gap-1.5">
                    <Text variant="secondary" tone="ink" weight="semibold" numberOfLines={1} className="shrink">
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
          {rows.map((type) => (
            <Line key={type.id} type={type}>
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
        <Text key={field} variant="secondary" numberOfLines={2} {...(isOwn && { tone: 'ink', weight: 'semibold' })}>
          {text}
        </Text>
      ))}
    </Cell>
  );
}
