import type { BudgetUse, Report, ReportRow } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Icon, Money, Panel, Text, useColor } from '@/components/ui';
import { LevelBadge } from '@/features/budgets/budget-panel';
import { useFormat } from '@/lib/format';
import { shapesFor, type Shape } from './chart-shapes';
import { openLines } from './open-lines';
import { changeOf } from './periods';
import type { ReportView } from './use-report-view';
import { useReportWords } from './use-report-words';

const LARGEST_CHANGE = 999;

export type ReportBodyProps = { view: ReportView; report: Report; shown: number };

/** A bar for each row, over a thin one for what it is held against. */
export function ReportBars({ view, report, shown }: ReportBodyProps) {
  const { t } = useTranslation();
  const { nameOf, legendOf, costOf } = useReportWords(view);
  const isSales = view.query.report === 'sales';
  const shapesOf = shapesFor(view, report.rows);

  return (
    <Panel>
      <View className="py-1.5">
        {report.rows.slice(0, shown).map((row) => (
          <Pressable
            key={row.id}
            role="button"
            onPress={() => openLines(view, row, isSales && !Number(row.amount) ? 'spending' : undefined)}
            className="min-h-11 gap-1 px-3.5 py-2 active:bg-rule web:-outline-offset-2 web:hover:bg-rule/40"
          >
            <View className="flex-row flex-wrap items-center justify-end gap-x-2.5">
              <RowName row={row} name={nameOf(row)} />
              {row.budget ? <LevelBadge {...row.budget} /> : <Amounts view={view} row={row} />}
            </View>
            <Shapes {...shapesOf(row)} width="100%" />
            {row.budget && <BudgetLine use={row.budget} />}
            {isSales && (
              <Text variant="secondary" tabular>
                {costOf(row)}
              </Text>
            )}
          </Pressable>
        ))}
        <View className="flex-row flex-wrap items-center gap-x-4 gap-y-1 px-3.5 py-2">
          {legendOf(report).map(({ label, shape }) => (
            <View key={label} className="shrink flex-row items-center gap-1.5">
              <Shapes shapes={[shape]} width={14} height={12} />
              <Text variant="secondary" className="shrink">
                {label}
              </Text>
            </View>
          ))}
          <Text variant="secondary" className="wide:ml-auto">
            {t('reports.tapHint')}
          </Text>
        </View>
      </View>
    </Panel>
  );
}

export function RowName({ row, name }: { row?: ReportRow; name: string }) {
  const depth = row?.depth ?? 0;
  return (
    <View className="min-w-24 flex-1 flex-row items-center gap-1" style={{ paddingLeft: Math.max(0, depth - 1) * 12 }}>
      {depth > 0 && <Icon name="corner-down-right" tone="muted" size={14} />}
      <Text weight={depth > 0 ? 'normal' : 'semibold'} numberOfLines={2} className="shrink">
        {name}
      </Text>
    </View>
  );
}

function Shapes({ shapes, ...size }: { shapes: Shape[]; width: number | '100%'; height: number }) {
  return (
    <Svg aria-hidden {...size}>
      {shapes.map((shape, index) => (
        <Bar key={index} {...shape} />
      ))}
    </Svg>
  );
}

function Bar({ ink, x = 0, width, ...shape }: Shape) {
  return <Rect {...shape} x={`${x}%`} width={`${width}%`} rx={Math.min(3, shape.height / 2)} fill={useColor(ink)} />;
}

function Amounts({ view: { kind, text, query }, row: { amount, against } }: { view: ReportView; row: ReportRow }) {
  const { t } = useTranslation();
  const { shortMoney } = useFormat();
  if (query.report === 'sales') return <Money amount={amount} />;
  return (
    <>
      {kind.against ? (
        <Text variant="secondary" tabular>
          {t('reports.against', {
            label: text.words(kind.against),
            amount: shortMoney(against ?? 0),
          })}
        </Text>
      ) : (
        <Change percent={changeOf(amount, against)} />
      )}
      <Money amount={amount} />
    </>
  );
}

function Change({ percent }: { percent: number | undefined }) {
  if (percent === undefined) return null;
  if (percent === 0) return <Text variant="secondary">0%</Text>;
  return (
    <Text variant="secondary" tone={percent > 0 ? 'warning' : 'accent'}>
      {percent > LARGEST_CHANGE ? `>${LARGEST_CHANGE}%` : `${percent > 0 ? '+' : '−'}${Math.abs(percent)}%`}
    </Text>
  );
}

function BudgetLine({ use: { used, budget, left, level } }: { use: BudgetUse }) {
  const { t } = useTranslation();
  const { money, shortMoney } = useFormat();
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <Text variant="secondary" tabular>
        {t('reports.budgets.of', { used: money(used), budget: shortMoney(budget) })}
      </Text>
      <Text variant="secondary" tabular tone={level === 'over' ? 'danger' : 'muted'}>
        {t(level === 'over' ? 'reports.budgets.over' : 'reports.budgets.left', {
          amount: money(left.replace('-', '')),
        })}
      </Text>
    </View>
  );
}
