import { ADMINS, type SheetFare } from '@defray/core';
import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, List, NoMatch, Screen, SearchField } from '@/components/ui';
import { ImportScreen } from '@/features/imports/import-screen';
import { RoleGate } from '@/features/settings/role-gate';
import { useListProps, usePages } from '@/lib/query';
import { SheetFareRow, SheetFareSheet } from './sheet-fare';

export function FareSheetScreen() {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [open, setOpen] = useState<SheetFare>();
  const search = useDeferredValue(typed.trim());
  const fares = usePages('listSheetFares', { query: { search } }, { keepPrevious: true });
  const list = useListProps(fares);
  const bringIn = { label: t('fareSources.sheet.import'), onPress: () => router.push('/settings/import-fares') };
  const any = Boolean(typed || fares.data?.length || fares.isPlaceholderData);
  const title = t('fareSources.sheet.title');

  return (
    <RoleGate title={title} roles={ADMINS}>
      <Screen
        title={title}
        back="/settings/fares"
        scroll={false}
        toolbar={any && <SearchField label={t('fareSources.sheet.search')} value={typed} onChangeText={setTyped} />}
        footer={any && <Button {...bringIn} icon="file-up" className="flex-1" />}
      >
        <List
          {...list}
          keyOf={({ position }) => String(position)}
          renderItem={(fare, position) => (
            <SheetFareRow fare={fare} position={position} onPress={() => setOpen(fare)} />
          )}
          empty={
            search ? (
              <NoMatch query={search} />
            ) : (
              <EmptyState
                icon="plane"
                title={t('fareSources.sheet.empty')}
                message={t('fareSources.sheet.intro')}
                action={bringIn}
              />
            )
          }
        />
        {open && <SheetFareSheet fare={open} onClose={() => setOpen(undefined)} />}
      </Screen>
    </RoleGate>
  );
}

export function FareImportScreen() {
  const { t } = useTranslation();
  return (
    <ImportScreen
      kind="fares"
      title={t('fareSources.sheet.import')}
      intro={t('fareSources.sheet.intro')}
      back="/settings/fare-sheet"
      roles={ADMINS}
    />
  );
}
