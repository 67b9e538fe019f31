import type { Delegation } from '@defray/core';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Avatar, Row, type RowProps } from '@/components/ui';
import { useNames } from '@/features/documents/use-names';
import { useFormat } from '@/lib/format';

type DelegationRowProps = Partial<RowProps> & { delegation: Delegation; personId?: string };

/** One of a delegation's two people, the delegate by default, with its terms. */
export function DelegationRow({ delegation, personId = delegation.delegateId, ...row }: DelegationRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { nameOf, within } = useNames();
  const { ownerId, endsOn, givenById } = delegation;
  return (
    <Row
      leading={<Avatar id={personId} name={nameOf(personId)} />}
      title={nameOf(personId)}
      subtitle={compact([
        endsOn ? t('delegations.until', { date: format.shortDate(endsOn) }) : t('delegations.openEnded'),
        givenById !== ownerId && t('delegations.setBy', { name: within(givenById) }),
      ]).join(' · ')}
      chevron={Boolean(row.onPress)}
      {...row}
    />
  );
}
