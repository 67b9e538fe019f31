import type { Message } from '@defray/core';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Banner, Button, Note, Panel, Sheet, Skeleton, Text } from '@/components/ui';
import { useNames } from '@/features/documents/use-names';
import { ImageView } from '@/features/files/image-view';
import { client, useErrorText } from '@/lib/api';
import { refreshChat } from '@/lib/live';
import { useCompany } from '@/lib/session';
import { allowScreenshots, blockScreenshots } from './screen-capture';

type Outcome = { text?: string | null; imageData?: string | null; error?: unknown };

/** Reads a confidential message once. It lives in this component's state, and never in a query or a store. */
export function SecretViewer({ message: { id, docId, senderId }, onClose }: { message: Message; onClose: () => void }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { nameOf } = useNames();
  const { id: companyId } = useCompany();
  const { height } = useWindowDimensions();
  const [outcome, setOutcome] = useState<Outcome>();
  const [isInFront, setInFront] = useState(true);
  const isAsked = useRef(false);

  const readOnce = useEffectEvent(async () => {
    if (isAsked.current) return;
    isAsked.current = true;
    setOutcome(await client.readMessage({ params: { id } }).catch((error: unknown) => ({ error })));
    await refreshChat(companyId, docId);
  });

  useEffect(() => {
    void blockScreenshots().then(() => readOnce());
    // The app switcher keeps a picture of the screen, so the content hides while the app is not in front.
    const stop = focusManager.subscribe(setInFront);
    return () => {
      stop();
      void allowScreenshots();
    };
  }, []);

  const shown = isInFront ? outcome : undefined;
  return (
    <Sheet
      open
      held
      onClose={onClose}
      title={t('chat.secret.title')}
      subtitle={t('chat.secret.from', { name: nameOf(senderId) })}
      footer={
        <Button label={t(outcome?.error ? 'common.close' : 'chat.secret.burn')} onPress={onClose} className="flex-1" />
      }
    >
      {!shown && <Skeleton className="h-12 rounded-2xl" />}
      {shown?.error ? <Banner tone="danger">{errorText(shown.error)}</Banner> : null}
      {shown?.text ? (
        <Panel padded>
          <Text selectable={false}>{shown.text}</Text>
        </Panel>
      ) : null}
      {shown?.imageData && (
        <View className="overflow-hidden rounded-panel bg-panel" style={{ height: height * 0.55 }}>
          <ImageView uri={shown.imageData} label={t('chat.secret.title')} cachePolicy="none" />
        </View>
      )}
      {!outcome?.error && <Note icon="flame">{t('chat.secret.once')}</Note>}
    </Sheet>
  );
}
