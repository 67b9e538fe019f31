import { DOCUMENT_KINDS } from '@defray/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, EmptyState, Segmented } from '@/components/ui';
import { DocumentList, KEEP_CURRENT } from '@/features/documents/document-list';
import { DocumentSearch } from '@/features/documents/document-search';
import { useHome } from '@/features/home/use-home';
import { usePages } from '@/lib/query';
import { useApproveSeveral } from './approve-several';
import { useInboxQuery } from './use-inbox-query';

const show = (params: Record<string, string | undefined>) => router.setParams({ ...params, open: undefined });

export function InboxScreen() {
  const { t } = useTranslation();
  const query = useInboxQuery();
  const { box, ...filters } = query;
  const typed = useLocalSearchParams<{ search?: string }>().search ?? '';
  const pages = usePages('listDocuments', { query }, { ...KEEP_CURRENT, keepPrevious: Boolean(query.search) });
  const home = useHome().data;
  const waiting = box === 'inbox';
  const several = useApproveSeveral(waiting && !pages.isPlaceholderData ? pages.data : undefined);
  const isFiltered = Object.values(filters).some(Boolean);

  return (
    <>
      <DocumentList
        title={t('inbox.title')}
        pages={pages}
        purpose={waiting ? 'decide' : 'follow'}
        queue={waiting}
        hrefOf={
          waiting ? ({ id }) => ({ pathname: '/documents/[id]', params: { id, from: 'inbox', ...filters } }) : undefined
        }
        actions={<Chip icon="user-check" label={t('standIns.one')} onPress={() => router.push('/stand-ins')} />}
        toolbar={
          <>
            <Segmented
              label={t('inbox.title')}
              options={[
                { value: 'inbox', label: t('inbox.waiting'), count: home?.toApprove },
                { value: 'history', label: t('inbox.history') },
              ]}
              value={box}
              onChange={(next) => show({ box: next })}
            />
            <DocumentSearch search={typed} />
            <ChipRow>
              <Chip
                label={t('inbox.flagged')}
                selected={Boolean(filters.flagged)}
                onPress={() => show({ flagged: filters.flagged ? undefined : 'true' })}
              />
              {DOCUMENT_KINDS.map((kind) => (
                <Chip
                  key={kind}
                  label={t(`inbox.kinds.${kind}`)}
                  selected={kind === filters.kind}
                  onPress={() => show({ kind: kind === filters.kind ? undefined : kind })}
                />
              ))}
            </ChipRow>
          </>
        }
        footer={several.button}
        empty={
          isFiltered ? (
            <EmptyState
              icon="search"
              tone="muted"
              title={t('documents.filter.nothing')}
              action={{
                label: t('documents.filter.clear'),
                onPress: () => show({ search: undefined, kind: undefined, flagged: undefined }),
              }}
            />
          ) : (
            <EmptyState
              icon={waiting ? 'inbox' : 'history'}
              title={t(`inbox.empty.${box}`)}
              message={t(`inbox.hint.${box}`)}
            />
          )
        }
      />
      {several.sheet}
    </>
  );
}
