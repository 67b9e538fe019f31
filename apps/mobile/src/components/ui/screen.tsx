import { type Href, router, useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cn } from 'tailwind-variants';
import { IconButton } from './button';
import { AboveKeyboard, KeyboardRoom, ScrollArea } from './keyboard';
import { PageTitle } from './page-title';
import { FooterRow } from './side-by-side';
import { Text } from './text';
import { useCramped } from './theme';
import { useToastClearance } from './toast';

/** Goes back, or to `parent` when a reload or a link left nothing to go back to. */
export function goBack(parent: Href = '/') {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}

const WIDTHS = { narrow: 'max-w-110', readable: 'max-w-180', full: 'max-w-300' };

type ScreenProps = {
  title: string;
  subtitle?: ReactNode;
  /** Shows a back arrow. The address is the parent that it leads to after a reload. */
  back?: Href;
  /** As `back`, with a cross. */
  close?: Href;
  /** On the right of the header: `IconButton`s or a `Chip`. */
  actions?: ReactNode;
  /** Stays under the header while the content scrolls: a search field, segments or chips. */
  toolbar?: ReactNode;
  /** A pinned row, which on a form rides on the keyboard. Give its main button `className="flex-1"`. */
  footer?: ReactNode;
  /** Turn off for a screen whose content is a `List`. */
  scroll?: boolean;
  /** For a list whose footer holds a field, so that both stay above the keyboard. */
  typesInFooter?: boolean;
  width?: keyof typeof WIDTHS;
  onRefresh?: () => unknown;
  children?: ReactNode;
};

export function Screen({
  toolbar,
  footer,
  scroll = true,
  typesInFooter,
  width = 'readable',
  onRefresh,
  children,
  ...header
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  useToastClearance(useIsFocused() && footer ? footerHeight : 0);
  const column = cn('w-full self-center px-4', WIDTHS[width]);
  // Over a list that is being searched it would cover the results, and on a tab hang clear of the keyboard.
  const Pinned = scroll || typesInFooter ? AboveKeyboard : View;
  const underContent = { marginBottom: footer ? 0 : insets.bottom };
  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <PageTitle title={header.title} />
      <View className={column}>
        <Header {...header} />
        {toolbar ? <View className="gap-3 pb-3">{toolbar}</View> : null}
      </View>
      {scroll ? (
        <ScrollArea footerHeight={footer ? footerHeight : 0} onRefresh={onRefresh}>
          <View className={cn(column, 'grow gap-3 pt-0.5 pb-6')} style={underContent}>
            {children}
          </View>
        </ScrollArea>
      ) : (
        <View className={cn(column, 'flex-1 gap-3')} style={underContent}>
          {children}
          {typesInFooter && <KeyboardRoom />}
        </View>
      )}
      {footer ? (
        <Pinned>
          <View className="border-t border-rule bg-page" style={{ paddingBottom: insets.bottom }}>
            <View
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
              className={cn(column, 'py-3')}
            >
              <FooterRow>{footer}</FooterRow>
            </View>
          </View>
        </Pinned>
      ) : null}
    </View>
  );
}

function Header({ title, subtitle, back, close, actions }: ScreenProps) {
  const { t } = useTranslation();
  const parent = back ?? close;
  const isCramped = useCramped();
  return (
    <View
      className={cn(
        'min-h-17 flex-row items-center gap-x-1 py-3 wide:pt-5',
        isCramped && 'flex-wrap content-center justify-end',
      )}
    >
      {parent !== undefined && (
        <IconButton
          icon={back ? 'chevron-left' : 'x'}
          label={t(back ? 'common.back' : 'common.close')}
          onPress={() => goBack(parent)}
          className="-ml-3"
        />
      )}
      <View className={cn('flex-1', isCramped && 'min-w-[55%]')}>
        <Text role="heading" aria-level={1} variant="title" numberOfLines={2}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {actions}
    </View>
  );
}
