import type { DocumentRow as Document } from '@defray/core';
import { type Href, router, useLocalSearchParams, useIsFocused } from 'expo-router';
import { type ComponentProps, type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, List, Screen, Split, useWide } from '@/components/ui';
import { useKeys } from '@/lib/keys';
import type { usePages } from '@/lib/query';
import { useListProps } from '@/lib/query';
import { useRefreshOnReturn } from '@/lib/use-refresh-on-return';
import { DocumentView } from './detail/document-view';
import { DocumentRow, opensInForm, type Purpose } from './document-row';
import { useNextInQueue } from './use-next-in-queue';

/** For a queue, which people leave open while they wait for work. */
export const KEEP_CURRENT = { refetchInterval: 30_000 };

type DocumentListProps = Pick<ComponentProps<typeof Screen>, 'title' | 'back' | 'actions' | 'toolbar' | 'footer'> & {
  pages: ReturnType<typeof usePages<'listDocuments'>>;
  /** In place of the pages' own rows, where the device adds to them. */
  documents?: readonly Document[];
  purpose?: Purpose;
  /** A list that is worked through: acting on a document opens the next. */
  queue?: boolean;
  /** Where a row leads on a narrow window, if not simply to its document. */
  hrefOf?: (document: Document) => Href;
  header?: ReactNode;
  empty: ReactElement;
};

/** A box of documents as a screen. On a wide window the one that the address names opens beside it. */
export function DocumentList(props: DocumentListProps) {
  const { pages, documents = pages.data, purpose, queue, hrefOf, header, empty, ...screen } = props;
  const { t } = useTranslation();
  const list = useListProps(pages);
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
  const next = useNextInQueue(queue && wide ? documents : undefined, open);
  function step(by: number) {
    const readable = documents?.filter((document) => !opensInForm(document)) ?? [];
    const neighbour = readable[readable.findIndex(({ id }) => id === open) + by];
    if (neighbour) select(neighbour.id);
  }
  useKeys(wide ? { j: () => step(1), k: () => step(-1) } : {});

  return (
    <Split
      list={
        <Screen {...screen} scroll={false}>
          <List
            {...list}
            items={documents}
            keyOf={({ id }) => id}
            currentKey={wide ? open : undefined}
            renderItem={(document, position) => (
              <DocumentRow
                document={document}
                purpose={purpose}
                position={wide ? 'bare' : position}
                {...(hrefOf && { onPress: () => router.push(hrefOf(document)) })}
                {...(wide &&
                  !opensInForm(document) && { selected: document.id === open, onPress: () => select(document.id) })}
              />
            )}
            header={header}
            empty={empty}
          />
        </Screen>
      }
      detail={
        open ? (
          <DocumentView
            key={open}
            id={open}
            onGone={() => select(undefined)}
            onNext={next ? () => select(next.id) : undefined}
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
