import type { ExpenseLine, Home } from '@defray/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Panel, SectionHeader, TextLink } from '@/components/ui';
import { DocumentRow } from '@/features/documents/document-row';
import { LineRow } from '@/features/lines/line-row';
import { useUnfiledLines } from '@/features/lines/use-lines';

const FIRST_LINES = 4;
const MORE_LINES = 20;

/** Expenses are on the device, so they show even when `home` could not be read. */
export function OpenWork({ home }: { home: Home | undefined }) {
  const { lines, isLoading } = useUnfiledLines();
  const accepted = lines.filter(({ refusal }) => !refusal);
  const documents = home?.inProgress ?? [];

  if (home && !home.setup && !isLoading && lines.length + documents.length === 0) return <NothingOpen home={home} />;
  return (
    <>
      {accepted.length > 0 && <Unclaimed lines={accepted} />}
      {documents.length > 0 && <InProgress documents={documents} />}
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

function Unclaimed({ lines }: { lines: ExpenseLine[] }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_LINES);
  const more = Math.min(MORE_LINES, lines.length - shown);
  return (
    <>
      <SectionHeader
        title={t('home.unclaimed')}
        action={{ label: t('home.claimAll'), onPress: () => router.push('/claims/new?lines=all') }}
      />
      <Panel>
        {lines.slice(0, shown).map((line) => (
          <LineRow key={line.id} line={line} onPress={() => router.push(`/expenses/${line.id}`)} />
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

function InProgress({ documents }: { documents: Home['inProgress'] }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader
        title={t('home.inProgress')}
        action={{ label: t('common.seeAll'), onPress: () => router.navigate('/documents') }}
      />
      <Panel>
        {documents.map((document) => (
          <DocumentRow key={document.id} document={document} />
        ))}
      </Panel>
    </>
  );
}
