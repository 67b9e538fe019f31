import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { confirm, IconButton, Panel, Text, toast } from '@/components/ui';
import { serverAddress, useErrorText } from '@/lib/api';
import { useChange } from '@/lib/query';
import { useCompany } from '@/lib/session';

export function InvitePanel() {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const code = useCompany().inviteCode ?? '';
  const replacement = useChange('replaceInviteCode');

  async function copy() {
    if (await setStringAsync(code)) toast(t('members.invite.copied'));
    else toast(t('members.invite.notCopied'), { tone: 'danger' });
  }

  async function replace() {
    const agreed = await confirm({
      title: t('members.invite.replaceQuestion'),
      message: t('members.invite.replaceEffect', { code }),
      confirmLabel: t('members.invite.replace'),
    });
    if (!agreed) return;
    await replacement.mutateAsync({}).then(
      () => toast(t('members.invite.replaced')),
      (error: unknown) => toast(errorText(error), { tone: 'danger' }),
    );
  }

  return (
    <Panel padded className="gap-1">
      <View className="flex-row items-center">
        <View className="flex-1">
          <Text variant="secondary">{t('companies.inviteCode')}</Text>
          <Text variant="title" selectable className="tracking-[1px]">
            {code}
          </Text>
        </View>
        <IconButton icon="copy" label={t('members.invite.copy')} onPress={copy} />
        <IconButton
          icon="refresh-cw"
          label={t('members.invite.replace')}
          onPress={replace}
          disabled={replacement.isPending}
          className="-mr-2"
        />
      </View>
      <Text variant="secondary" selectable>
        {t('members.invite.hint', { address: serverAddress() })}
      </Text>
    </Panel>
  );
}
