import type { BudgetCheck, BudgetStanding, DocumentDetail } from '@defray/core';
import { partition } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Banner, Money, Panel, SectionHeader, StackedBar, Text } from '@/components/ui';
import { today, useFormat } from '@/lib/format';

const FIRST_BUDGETS = 3;
export const LEVEL_TONES = { ok: 'accent', warning: 'warning', over: 'danger' } as const;

export const budgetsOf = (document: DocumentDetail) => ('budgets' in document ? document.budgets : []);

const keyOf = ({ targetId, year }: BudgetStanding) => `${targetId} ${year}`;

export function LevelBadge({ level, percent }: Pick<BudgetStanding, 'level' | 'percent'>) {
  const { t } = useTranslation();
  const label =
    percent === null ? t(level === 'over' ? 'budgets.over' : 'budgets.unused') : t('budgets.percent', { percent });
  return <Badge tone={LEVEL_TONES[level]} label={label} />;
}

/** What is used, what the document takes and what is left, for each budget that it draws on. */
export function BudgetPanel({ budgets }: { budgets: readonly BudgetCheck[] }) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const [tight, easy] = partition(budgets, ({ level }) => level !== 'ok');
  const shown = [...tight, ...easy].slice(0, showsAll ? undefined : Math.max(tight.length, FIRST_BUDGETS));
  if (budgets.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={t('budgets.title')}
        action={
          shown.length < budgets.length ? { label: t('common.seeAll'), onPress: () => setShowsAll(true) } : undefined
        }
      />
      <Panel role="group" aria-label={t('budgets.title')}>
        {shown.map((check) => (
          <Figures key={keyOf(check)} check={check} />
        ))}
      </Panel>
    </>
  );
}

function Figures({ check }: { check: BudgetCheck }) {
  const { name, year, budget, used, amount, left, level } = check;
  const { t } = useTranslation();
  const format = useFormat();
  const isOver = level === 'over';
  const figures = [
    ['used', used],
    ['thisOne', amount],
    [isOver ? 'overBy' : 'left', left.replace('-', '')],
  ] as const;
  const parts = [
    { size: Number(used), tone: 'muted' },
    { size: Number(amount), tone: LEVEL_TONES[level] },
  ] as const;

  return (
    <View accessible className="gap-2.5 p-3.5">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <View className="min-w-32 flex-1">
          <Text weight="semibold">{name}</Text>
          <Text variant="secondary">
            {t(year ? 'budgets.forYear' : 'budgets.forProject', {
              year,
              amount: format.shortMoney(budget),
            })}
          </Text>
        </View>
        <LevelBadge {...check} />
      </View>
      <StackedBar parts={parts} whole={Number(budget)} />
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-1">
        {figures.map(([label, figure]) => (
          <View key={label}>
            <Text variant="caption">{t(`budgets.${label}`)}</Text>
            <Money amount={figure} variant="secondary" weight="semibold" tone={label === 'overBy' ? 'danger' : 'ink'} />
          </View>
        ))}
      </View>
    </View>
  );
}

/** Says how the budgets stand now. A flag from the time of submitting that no longer holds is told as past. */
export function BudgetNotices({ document }: { document: DocumentDetail }) {
  const { t } = useTranslation();
  const format = useFormat();
  const tight = budgetsOf(document).filter(({ level }) => level !== 'ok');
  const raised = (['over_budget', 'budget_warning'] as const).find((flag) => document.flags.includes(flag));
  if (tight.length === 0)
    return raised ? (
      <Banner tone="muted" icon="gauge">
        {t(`budgets.was.${raised}`)}
      </Banner>
    ) : null;

  return tight.map((check) => {
    const { name, year, level, percent, left } = check;
    const named = year && !today().startsWith(String(year)) ? `${name} (${year})` : name;
    return (
      <Banner key={keyOf(check)} tone={LEVEL_TONES[level]} icon="gauge">
        {t(level === 'over' ? 'budgets.goesOver' : 'budgets.reaches', {
          name: named,
          percent,
          amount: format.money(left.replace('-', '')),
        })}
      </Banner>
    );
  });
}
