import { type Departure, refusalOfLeaving } from '@defray/core';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Pending } from '@/components/pending';
import { Banner, Button, confirm, IconTile, Note, Panel, Row, Screen, SectionHeader, toast } from '@/components/ui';
import { exitCompany } from '@/features/companies/exit-company';
import { client } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { useRoute } from '@/lib/query';
import { useCompany } from '@/lib/session';
import { useRecords } from '@/lib/sync';
import { toastError } from '@/lib/toast-error';
import { useRefreshOnReturn } from '@/lib/use-refresh-on-return';

const GROUPS = [
  { group: 'owed', icon: 'hand-coins', tone: 'danger' },
  { group: 'inApproval', icon: 'clock', tone: 'info' },
  { group: 'beingPaid', icon: 'wallet', tone: 'info' },
  { group: 'unpaid', icon: 'hand-coins', tone: 'muted' },
] as const;

export function LeaveScreen() {
  const { t } = useTranslation();
  const { id, name } = useCompany();
  const hasUnsent = useRecords().size > 0;
  const { data: departure, error, refetch } = useRoute('getDeparture', {}, { staleTime: 0 });
  const isFree = departure !== undefined && !refusalOfLeaving(departure);
  useRefreshOnReturn('getDeparture');
  const leaving = useMutation({
    mutationFn: () => client.leaveCompany().then(() => exitCompany(id)),
    onSuccess: () => toast(t('profile.leave.done', { name })),
    onError(failure) {
      toastError(failure);
      void refetch();
    },
  });

  async function leave() {
    const question = { title: t('profile.leave.question', { name }), message: t('profile.leave.effect') };
    if (await confirm({ ...question, confirmLabel: t('profile.leave.confirm'), danger: true })) leaving.mutate();
  }

  return (
    <Screen
      title={t('profile.leave.title')}
      subtitle={name}
      back="/profile"
      onRefresh={refetch}
      footer={
        isFree && (
          <Button
            variant="danger"
            label={t('profile.leave.action', { name })}
            loading={leaving.isPending}
            onPress={leave}
            className="flex-1"
          />
        )
      }
    >
      {departure && (
        <>
          <Banner tone={isFree ? 'accent' : 'danger'}>
            {t(isFree ? 'profile.leave.free' : 'profile.leave.blocked')}
          </Banner>
          {isFree && hasUnsent && <Banner tone="warning">{t('profile.leave.unsent')}</Banner>}
          <Holds {...departure} />
          {isFree && <Note>{t('profile.leave.effect')}</Note>}
        </>
      )}
      {!departure && <Pending error={error} onRetry={refetch} rows={2} />}
    </Screen>
  );
}

function Holds(departure: Departure) {
  const { t } = useTranslation();
  const format = useFormat();
  const way = departure.onlyMember ? 'onlyMember' : 'lastAdmin';
  return (
    <>
      {departure.lastAdmin && (
        <Panel>
          <Row
            leading={<IconTile name="key-round" tone="warning" />}
            title={t(`profile.leave.${way}`)}
            subtitle={t(`profile.leave.${way}Hint`)}
            chevron
            onPress={() => router.push(departure.onlyMember ? '/settings/company' : '/settings/members')}
          />
        </Panel>
      )}
      {GROUPS.filter(({ group }) => departure[group].length > 0).map(({ group, icon, tone }) => (
        <Fragment key={group}>
          <SectionHeader title={t(`profile.leave.${group}`)} />
          <Panel>
            {departure[group].map(({ id, number, title, amount }) => (
              <Row
                key={id}
                leading={<IconTile name={icon} tone={tone} />}
                title={title}
                subtitle={number}
                value={format.money(amount)}
                chevron
                onPress={() => router.push(`/documents/${id}`)}
              />
            ))}
          </Panel>
          <Note>{t(`profile.leave.${group}Hint`)}</Note>
        </Fragment>
      ))}
    </>
  );
}
