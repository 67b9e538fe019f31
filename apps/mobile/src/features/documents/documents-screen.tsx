import { BOOKKEEPERS, hasAnyRole, type Status } from '@defray/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, EmptyState, PickerSheet } from '@/components/ui';
import { usePages } from '@/lib/query';
import { useCompany } from '@/lib/session';
import { useDeviceDrafts } from '@/lib/sync';
import { DocumentList } from './document-list';
import { DocumentSearch } from './document-search';

const OWN_VIEWS = ['mine', 'filed_for_others', 'charged_to_me', 'paid_to_me', 'drafts'] as const;
const FILTERED_STATUSES: Status[] = ['draft', 'submitted', 'in_approval', 'approved', 'paid', 'closed'];

export function DocumentsScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ box?: string; status?: string; search?: string }>();
  const seesAll = hasAnyRole(useCompany().roles, [...BOOKKEEPERS, 'cashier']);
  const views = seesAll ? ([...OWN_VIEWS, 'all'] as const) : OWN_VIEWS;
  const box = views.find((view) => view === params.box) ?? 'mine';
  const status = box === 'drafts' ? undefined : FILTERED_STATUSES.find((known) => known === params.status);
  const search = params.search?.trim() || undefined;
  const query = { box, status, search };
  const pages = usePages('listDocuments', { query }, { keepPrevious: Boolean(search) });
  const documents = useDeviceDrafts(pages.data, query);

  return (
    <DocumentList
      title={t('documents.title')}
      pages={pages}
      documents={documents}
      actions={box !== 'drafts' && <StatusFilter status={status} />}
      toolbar={
        <>
          <DocumentSearch search={params.search ?? ''} />
          <ChipRow>
            {views.map((view) => (
              <Chip
                key={view}
                label={t(`documents.views.${view}.label`)}
                selected={view === box}
                onPress={() => router.setParams({ box: view, open: undefined })}
              />
            ))}
          </ChipRow>
        </>
      }
      empty={
        search || status ? (
          <EmptyState
            icon="search"
            tone="muted"
            title={t('documents.filter.nothing')}
            message={t('documents.filter.nothingHint')}
            action={{
              label: t('documents.filter.clear'),
              onPress: () => router.setParams({ search: undefined, status: undefined }),
            }}
          />
        ) : (
          <EmptyState
            icon="files"
            title={t(`documents.views.${box}.empty`)}
            message={t(`documents.views.${box}.hint`)}
            action={{ label: t('documents.newClaim'), onPress: () => router.push('/claims/new') }}
          />
        )
      }
    />
  );
}

function StatusFilter({ status }: { status: Status | undefined }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip
        dropdown
        selected={Boolean(status)}
        label={t(status ? `documents.status.${status}` : 'documents.filter.status')}
        onPress={() => setOpen(true)}
      />
      <PickerSheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('documents.filter.status')}
        options={[
          { value: '', label: t('documents.filter.anyStatus') },
          ...FILTERED_STATUSES.map((value) => ({ value, label: t(`documents.status.${value}`) })),
        ]}
        value={status ?? ''}
        onChange={(value) => router.setParams({ status: value || undefined })}
      />
    </>
  );
}
