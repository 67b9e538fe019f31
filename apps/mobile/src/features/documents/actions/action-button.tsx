import type { DocumentDetail, PaymentInput, RepaymentInput } from '@defray/core';
import { type ComponentProps, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, confirm } from '@/components/ui';
import { RepaymentSheet } from '@/features/advances/repayment-sheet';
import { PaySheet } from '@/features/payments/pay-sheet';
import { useFormat } from '@/lib/format';
import { useKeys } from '@/lib/keys';
import { useChange } from '@/lib/query';
import { ACTION_TABLE, type ActionWith, asks } from './action-table';
import { ReasonSheet } from './reason-sheet';

type SentAction = ActionWith<{ route: string }>;

/** An approval cannot be undone, so its key needs Shift. */
const KEYS: Partial<Record<SentAction, string>> = { approve: 'A', reject: 'r' };

/** Runs `send` as the bar's one action. It throws whatever the user could put right or try again. */
export type Perform = (action: SentAction, seen: DocumentDetail, send: () => Promise<unknown>) => Promise<void>;

export type Failure = { error: unknown; version: number; retry: () => unknown };

type ActionButtonProps = {
  action: SentAction;
  document: DocumentDetail;
  button: Omit<ComponentProps<typeof Button>, 'onPress'>;
  perform: Perform;
  /** For an action with no sheet of its own to show the failure in. */
  onFail: (failure: Failure) => void;
};

/** Asks for what its action needs, then sends it with the version that was on the screen when it was pressed. */
export function ActionButton({ action, document, button, perform, onFail }: ActionButtonProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const change = useChange(ACTION_TABLE[action].route);
  const [asked, setAsked] = useState<DocumentDetail>();
  // At the same version the live copy is the better one: a copy from the device's cache has a masked account.
  const seen = asked && asked.version !== document.version ? asked : document;
  const close = () => setAsked(undefined);

  async function send(answers?: { comment: string } | PaymentInput | RepaymentInput) {
    const params = { id: seen.id };
    const request = action === 'delete' ? { params } : { params, body: { ...answers, version: seen.version } };
    await perform(action, seen, () => change.mutateAsync(request));
  }

  const sendAtOnce = (): Promise<void> =>
    send().catch((error: unknown) => onFail({ error, version: seen.version, retry: sendAtOnce }));

  async function press() {
    if (asks(action, 'reason') || asks(action, 'payment') || asks(action, 'repayment')) return setAsked(document);
    const agreed =
      !asks(action, 'consent') ||
      (await confirm({
        title: t(`documents.actions.${action}.title`, { amount: format.money(document.amount) }),
        message:
          action === 'delete' || action === 'discard'
            ? t(`documents.actions.${action}.effect`, { context: document.kind })
            : t(`documents.actions.${action}.effect`),
        cancelLabel: action === 'cancel' ? t('documents.actions.cancel.keep') : undefined,
        confirmLabel: button.label,
        danger: button.variant === 'danger',
      }));
    if (agreed) await sendAtOnce();
  }

  const key = KEYS[action];
  useKeys(key && !button.loading && !button.disabled ? { [key]: press } : {});

  return (
    <>
      <Button {...button} onPress={press} />
      {asked && asks(action, 'reason') && <ReasonSheet action={action} document={seen} send={send} onClose={close} />}
      {asked && asks(action, 'payment') && <PaySheet document={seen} send={send} onClose={close} />}
      {asked && asks(action, 'repayment') && seen.kind === 'advance' && (
        <RepaymentSheet advance={seen} send={send} onClose={close} />
      )}
    </>
  );
}
