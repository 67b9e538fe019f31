import { joinLinkOf } from '@defray/core';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Platform, Share, View } from 'react-native';
import { cn } from 'tailwind-variants';
import { Button, IconButton, Panel, Text, toast, useCramped } from '@/components/ui';
import { useCompany } from '@/lib/session';
import { QrCode } from './qr-code';
import { useReach } from './use-reach';

/** One invite code in each form in which it can be passed on. */
export function CodeCard({ code }: { code: string }) {
  const { t } = useTranslation();
  const { name: company } = useCompany();
  const isCramped = useCramped();
  const link = joinLinkOf(useReach().address, code);

  async function copy(what: 'code' | 'link') {
    if (await setStringAsync({ code, link }[what])) toast(t(`invitations.copied.${what}`));
    else toast(t('invitations.notCopied'), { tone: 'danger' });
  }

  return (
    <Panel padded className="pt-5">
      <QrCode text={link} label={t('invitations.qr')} />
      <View>
        <View className={cn('items-center justify-center', !isCramped && 'flex-row pl-11')}>
          <Text variant="title" selectable className="shrink tracking-[1px]">
            {code}
          </Text>
          <IconButton icon="copy" label={t('invitations.copyCode')} onPress={() => copy('code')} />
        </View>
        <Text variant="secondary" selectable className="text-center">
          {link}
        </Text>
      </View>
      {Platform.OS === 'web' ? (
        <Button icon="link" label={t('invitations.copyLink')} onPress={() => copy('link')} />
      ) : (
        <Button
          icon="share"
          label={t('invitations.shareLink')}
          onPress={() => Share.share({ message: t('invitations.message', { company, link }) })}
        />
      )}
    </Panel>
  );
}
