import { joinPathOf } from '@defray/core';
import { useQuery } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, EmptyState, ErrorState, Screen, SkeletonRows, TextLink, useWide } from '@/components/ui';
import { LanguageChip } from '@/features/accounts/language-chip';
import { prefillAccountForm } from '@/features/accounts/use-account-form';
import { WelcomeFrame } from '@/features/accounts/welcome';
import {
  ASKS_FOR_SERVER,
  client,
  isPassing,
  readServerAddress,
  setServerAddress,
  useErrorText,
  useServerAddress,
} from '@/lib/api';
import { useChange } from '@/lib/query';
import { signOut, switchCompany, useSession } from '@/lib/session';

export function JoinScreen() {
  const { t } = useTranslation();
  const { code = '', server = '' } = useLocalSearchParams();
  const current = useServerAddress();
  const named = ASKS_FOR_SERVER ? readServerAddress(String(server)) : undefined;
  return (
    <WelcomeFrame>
      <Screen title={t('invitations.join.title')} width="narrow" close="/" actions={<LanguageChip />}>
        {named && named !== current ? <OtherServer address={named} /> : <Offer inviteCode={String(code)} />}
      </Screen>
    </WelcomeFrame>
  );
}

function Prompt({ children, ...state }: Parameters<typeof EmptyState>[0] & { children: ReactNode }) {
  return (
    <>
      <View>
        <EmptyState {...state} />
      </View>
      {children}
    </>
  );
}

/** Anyone can write a link, so none changes the server by itself, and no session is carried to another. */
function OtherServer({ address }: { address: string }) {
  const { t } = useTranslation();
  const isSignedIn = useSession(({ user }) => user !== null);
  return (
    <Prompt icon="server" tone="info" title={new URL(address).host} message={t('invitations.join.serverHint')}>
      {isSignedIn ? (
        <Button label={t('invitations.join.signOutFirst')} onPress={signOut} />
      ) : (
        <Button label={t('invitations.join.useServer')} onPress={() => setServerAddress(address)} />
      )}
    </Prompt>
  );
}

function Offer({ inviteCode }: { inviteCode: string }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const wide = useWide();
  const server = useServerAddress();
  const { user } = useSession();
  const joining = useChange('joinCompany');
  const {
    data: offer,
    error,
    refetch,
  } = useQuery({
    queryKey: [null, 'auth', 'previewInvitation', user?.id, { server, inviteCode }],
    queryFn: () => client.previewInvitation({ body: { inviteCode } }),
    meta: { fleeting: true },
    gcTime: 0,
  });

  if (!offer && !error) return <SkeletonRows count={1} />;
  if (!offer && isPassing(error)) return <ErrorState message={errorText(error)} onRetry={refetch} />;
  if (!offer)
    return (
      <Prompt icon="key-round" tone="muted" title={t('invitations.join.invalid')} message={errorText(error)}>
        <Button variant="secondary" label={t('shell.notFound.home')} onPress={() => router.replace('/')} />
      </Prompt>
    );

  const { companyName: company, email } = offer;
  const next = joinPathOf(inviteCode);
  const heading = { icon: 'building', tone: 'violet', title: t('invitations.join.heading', { company }) } as const;

  function begin(pathname: '/sign-up' | '/sign-in') {
    prefillAccountForm({ server, email: email ?? '', displayName: offer?.name ?? '' });
    router.replace({ pathname, params: { next } });
  }

  const join = () =>
    joining.mutate(
      { body: { inviteCode } },
      {
        onSuccess(joined) {
          switchCompany(joined);
          router.dismissTo('/');
        },
      },
    );

  if (!user)
    return (
      <Prompt {...heading} message={email ? t('invitations.join.for', { email }) : t('invitations.join.needsAccount')}>
        <Button label={t('accounts.signUp.action')} onPress={() => begin('/sign-up')} />
        <Button variant="secondary" label={t('invitations.join.hasAccount')} onPress={() => begin('/sign-in')} />
        {!ASKS_FOR_SERVER && !wide && (
          <TextLink
            label={t('invitations.join.inApp')}
            onPress={() => openURL(`defray:/${next}&server=${encodeURIComponent(server)}`)}
            className="self-center"
          />
        )}
      </Prompt>
    );
  if (email && email !== user.email)
    return (
      <Prompt {...heading} message={t('refusals.invitation_for_another', { email })}>
        <Button variant="secondary" label={t('accounts.signOut')} onPress={signOut} />
      </Prompt>
    );
  return (
    <Prompt {...heading} message={t('invitations.join.as', { name: user.displayName, email: user.email })}>
      {joining.error && <Banner tone="danger">{errorText(joining.error)}</Banner>}
      <Button label={t('companies.join.action')} loading={joining.isPending} onPress={join} />
    </Prompt>
  );
}
