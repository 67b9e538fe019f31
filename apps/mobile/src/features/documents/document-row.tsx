import { type DocumentRow as Document, isOpen } from '@defray/core';
import { compact, upperFirst } from 'es-toolkit';
import { type Href, router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Badge, IconTile, Money, Row, type RowProps, Text, useCramped } from '@/components/ui';
import { ChatMark } from '@/features/chat/chat-marks';
import { useFormat } from '@/lib/format';
import { FlagBadge, StatusBadge, toneOfFlag } from './badges';
import { kindOf } from './kinds';
import { useNames } from './use-names';

/** What its reader is there for: to follow a document, or to decide it. */
export type Purpose = 'follow' | 'decide';

type DocumentRowProps = Pick<RowProps, 'position' | 'selected' | 'onPress'> & { document: Document; purpose?: Purpose };

const ROOM_FOR_PICTURE = 350;

/** A draft that was never submitted has nothing to show but its form. */
export const opensInForm = ({ round }: Document) => round === 0;

const hrefOf = (document: Document): Href =>
  opensInForm(document) ? kindOf(document).editHref(document.id) : `/documents/${document.id}`;

// A list renders again each time its screen is left or returned to.
export const DocumentRow = memo(function DocumentRow({ document, purpose = 'follow', ...row }: DocumentRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { myId, nameOf, takers } = useNames();
  const isCramped = useCramped(ROOM_FOR_PICTURE);
  const { kind, status, flags, filedById, applicantId, waitingOn, waitingRole, updatedAt } = document;

  const applicant = filedById === myId ? t('documents.row.for', { name: nameOf(applicantId) }) : nameOf(applicantId);
  const whose = applicantId !== myId && applicant;
  const filer =
    filedById !== myId && filedById !== applicantId && t('documents.row.filedBy', { name: nameOf(filedById) });
  const tripDays = document.start && document.end && format.dateRange(document.start, document.end);
  const whereabouts =
    waitingOn.length > 0
      ? t('documents.row.with', { who: takers(waitingOn, waitingRole) })
      : !tripDays && format.day(updatedAt);
  const age = format.age(updatedAt);
  const flagsOrAge = flags.length > 0 ? <FlagBadge flags={flags} /> : age;
  // Once it is settled, only where the money went is still news.
  const telling = flags.filter((flag) => flag === 'payee_differs' || status === 'draft' || isOpen(status));

  const parts: Record<Purpose, () => Partial<RowProps>> = {
    follow: () => ({
      leading: <IconTile name={kindOf(document).icon} />,
      subtitle: (
        <>
          <Facts facts={[compact([tripDays, whose]).join(' · '), filer, whereabouts]} />
          <View className="flex-row flex-wrap gap-x-4">
            {telling.map((flag) => (
              <Text key={flag} variant="secondary" weight="semibold" tone={toneOfFlag(flag)}>
                {t(`documents.flags.${flag}`)}
              </Text>
            ))}
          </View>
        </>
      ),
      badge: <StatusBadge document={document} />,
    }),
    decide: () => ({
      leading: <Avatar id={applicantId} name={nameOf(applicantId)} />,
      subtitle: (
        <Facts
          facts={[
            compact([tripDays ? t('trips.onDays', { days: tripDays }) : t(`documents.kinds.${kind}`), whose]).join(
              ' · ',
            ),
            filer,
          ]}
        />
      ),
      badge: status === 'submitted' ? <Badge tone="info" label={t('inbox.toConfirm')} /> : flagsOrAge,
    }),
  };

  const { subtitle, ...part } = parts[purpose]();
  return (
    <Row
      title={document.title || t(`documents.kinds.${kind}`)}
      value={<Money amount={document.amount} />}
      onPress={() => router.push(hrefOf(document))}
      subtitle={
        <>
          {subtitle}
          <ChatMark document={document} />
        </>
      }
      {...part}
      {...(isCramped && { leading: null })}
      {...row}
    />
  );
});

/** A line each, so that no name breaks in the middle. */
function Facts({ facts }: { facts: (string | false | null)[] }) {
  return compact(facts).map((fact) => (
    <Text key={fact} variant="secondary" numberOfLines={2}>
      {upperFirst(fact)}
    </Text>
  ));
}
