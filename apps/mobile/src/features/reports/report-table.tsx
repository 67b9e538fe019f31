import { Pressable, ScrollView, View } from 'react-native';
import { cn } from 'tailwind-variants';
import { Panel, Text, useTextScale } from '@/components/ui';
import { openLines } from './open-lines';
import { type ReportBodyProps, RowName } from './report-bars';
import { useReportWords } from './use-report-words';

const DIGIT_WIDTH = 9.5;
const NAME = 'w-36 grow flex-row items-center py-1.5 pl-3.5';

export function ReportTable({ view, report, shown }: ReportBodyProps) {
  const fontScale = useTextScale();
  const { nameOf, figureText } = useReportWords(view);
  const rows = view.text.tableOf({ ...report, rows: report.rows.slice(0, shown) }, view.currency);
  const columns = view.text.columns.map((column, index) => {
    const lengths = rows.map(({ cells }) => figureText(cells[index], column.unit).length);
    return { ...column, width: Math.max(6, column.heading.length, ...lengths) * DIGIT_WIDTH * fontScale + 16 };
  });

  return (
    <Panel>
      <ScrollView horizontal contentContainerClassName="grow">
        <View role="table" aria-label={view.text.title} className="grow pr-1.5">
          <View role="row" className="min-h-10 flex-row items-center">
            <View role="columnheader" className={NAME}>
              <Text variant="secondary" weight="semibold">
                {view.text.termFor(view.query.by)}
              </Text>
            </View>
            {columns.map(({ heading, width }) => (
              <View key={heading} role="columnheader" className="items-end pr-2" style={{ width }}>
                <Text variant="secondary" weight="semibold">
                  {heading}
                </Text>
              </View>
            ))}
          </View>
          {rows.map(({ row, name, cells }) => (
            <View
              key={row ? row.id : 'total'}
              role="row"
              className={cn('-mr-1.5 flex-row border-t pr-1.5', row ? 'border-rule' : 'border-edge')}
            >
              <View role="rowheader" className={NAME}>
                <RowName row={row} name={row ? nameOf(row) : name} />
              </View>
              {columns.map(({ heading, unit, opens, width }, index) => (
                <View key={heading} role="cell" style={{ width }}>
                  <Pressable
                    role="button"
                    onPress={() => openLines(view, row, opens)}
                    className="min-h-11 grow items-end justify-center pr-2 active:bg-rule web:-outline-offset-2 web:hover:bg-rule/40"
                  >
                    <Text tabular weight={index === 0 || !row ? 'semibold' : 'normal'}>
                      {figureText(cells[index], unit)}
                    </Text>
                  </Pressable>
                </View>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </Panel>
  );
}
