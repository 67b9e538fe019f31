import type { ExpenseLine, Home } from '@defray/core';
import { groupBy, sortBy } from 'es-toolkit';
import { router, type Href } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Panel, SectionHeader, TextLink } from '@/components/ui';
import { isReturned } from '@/features/documents/badges';
import { DocumentRow } from '@/features/documents/document-row';
import { useNames } from '@/features/documents/use-names';
import { LineRow } from '@/features/lines/line-row';
import { useUnfiledLines } from '@/features/lines/use-lines';
import { useMe } from '@/lib/session';
import { useMyDrafts } from './use-home';

const FIRST_LINES = 4;
const MORE_LINES = 20;
const MAX_RETURNED_ROWS = 3;

/** Expenses are on the device, so they show even when `home` could not be read. */
export function OpenWork({ home }: { home: Home | undefined }) {
  const { t } = useTranslation();
  const me = useMe();
  const { lines, isLoading } = useUnfiledLines();
  const accepted = lines.filter(({ refusal }) => !refusal);
  // A claim has one applicant, so each owner's expenses get their own "Claim all".
  const linesByOwner = groupBy(accepted, ({ ownerId }) => ownerId);
  const ownerGroups = sortBy(Object.entries(linesByOwner), [([ownerId]) => ownerId !== me.id]);
  const returned = useMyDrafts().drafts.filter(isReturned);
  const documents = home?.inProgress ?? [];
  const rowCount = lines.length + returned.length + documents.length;

  if (home && !home.setup && !isLoading && rowCount === 0) return <NothingOpen home={home} />;
  return (
    <>
      {returned.length > 0 && (
        <DocumentSection
          title={t('home.returned')}
          href="/documents?box=drafts"
          documents={returned.slice(0, MAX_RETURNED_ROWS)}
        />
      )}
      {ownerGroups.map(([ownerId, ownerLines]) => (
        <Unclaimed key={ownerId} ownerId={ownerId} lines={ownerLines} />
      ))}
      {documents.length > 0 && <DocumentSection title={t('home.inProgress')} href="/documents" documents={documents} />}
    </>
  );
}

const DUTIES = [
  { name: 'toApprove', icon: 'stamp', href: '/inbox' },
  { name: 'toPay', icon: 'wallet', href: '/cashier' },
] as const;

/** With nothing of their own under way, the main action is what others wait for. */
function NothingOpen({ home }: { home: Home }) {
  const { t } = useTranslation();
  const duty = DUTIES.find(({ name }) => home[name] > 0);
  return duty ? (
    <EmptyState
      icon={duty.icon}
      title={t(`home.waits.${duty.name}`, { count: home[duty.name] })}
      action={{ label: t(`home.open.${duty.name}`), onPress: () => router.navigate(duty.href) }}
    />
  ) : (
    <EmptyState
      icon="receipt-text"
      title={t('home.empty')}
      message={t('home.emptyHint')}
      action={{ label: t('home.addExpense'), onPress: () => router.push('/expenses/new') }}
    />
  );
}

function Unclaimed({ ownerId, lines }: { ownerId: string; lines: ExpenseLine[] }) {
  const { t } = useTranslation();
  const { myId, nameOf } = useNames();
  const [shown, setShown] = useState(FIRST_LINES);
  const more = Math.min(MORE_LINES, lines.length - shown);
  return (
    <>
      <SectionHeader
        title={ownerId === myId ? t('home.unclaimed') : t('home.unclaimedFor', { name: nameOf(ownerId) })}
        action={{
          label: t('home.claimAll'),
          onPress: () => router.push(`/claims/new?lines=all&applicantId=${ownerId}`),
        }}
      />
      <Panel>
        {lines.slice(0, shown).map((line) => (
          <LineRow
            key={line.id}
            line={line}
            assumedOwnerId={ownerId}
            onPress={() => router.push(`/expenses/${line.id}`)}
          />
        ))}
        {more > 0 && (
          <TextLink
            label={t('home.showMore', { count: more })}
            onPress={() => setShown(shown + more)}
            className="items-center"
          />
        )}
      </Panel>
    </>
  );
}

type DocumentSectionProps = { title: string; href: Href; documents: Home['inProgress'] };

function DocumentSection({ title, href, documents }: DocumentSectionProps) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={title} action={{ label: t('common.seeAll'), onPress: () => router.navigate(href) }} />
      <Panel>
        {documents.map((document) => (
          <DocumentRow key={document.id} document={document} />
        ))}
      </Panel>
    </>
  );
}
