import type { DocumentRow as Document } from '@defray/core';
import { compact, upperFirst } from 'es-toolkit';
import { type Href, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Avatar, Badge, IconTile, Money, Row, type RowProps, Text } from '@/components/ui';
import { useFormat } from '@/lib/format';
import { howPaid } from './account-text';
import { FLAG_TONES, FlagBadge, isAccountFlag, StatusBadge } from './badges';
import { kindOf } from './kinds';
import { useNames } from './use-names';

/** What its reader is there for: to follow a document, to decide it, or to pay it. */
export type Purpose = 'follow' | 'decide' | 'pay';

type DocumentRowProps = Pick<RowProps, 'position' | 'selected' | 'onPress'> & { document: Document; purpose?: Purpose };

/** A draft that was never submitted has nothing to show but its form. */
export const opensInForm = ({ round }: Document) => round === 0;

const hrefOf = (document: Document): Href =>
  opensInForm(document) ? kindOf(document).editHref(document.id) : `/documents/${document.id}`;

const joined = (...parts: (string | false | null)[]) => upperFirst(compact(parts).join(' · '));

export function DocumentRow({ document, purpose = 'follow', ...row }: DocumentRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { myId, nameOf, within, takers } = useNames();
  const { kind, number, status, flags, filedById, applicantId, payeeId, waitingOn, waitingRole, updatedAt } = document;

  const applicant = filedById === myId ? t('documents.row.for', { name: nameOf(applicantId) }) : nameOf(applicantId);
  const people = [
    applicantId !== myId && applicant,
    filedById !== myId && filedById !== applicantId && t('documents.row.filedBy', { name: within(filedById) }),
  ];
  const whereabouts =
    waitingOn.length > 0 ? t('documents.row.with', { who: takers(waitingOn, waitingRole) }) : format.day(updatedAt);
  const flagsOrAge = (shown: typeof flags) => (shown.length > 0 ? <FlagBadge flags={shown} /> : format.age(updatedAt));

  const parts: Record<Purpose, () => Partial<RowProps>> = {
    follow: () => ({
      leading: <IconTile name={kindOf(document).icon} />,
      subtitle: (
        <Text variant="secondary" numberOfLines={4}>
          {joined(whereabouts, ...people)}
          {flags.map((flag) => (
            <Text key={flag} variant="secondary">
              {' · '}
              <Text variant="secondary" weight="semibold" tone={FLAG_TONES[flag]}>
                {t(`documents.flags.${flag}`)}
              </Text>
            </Text>
          ))}
        </Text>
      ),
      badge: <StatusBadge document={document} />,
    }),
    decide: () => ({
      leading: <Avatar id={applicantId} name={nameOf(applicantId)} />,
      subtitle: joined(t(`documents.kinds.${kind}`), ...people),
      badge: status === 'submitted' ? <Badge tone="info" label={t('inbox.toConfirm')} /> : flagsOrAge(flags),
    }),
    pay: () => ({
      leading: <Avatar id={payeeId} name={nameOf(payeeId)} />,
      title: nameOf(payeeId),
      subtitle: joined(number, howPaid(document, t)),
      badge: status === 'approved' ? flagsOrAge(flags.filter(isAccountFlag)) : format.day(updatedAt),
    }),
  };

  return (
    <Row
      title={document.title || t(`documents.kinds.${kind}`)}
      value={<Money amount={document.amount} />}
      onPress={() => router.push(hrefOf(document))}
      {...parts[purpose]()}
      {...row}
    />
  );
}
