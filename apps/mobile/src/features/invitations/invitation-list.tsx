import type { Invitation } from '@defray/core';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Banner,
  Button,
  confirm,
  EmptyState,
  IconTile,
  List,
  NoMatch,
  Note,
  Row,
  Sheet,
  toast,
} from '@/components/ui';
import { useTableDownload } from '@/features/imports/use-table-download';
import { useDirectory } from '@/features/members/use-directory';
import { useRoleNames } from '@/features/members/use-role-names';
import { client, useErrorText } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { useLanguage } from '@/lib/preferences';
import { useAll, useChange, useListProps } from '@/lib/query';
import { search } from '@/lib/search';
import { CodeCard } from './code-card';
import { useReach } from './use-reach';

export function InvitationList({ query }: { query: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const roleNames = useRoleNames();
  const { departmentsById, directory } = useDirectory();
  const { address, sendsMail } = useReach();
  const language = useLanguage();
  const { items, ...list } = useListProps(useAll('listInvitations'));
  const download = useTableDownload();
  const [openId, setOpenId] = useState<string>();
  const open = items?.find(({ id }) => id === openId);

  const factsOf = ({ roles, departmentId }: Invitation) =>
    compact([format.list(roleNames(roles)), departmentsById.get(departmentId ?? '')?.name]).join(' · ');
  const load = () => client.exportInvitations({ query: { address, language } });
  const getLinks = () => download.mutate({ name: t('members.invited'), format: 'xlsx', load });

  function badgeOf({ email, expired }: Invitation) {
    if (expired) return <Badge tone="warning" label={t('invitations.expired')} />;
    return directory.withEmail(email)?.status === 'active' && <Badge tone="info" label={t('invitations.bypassed')} />;
  }

  return (
    <>
      <List
        {...list}
        items={
          items && search(items, query, (invitation) => `${invitation.name} ${invitation.email} ${factsOf(invitation)}`)
        }
        keyOf={({ id }) => id}
        header={
          sendsMail === false &&
          Boolean(items?.length) && (
            <Banner action={{ label: t('invitations.download'), onPress: getLinks }}>{t('invitations.passOn')}</Banner>
          )
        }
        renderItem={(invitation, position) => (
          <Row
            leading={<IconTile name="mail" tone={invitation.expired ? 'muted' : 'info'} />}
            title={invitation.name || invitation.email}
            subtitle={compact([invitation.name && invitation.email, factsOf(invitation)]).join('\n')}
            badge={badgeOf(invitation)}
            position={position}
            chevron
            onPress={() => setOpenId(invitation.id)}
          />
        )}
        empty={
          query ? (
            <NoMatch query={query} />
          ) : (
            <EmptyState icon="user-check" title={t('invitations.none')} message={t('invitations.noneHint')} />
          )
        }
      />
      {open && <InvitationSheet invitation={open} onClose={() => setOpenId(undefined)} />}
    </>
  );
}

function InvitationSheet({ invitation, onClose }: { invitation: Invitation; onClose: () => void }) {
  const { id, name, email, code, expired, expiresAt } = invitation;
  const { t } = useTranslation();
  const errorText = useErrorText();
  const format = useFormat();
  const { sendsMail } = useReach();
  const hasJoined = useDirectory().directory.withEmail(email)?.status === 'active';
  const [renewal, withdrawal] = [useChange('renewInvitation'), useChange('withdrawInvitation')];
  const failure = renewal.error ?? withdrawal.error;

  async function withdraw() {
    const question = { title: t('invitations.withdrawQuestion', { email }), confirmLabel: t('invitations.withdraw') };
    if (await confirm({ ...question, danger: true })) withdrawal.mutate({ params: { id } }, { onSuccess: onClose });
  }

  const renew = () =>
    renewal.mutate(
      { params: { id } },
      { onSuccess: () => toast(t(sendsMail ? 'invitations.sent' : 'invitations.replaced')) },
    );

  return (
    <Sheet
      open
      onClose={onClose}
      title={name || email}
      subtitle={name ? email : undefined}
      footer={
        <>
          <Button
            variant="danger"
            label={t('invitations.withdraw')}
            loading={withdrawal.isPending}
            onPress={withdraw}
          />
          <Button
            variant={expired ? 'primary' : 'secondary'}
            label={t(sendsMail ? 'invitations.sendAgain' : 'invitations.replace')}
            loading={renewal.isPending}
            onPress={renew}
            className="flex-1"
          />
        </>
      }
    >
      {failure && <Banner tone="danger">{errorText(failure)}</Banner>}
      {hasJoined && <Banner>{t('invitations.bypassedHint')}</Banner>}
      {expired ? (
        <Banner tone="warning">{t('invitations.expiredOn', { date: format.shortDate(expiresAt) })}</Banner>
      ) : (
        <>
          <CodeCard code={code} />
          <Note>{t('invitations.terms', { date: format.shortDate(expiresAt) })}</Note>
        </>
      )}
    </Sheet>
  );
}
