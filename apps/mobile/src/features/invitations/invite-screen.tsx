import { ADMINS } from '@defray/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, confirm, IconTile, Note, Panel, Row, Screen, SectionHeader, toast } from '@/components/ui';
import { ImportScreen } from '@/features/imports/import-screen';
import { RoleGate } from '@/features/settings/role-gate';
import { useAll, useChange } from '@/lib/query';
import { useCompany } from '@/lib/session';
import { toastError } from '@/lib/toast-error';
import { CodeCard } from './code-card';
import { InviteSheet } from './invite-sheet';
import { useReach } from './use-reach';

const showInvited = () => router.dismissTo('/settings/members?tab=invited');

export function InviteScreen() {
  const { t } = useTranslation();
  return (
    <RoleGate title={t('invitations.title')} roles={ADMINS}>
      <Invite />
    </RoleGate>
  );
}

function Invite() {
  const { t } = useTranslation();
  const company = useCompany();
  const code = company.inviteCode ?? '';
  const { obstacle } = useReach();
  const waiting = useAll('listInvitations').data?.length ?? 0;
  const replacement = useChange('replaceInviteCode');
  const [isWriting, setWriting] = useState(false);

  async function replace() {
    const agreed = await confirm({
      title: t('invitations.replaceQuestion'),
      message: t('invitations.replaceEffect', { code }),
      confirmLabel: t('invitations.replace'),
    });
    if (!agreed) return;
    await replacement.mutateAsync({}).then(() => toast(t('invitations.replaced')), toastError);
  }

  return (
    <Screen title={t('invitations.title')} subtitle={company.name} back="/settings/members">
      {obstacle && (
        <Banner tone="warning" icon="wifi-off">
          {t(`invitations.${obstacle}`)}
        </Banner>
      )}
      <SectionHeader title={t('invitations.anyone')} action={{ label: t('invitations.replace'), onPress: replace }} />
      <CodeCard code={code} />
      <Note>{t('invitations.anyoneHint')}</Note>
      <SectionHeader title={t('invitations.personal')} />
      <Panel>
        <Row
          leading={<IconTile name="mail" tone="info" />}
          title={t('invitations.byEmail')}
          subtitle={t('invitations.byEmailHint')}
          chevron
          onPress={() => setWriting(true)}
        />
        <Row
          leading={<IconTile name="file-up" tone="violet" />}
          title={t('invitations.import')}
          subtitle={t('invitations.importHint')}
          chevron
          onPress={() => router.push('/settings/import-staff')}
        />
        {waiting > 0 && (
          <Row
            leading={<IconTile name="clock" tone="warning" />}
            title={t('invitations.waiting')}
            value={waiting}
            chevron
            onPress={showInvited}
          />
        )}
      </Panel>
      {isWriting && <InviteSheet onClose={() => setWriting(false)} />}
    </Screen>
  );
}

export function StaffImportScreen() {
  const { t } = useTranslation();
  return (
    <ImportScreen
      kind="staff"
      title={t('invitations.import')}
      intro={t('invitations.importIntro')}
      back="/settings/invite"
      roles={ADMINS}
    />
  );
}
