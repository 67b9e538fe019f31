import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cn } from 'tailwind-variants';
import { type Action, Button } from './button';
import { Icon, type IconName } from './icon';
import { Panel } from './panel';
import { Text } from './text';
import { SOFT_GROUND, type Tone } from './theme';

/** One grey shape, sized by its class name. */
export function Skeleton({ className }: { className: string }) {
  return <View className={cn('rounded-lg bg-rule web:animate-pulse', className)} />;
}

export function SkeletonRows({ count = 4 }: { count?: number }) {
  const { t } = useTranslation();
  return (
    <Panel accessible role="progressbar" aria-label={t('common.loading')}>
      {range(count).map((index) => (
        <View key={index} className="flex-row items-center gap-2.5 px-3.5 py-2.5">
          <Skeleton className="size-10 rounded-xl" />
          <View className="flex-1 gap-2">
            <Skeleton className={index % 2 ? 'h-3 w-2/5' : 'h-3 w-3/5'} />
            <Skeleton className="h-2.5 w-1/3" />
          </View>
          <Skeleton className="h-3 w-14" />
        </View>
      ))}
    </Panel>
  );
}

type EmptyStateProps = { icon: IconName; title: string; message?: string; action?: Action; tone?: Tone };

export function EmptyState({ icon, title, message, action, tone = 'accent' }: EmptyStateProps) {
  return (
    <View className="w-full max-w-90 grow items-center justify-center gap-1 self-center px-4 py-10">
      <View className={cn('mb-3 size-14 items-center justify-center rounded-panel', SOFT_GROUND[tone])}>
        <Icon name={icon} tone={tone} size={26} />
      </View>
      <Text variant="large" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text role={tone === 'danger' ? 'alert' : undefined} tone="muted" className="max-w-full text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} compact className="mt-4 px-6" />}
    </View>
  );
}

export function NoMatch({ query }: { query: string }) {
  const { t } = useTranslation();
  return <EmptyState icon="search" tone="muted" title={t('common.noMatch', { query })} />;
}

/** `message` is the cause, in the user's words. */
export function ErrorState({ message, onRetry }: { message: string; onRetry?: () => unknown }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="circle-alert"
      tone="danger"
      title={t('common.loadFailed')}
      message={message}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
