import type { DocumentRow as Document } from '@defray/core';
import { router, useLocalSearchParams, useIsFocused } from 'expo-router';
import { type ComponentProps, type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, List, Screen, Split, useWide } from '@/components/ui';
import { useErrorText } from '@/lib/api';
import type { usePages } from '@/lib/query';
import { DocumentView } from './detail/document-view';
import { DocumentRow, opensInForm, type Purpose } from './document-row';
import { useRefreshOnReturn } from './use-refresh-on-return';

/** For a queue, which people leave open while they wait for work. */
export const KEEP_CURRENT = { refetchInterval: 30_000 };

type DocumentListProps = Pick<ComponentProps<typeof Screen>, 'title' | 'back' | 'actions' | 'toolbar'> & {
  pages: ReturnType<typeof usePages<'listDocuments'>>;
  /** In place of the pages' own rows, where the device adds to them. */
  documents?: readonly Document[];
  purpose?: Purpose;
  /** A list that is worked through: acting on a document opens the next. */
  queue?: boolean;
  header?: ReactNode;
  empty: ReactElement;
};

/** A box of documents as a screen. On a wide window the one that the address names opens beside it. */
export function DocumentList(props: DocumentListProps) {
  const { pages, documents = pages.data, purpose, queue, header, empty, ...screen } = props;
  const { t } = useTranslation();
  const errorText = useErrorText();
  const wide = useWide();
  const focused = useIsFocused();
  const { open } = useLocalSearchParams<{ open?: string }>();
  useRefreshOnReturn('listDocuments');
  useRefreshOnReturn('getDocument');
  const select = (id: string | undefined) => router.setParams({ open: id });

  // The choice goes into the address, so that a refreshed list never swaps the document under a finger.
  const firstId = queue && wide && focused && !open && !pages.isFetching ? documents?.[0]?.id : undefined;
  useEffect(() => {
    if (firstId) router.setParams({ open: firstId });
  }, [firstId]);

  const others = documents?.filter(({ id }) => id !== open) ?? [];
  const next = others[documents?.findIndex(({ id }) => id === open) ?? 0] ?? others[0];

  return (
    <Split
      list={
        <Screen {...screen} scroll={false}>
          <List
            items={documents}
            keyOf={({ id }) => id}
            renderItem={(document, position) => (
              <DocumentRow
                document={document}
                purpose={purpose}
                position={wide ? 'bare' : position}
                {...(wide &&
                  !opensInForm(document) && { selected: document.id === open, onPress: () => select(document.id) })}
              />
            )}
            header={header}
            empty={empty}
            error={pages.error ? errorText(pages.error) : undefined}
            onRefresh={pages.refetch}
            onEndReached={pages.loadMore}
            loadingMore={pages.isFetchingNextPage}
          />
        </Screen>
      }
      detail={
        open ? (
          <DocumentView
            key={open}
            id={open}
            onGone={() => select(undefined)}
            onNext={queue && next ? () => select(next.id) : undefined}
          />
        ) : (
          others.length > 0 && (
            <EmptyState icon="files" tone="muted" title={t('documents.choose')} message={t('documents.chooseHint')} />
          )
        )
      }
    />
  );
}
