import { useTranslation } from 'react-i18next';
import { Badge, Banner, IconButton, IconTile, Panel, Row, SectionHeader, SkeletonRows, toast } from '@/components/ui';
import { useErrorText } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { useAll, useChange } from '@/lib/query';
import { toastError } from '@/lib/toast-error';

export function Devices() {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const format = useFormat();
  const { data: devices, error, refetch } = useAll('listDevices');
  const [one, others] = [useChange('signOutDevice'), useChange('signOutOtherDevices')];
  const outcome = {
    onSuccess: () => toast(t('profile.devices.signedOut')),
    onError: toastError,
  };
  const signOutOthers = { label: t('profile.devices.signOutOthers'), onPress: () => others.mutate({}, outcome) };

  return (
    <>
      <SectionHeader title={t('profile.devices.title')} action={devices?.[1] && signOutOthers} />
      {error && (
        <Banner tone="warning" action={{ label: t('common.retry'), onPress: refetch }}>
          {errorText(error)}
        </Banner>
      )}
      {!devices && !error && <SkeletonRows count={1} />}
      {devices && (
        <Panel>
          {devices.map(({ id, isPhone, current, signedInAt, seenAt, ...device }) => {
            const name = device.name || t('profile.devices.unknown');
            const times = { since: format.shortDate(signedInAt), seen: format.age(seenAt) };
            return (
              <Row
                key={id}
                leading={<IconTile name={isPhone ? 'smartphone' : 'laptop'} tone={current ? 'accent' : 'muted'} />}
                title={name}
                subtitle={t(current ? 'profile.devices.since' : 'profile.devices.seen', times)}
                badge={current && <Badge tone="accent" label={t('companies.thisDevice')} />}
                trailing={
                  !current && (
                    <IconButton
                      icon="log-out"
                      label={t('profile.devices.signOut', { name })}
                      onPress={() => one.mutate({ params: { id } }, outcome)}
                    />
                  )
                }
              />
            );
          })}
        </Panel>
      )}
    </>
  );
}
