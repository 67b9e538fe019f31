import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMMKVBoolean } from 'react-native-mmkv';
import { Banner, IconButton } from '@/components/ui';
import { useRoute } from '@/lib/query';
import { useMe } from '@/lib/session';
import { storage } from '@/lib/storage';
import { PhoneSheet } from './phone-sheet';
import { usePermission } from './use-permission';

/** For Home: whoever has turned notifications down can be reminded by SMS instead. */
export function SmsOffer() {
  const { t } = useTranslation();
  const permission = usePermission();
  const { data } = useRoute('getPreferences');
  const [declined, setDeclined] = useMMKVBoolean(`sms-declined.v1/${useMe().id}`, storage);
  const [isAdding, setAdding] = useState(false);
  const isOffered = permission === 'denied' && data?.available.sms && !data.phone && !declined;
  return (
    <>
      {isOffered && (
        <View className="flex-row items-center rounded-field bg-warning-soft">
          <Banner
            tone="warning"
            icon="bell-off"
            action={{ label: t('notifications.offer.accept'), onPress: () => setAdding(true) }}
            className="flex-1 pr-0"
          >
            {t('notifications.offer.text')}
          </Banner>
          <IconButton
            icon="x"
            tone="warning"
            label={t('notifications.offer.decline')}
            onPress={() => setDeclined(true)}
          />
        </View>
      )}
      {isAdding && <PhoneSheet onClose={() => setAdding(false)} />}
    </>
  );
}
