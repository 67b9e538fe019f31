import { BOOKKEEPERS, hasAnyRole, type DocumentBase } from '@defray/core';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, SectionHeader, SkeletonRows } from '@/components/ui';
import { useEntryKind } from '@/features/journal/use-entry-kind';
import { VoucherPanel } from '@/features/journal/voucher-panel';
import { useErrorText } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { useRoute } from '@/lib/query';
import { useCompany } from '@/lib/session';

/** For those who keep the books: what a document has posted, and what paying it will post. */
export function DocumentVouchers({ document: { id, status } }: { document: DocumentBase }) {
  const { t } = useTranslation();
  const { shortDate } = useFormat();
  const errorText = useErrorText();
  const kindOf = useEntryKind();
  const enabled = hasAnyRole(useCompany().roles, BOOKKEEPERS) && status !== 'draft';
  const { data, error, refetch } = useRoute('getVouchers', { params: { id } }, { enabled });
  if (!enabled) return null;
  if (!data)
    return error ? (
      <Banner tone="muted" action={{ label: t('common.retry'), onPress: refetch }}>
        {t('review.noVoucher', { cause: errorText(error) })}
      </Banner>
    ) : (
      <SkeletonRows count={2} />
    );

  return (
    <>
      {data.posted.map((entry) => (
        <Fragment key={entry.id}>
          <SectionHeader
            title={[t('journal.number', { number: entry.number }), shortDate(entry.date), kindOf(entry)]
              .filter(Boolean)
              .join(' · ')}
          />
          <VoucherPanel {...entry} />
        </Fragment>
      ))}
      {data.preview && (
        <>
          <SectionHeader title={t('review.preview')} />
          <VoucherPanel {...data.preview} />
        </>
      )}
    </>
  );
}
