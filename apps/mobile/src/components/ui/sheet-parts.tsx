import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './button';
import { FooterRow } from './side-by-side';
import { Text } from './text';

export type SheetProps = {
  open: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Beside the title. */
  actions?: ReactNode;
  /** Buttons in a row, pinned under the content. */
  footer?: ReactNode;
  /** A tall sheet that does not scroll, for content that holds its own list. */
  fill?: boolean;
  /** A drag does not take it away, so that `onClose` can ask first. */
  held?: boolean;
  /** Mounted only while open. A phone draws them at the root, so they take props and not the screen's context. */
  children?: ReactNode;
};

type SheetHeaderProps = Pick<SheetProps, 'title' | 'subtitle' | 'actions' | 'onClose'>;

export function SheetHeader({ title, subtitle, actions, onClose }: SheetHeaderProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-start gap-2 pr-1.5 pb-2 pl-4">
      <View className="flex-1 pt-2.25">
        <Text role="heading" aria-level={2} variant="title">
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </View>
      {actions}
      <IconButton icon="x" label={t('common.close')} onPress={onClose} />
    </View>
  );
}

export function SheetFooter({ children }: { children: ReactNode }) {
  return (
    <View className="border-t border-rule px-4 py-3">
      <FooterRow>{children}</FooterRow>
    </View>
  );
}
