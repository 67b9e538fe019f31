import type { Home } from '@defray/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { cn } from 'tailwind-variants';
import { Icon, PRESSABLE, Text } from '@/components/ui';
import { useMyDrafts } from './use-home';

const TILES = [
  { name: 'toApprove', icon: 'stamp', tone: 'info', href: '/inbox' },
  { name: 'toPay', icon: 'wallet', tone: 'accent', href: '/cashier' },
  { name: 'drafts', icon: 'pencil-line', tone: 'warning', href: '/documents?box=drafts' },
] as const;

export function Counts({ home }: { home: Home }) {
  const { t } = useTranslation();
  const counts = { ...home, drafts: Math.max(0, home.drafts + useMyDrafts().unsyncedCount) };
  return (
    <View className="flex-row flex-wrap gap-2">
      {TILES.map(({ name, icon, tone, href }) => (
        <Pressable
          key={name}
          role="button"
          aria-label={`${t(`home.${name}`)}: ${counts[name]}`}
          onPress={() => router.navigate(href)}
          className={cn('min-w-[30%] grow rounded-panel bg-panel p-3', PRESSABLE)}
        >
          <View className="flex-row items-center justify-between gap-1">
            <Text variant="figure">{counts[name]}</Text>
            <Icon name={icon} tone={tone} />
          </View>
          <Text variant="secondary" className="-mr-2">
            {t(`home.${name}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
