import type { Action, DocumentDetail } from '@defray/core';
import { delay, partition } from 'es-toolkit';
import { router } from 'expo-router';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, Note, Sheet, toast, useWide } from '@/components/ui';
import { AskButton } from '@/features/chat/chat-marks';
import { isPassing, refusalOf, useErrorText, useOnline } from '@/lib/api';
import { useFormat } from '@/lib/format';
import { linesOf, useQueue, useRecords } from '@/lib/sync';
import { kindOf } from '../kinds';
import { ActionButton, type Failure, type Perform } from './action-button';
import { ACTION_TABLE, type BarAction } from './action-table';
import { KeyHint } from './key-hint';

type ActionBarProps = {
  document: DocumentDetail;
  /** Gets the version that was acted on, when the server has a later one. */
  onOutdated: (seen: DocumentDetail | undefined) => void;
  onGone: () => void;
  onNext?: () => void;
};

const ORDER = Object.keys(ACTION_TABLE) as BarAction[];
const OUTDATED = ['stale_version', 'wrong_status', 'step_decided'];

/** The second half of a double tap must not land on the button, or the document, that comes next. */
const DOUBLE_TAP_MS = 350;

/** A phone's bar has no room for all that can be done with an approved trip. */
const UNDER_MORE: BarAction[] = ['request_advance', 'finish', 'cancel'];

export function ActionBar({ document, onOutdated, onGone, onNext }: ActionBarProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const online = useOnline();
  const queue = useQueue();
  const records = useRecords();
  const [running, setRunning] = useState<Action>();
  const [failure, setFailure] = useState<Failure>();
  const [showsMore, setShowsMore] = useState(false);
  const wide = useWide();

  const perform: Perform = async (action, seen, send) => {
    const rested = delay(DOUBLE_TAP_MS);
    setRunning(action);
    setFailure(undefined);
    setShowsMore(false);
    try {
      await send();
      toast(t(`documents.actions.${action}.done`, { amount: format.money(seen.amount) }));
      if (action === 'delete' || action === 'discard') queue.drop(seen.id);
      if (action === 'delete') return onGone();
      await rested;
      onOutdated(undefined);
      onNext?.();
    } catch (error) {
      if (!OUTDATED.includes(refusalOf(error)?.code ?? '')) throw error;
      onOutdated(seen);
    } finally {
      setRunning(undefined);
    }
  };

  // Submitting from here would leave out what the device has not sent yet. The form waits for it.
  const unsent =
    document.actions.includes('submit') && [document, ...linesOf(document)].some(({ id }) => records.has(id));
  const offered = ORDER.filter((action) => document.actions.includes(action) && !(unsent && action === 'submit'));
  const forms = {
    edit: kindOf(document).editHref(document.id),
    request_advance: `/advances/new?trip=${document.id}` as const,
    claim_expenses: `/claims/new?trip=${document.id}` as const,
  };
  const failed = failure?.version === document.version ? failure : undefined;
  const [more, inBar] = partition(offered, (action) => !wide && offered.length > 2 && UNDER_MORE.includes(action));

  function openForm(action: keyof typeof forms) {
    setShowsMore(false);
    router.push(forms[action]);
  }

  function buttonFor(action: BarAction) {
    const { variant } = ACTION_TABLE[action];
    const button = {
      variant,
      label: t(action === 'approve' && onNext ? 'documents.actions.andNext' : `documents.actions.${action}.label`),
      loading: running === action,
      disabled: running !== undefined && running !== action,
      className: variant === 'primary' ? 'grow-4 wide:grow-0 wide:px-8' : 'grow wide:grow-0 wide:px-5',
    };
    return action === 'edit' || action === 'claim_expenses' || action === 'request_advance' ? (
      <Button key={action} {...button} onPress={() => openForm(action)} />
    ) : (
      <Fragment key={action}>
        {variant === 'primary' && <AskButton document={document} />}
        <ActionButton {...{ action, document, button, perform }} onFail={setFailure} />
      </Fragment>
    );
  }

  return (
    <View className="flex-1 gap-2.5">
      {failed && (
        <Banner
          tone="danger"
          action={isPassing(failed.error) ? { label: t('common.retry'), onPress: failed.retry } : undefined}
        >
          {errorText(failed.error)}
        </Banner>
      )}
      {unsent && <Note icon="cloud-off">{t('documents.actions.unsent')}</Note>}
      {!failed && !unsent && !online && (
        <Banner tone="warning" icon="wifi-off">
          {t('errors.offline')}
        </Banner>
      )}
      <View className="flex-row flex-wrap justify-end gap-2.5">
        {document.actions.includes('approve') && <KeyHint />}
        {more.length > 0 && (
          <Button
            variant="secondary"
            label={t('common.more')}
            className="grow"
            loading={more.some((action) => action === running)}
            onPress={() => setShowsMore(true)}
          />
        )}
        {inBar.map(buttonFor)}
      </View>
      <Sheet open={showsMore} onClose={() => setShowsMore(false)} title={document.title}>
        {[...more].reverse().map(buttonFor)}
      </Sheet>
    </View>
  );
}
