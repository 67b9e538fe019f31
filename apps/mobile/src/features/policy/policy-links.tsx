import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Chip, Sheet, TextLink } from '@/components/ui';
import { useLaterScreens } from '@/features/shell/later-screen';
import { Rules, usePolicy } from './policy-reader';

/** For a form's header. The sheet lies over the form, so nothing that was typed is lost. */
export function PolicyChip() {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  if (!usePolicy().data?.policy) return null;
  return (
    <>
      <Chip icon="book-open" label={t('policy.short')} onPress={() => setOpen(true)} />
      <Sheet
        open={open}
        onClose={close}
        title={t('policy.title')}
        footer={<Button label={t('policy.backToForm')} onPress={close} className="flex-1" />}
      >
        <Rules />
      </Sheet>
    </>
  );
}

/** On Home, until the newest version has been read. */
export function PolicyBanner() {
  const { t } = useTranslation();
  const { policy, unread } = usePolicy().data ?? {};
  const { isPending: lacksReader } = useLaterScreens();
  if (lacksReader || !policy || !unread) return null;
  const news = t(policy.version === 1 ? 'policy.isNew' : 'policy.isUpdated');
  return (
    <Banner icon="book-open" action={{ label: t('policy.read'), onPress: () => router.push('/policy') }}>
      {policy.summary ? t('policy.withSummary', { news, summary: policy.summary }) : news}
    </Banner>
  );
}

/** On a document: the version that it was submitted under. */
export function PolicyLink({ version }: { version: number | null }) {
  const { t } = useTranslation();
  if (!version) return null;
  return (
    <TextLink
      label={t('policy.submittedUnder', { version })}
      onPress={() => router.push(`/policy/${version}`)}
      className="-my-1 self-start px-0.5"
    />
  );
}
