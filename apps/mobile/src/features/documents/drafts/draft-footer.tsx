import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, goBack, Money, Text } from '@/components/ui';
import { useOnline } from '@/lib/api';

type DraftFooterProps = {
  caption: string;
  amount: string;
  /** Why the last submit did not go through. */
  fault: string | null;
  isSubmitting: boolean;
  /** Left out for someone who may edit the draft but not submit it. */
  onSubmit?: () => void;
};

export function DraftFooter({ caption, amount, fault, isSubmitting, onSubmit }: DraftFooterProps) {
  const { t } = useTranslation();
  const online = useOnline();
  const action = onSubmit
    ? { label: t(online ? 'documents.actions.submit.label' : 'errors.offline'), onPress: onSubmit, disabled: !online }
    : { label: t('common.done'), onPress: () => goBack('/') };
  return (
    <View className="flex-1 gap-2.5">
      {fault ? <Banner tone="danger">{fault}</Banner> : null}
      <View className="flex-row items-center gap-2.5">
        <View className="flex-1">
          <Text variant="secondary" numberOfLines={2}>
            {caption}
          </Text>
          <Money amount={amount} variant={amount.length > 9 ? 'large' : 'title'} />
        </View>
        <Button {...action} loading={isSubmitting} className="max-w-[55%] min-w-32" />
      </View>
    </View>
  );
}
