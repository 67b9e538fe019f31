import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tv } from 'tailwind-variants';
import { Avatar, Badge, Button, Icon, Mark, Text } from '@/components/ui';
import { useCompany, useMe } from '@/lib/session';
import { useDestinations } from './destinations';
import { NewSheet } from './new-sheet';

const item = tv({
  base: 'min-h-11 flex-row items-center gap-2.5 rounded-field px-2.5 py-2 active:bg-rule web:hover:bg-panel',
  variants: { active: { true: 'bg-panel' } },
});

export function SideBar() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const me = useMe();
  const company = useCompany();
  const { sideBar, profile } = useDestinations();
  const [creating, setCreating] = useState(false);
  return (
    <View
      role="navigation"
      className="w-56 border-r border-rule"
      style={{ marginLeft: insets.left, paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <ScrollView contentContainerClassName="grow gap-0.5 p-3">
        <View className="flex-row items-center gap-2.5 px-1.5 py-4">
          <Mark size={28} />
          <Text variant="title">Defray</Text>
        </View>
        <Button compact icon="plus" label={t('shell.new.title')} onPress={() => setCreating(true)} className="mb-2" />
        {sideBar.map(({ href, icon, label, count, active, control }) => (
          <Pressable key={href} {...control} className={item({ active })}>
            <Icon name={icon} tone={active ? 'ink' : 'muted'} />
            <Text weight="medium" tone={active ? 'ink' : 'muted'} className="flex-1">
              {label}
            </Text>
            {count > 0 && <Badge tone="info" label={String(count)} />}
          </Pressable>
        ))}
        <Pressable {...profile.control} className={item({ active: profile.active, className: 'mt-auto' })}>
          <Avatar id={me.id} name={me.displayName} />
          <View className="flex-1">
            <Text weight="semibold" numberOfLines={1}>
              {me.displayName}
            </Text>
            <Text variant="secondary" numberOfLines={1}>
              {company.name}
            </Text>
          </View>
        </Pressable>
      </ScrollView>
      <NewSheet open={creating} onClose={() => setCreating(false)} />
    </View>
  );
}
