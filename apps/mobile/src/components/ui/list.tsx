import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Banner } from './banner';
import { SectionHeader } from './panel';
import { rowPosition, type RowPosition } from './row';
import { ListCell } from './list-cell';
import { SheetAwareList } from './sheet';
import { ErrorState, SkeletonRows } from './states';
import { useColor } from './theme';
import { useRefresh } from './use-refresh';

type ListProps<Item> = {
  /** Undefined until the first page has come, which shows a skeleton. */
  items: readonly Item[] | undefined;
  keyOf: (item: Item) => string;
  /** The row that is open beside the list, which is kept in view. */
  currentKey?: string;
  /** Hand `position` to the `Row`, so that the rows of a section draw one panel. */
  renderItem: (item: Item, position: RowPosition) => ReactElement;
  /** Neighbours with the same heading form a section. */
  sectionOf?: (item: Item) => string | undefined;
  empty: ReactElement;
  /** Why loading failed. Rows that are already there stay. */
  error?: string;
  /** Runs on a pull, and on Retry. */
  onRefresh?: () => unknown;
  onEndReached?: () => unknown;
  loadingMore?: boolean;
  header?: ReactNode;
  footer?: ReactNode;
  /** 0 where no row can be pressed, so that a keyboard can still scroll it. */
  tabIndex?: 0;
};

type Cell<Item> = { key: string; heading: string } | { key: string; item: Item; position: RowPosition };

function cellsOf<Item>({ items = [], keyOf, sectionOf }: ListProps<Item>): Cell<Item>[] {
  const sections: { heading?: string; items: Item[] }[] = [];
  for (const item of items) {
    const heading = sectionOf?.(item);
    const last = sections.at(-1);
    if (last && last.heading === heading) last.items.push(item);
    else sections.push({ heading, items: [item] });
  }
  return sections.flatMap(({ heading, items: rows }, section) => [
    ...(heading ? [{ key: `heading ${section}`, heading }] : []),
    ...rows.map((item, index) => ({ key: keyOf(item), item, position: rowPosition(index, rows.length) })),
  ]);
}

const GUTTERS = { paddingHorizontal: 16, paddingBottom: 24 };
// A new row at the top should be seen, not scrolled past to hold the old first row in place.
const FOLLOW_TOP = { disabled: true };

/** A long or paged list with all of its states. It fills a `Screen` with `scroll={false}`, or a `Sheet` with `fill`. */
export function List<Item>(props: ListProps<Item>) {
  const { items, renderItem, empty, error, onRefresh, onEndReached, loadingMore, header, footer } = props;
  const { t } = useTranslation();
  const spinner = useColor('muted');
  const cells = cellsOf(props);
  const list = useRef<FlashListRef<Cell<Item>>>(null);
  const index = cells.findIndex(({ key }) => key === props.currentKey);
  useEffect(() => {
    const visible = index >= 0 && list.current?.computeVisibleIndices();
    if (visible && (index <= visible.startIndex || index >= visible.endIndex))
      void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }, [index]);
  const waiting = error ? <ErrorState message={error} onRetry={onRefresh} /> : <SkeletonRows />;
  const stale = Boolean(error && items);
  return (
    <View className="-mx-4 flex-1">
      <SheetAwareList
        CellRendererComponent={ListCell}
        ref={list}
        data={cells}
        keyExtractor={(cell) => cell.key}
        getItemType={(cell) => ('heading' in cell ? 'heading' : 'row')}
        renderItem={({ item: cell }) =>
          'heading' in cell ? (
            <SectionHeader title={cell.heading} className="m-0" />
          ) : (
            renderItem(cell.item, cell.position)
          )
        }
        ListHeaderComponent={
          header || stale ? (
            <View className="gap-3 pb-3">
              {stale && (
                <Banner tone="warning" action={onRefresh && { label: t('common.retry'), onPress: onRefresh }}>
                  {error}
                </Banner>
              )}
              {header}
            </View>
          ) : null
        }
        ListEmptyComponent={items ? empty : waiting}
        ListFooterComponent={
          <View className="gap-3 pt-3">
            {loadingMore && <ActivityIndicator aria-label={t('common.loading')} color={spinner} />}
            {footer}
          </View>
        }
        onEndReached={() => loadingMore || onEndReached?.()}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={FOLLOW_TOP}
        tabIndex={props.tabIndex}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={GUTTERS}
        {...useRefresh(onRefresh)}
      />
    </View>
  );
}
