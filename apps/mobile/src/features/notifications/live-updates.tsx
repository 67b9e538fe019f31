import createPushGateway from '#push-gateway';
import type { PushMessage } from '@defray/core';
import { focusManager } from '@tanstack/react-query';
import { once } from 'es-toolkit';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { resendUnreached } from '@/features/chat/outgoing';
import { client, useOnline } from '@/lib/api';
import { i18n } from '@/lib/i18n';
import { newId } from '@/lib/ids';
import { followEvents, onLiveEvent, refreshAfter } from '@/lib/live';
import { useLanguage } from '@/lib/preferences';
import { useChange, useRoute } from '@/lib/query';
import { useSession } from '@/lib/session';
import { storage } from '@/lib/storage';
import type { PushGateway } from './push-gateway';
import { askForPermission } from './use-permission';

const DEVICE_KEY = 'device.v1';

let pathInView: string | undefined;

const pushGateway = once((): PushGateway => {
  const deviceId = storage.getString(DEVICE_KEY) ?? newId();
  storage.set(DEVICE_KEY, deviceId);
  return createPushGateway({
    deviceId,
    channelName: () => i18n.t('notifications.title'),
    onEvent: onLiveEvent,
    storeToken: (userId, token) => client.addPushToken({ body: { token } }, { userId }),
    isInView: ({ path }) => focusManager.isFocused() && path === pathInView,
  });
});

const open = ({ companyId: company, path: next }: PushMessage) =>
  router.push(useSession.getState().company?.id === company ? next : { pathname: '/open', params: { company, next } });

/** The server words push, email and SMS, so it follows the language of the device last used. */
function useSharedLanguage() {
  const language = useLanguage();
  const { data, isFetchedAfterMount } = useRoute('getPreferences');
  const { mutate } = useChange('updatePreferences');
  const differs = useOnline() && isFetchedAfterMount && data !== undefined && data.language !== language;
  useEffect(() => {
    if (differs) mutate({ body: { language } });
  }, [differs, language, mutate]);
}

function Following({ userId }: { userId: string }) {
  const path = usePathname();
  useSharedLanguage();

  useEffect(() => {
    pathInView = path;
  }, [path]);

  useEffect(() => {
    const stops = [
      onLiveEvent(refreshAfter),
      onLiveEvent(({ type }) => type === 'ready' && resendUnreached(userId)),
      // It first matters when a document moves, which is mostly the user's own first submit or decision.
      onLiveEvent((event) => event.type === 'changed' && event.subject === 'document' && askForPermission()),
      pushGateway().register(userId),
      pushGateway().onMessage(open),
      followEvents(userId),
    ];
    return () => stops.forEach((stop) => stop());
  }, [userId]);
  return null;
}

/** Keeps the signed-in user told, on whichever screen and in whichever company they are. */
export function LiveUpdates() {
  const userId = useSession(({ user }) => user?.id);
  return userId ? <Following key={userId} userId={userId} /> : null;
}
