import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

type Question = {
  title: string;
  message?: string;
  /** Names what will happen, such as "Pay ¥720.00". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
};

const useQuestion = create<{ asked?: Question & { resolve: (confirmed: boolean) => void } }>(() => ({}));

function answer(confirmed: boolean) {
  useQuestion.getState().asked?.resolve(confirmed);
  useQuestion.setState({ asked: undefined });
}

/** Asks before what cannot be undone. Closing the dialog in any other way is a no. */
export function confirm(question: Question) {
  answer(false);
  return new Promise<boolean>((resolve) => useQuestion.setState({ asked: { ...question, resolve } }));
}

export function ConfirmHost() {
  const { t } = useTranslation();
  const { asked } = useQuestion();
  if (!asked) return null;
  const { title, message, confirmLabel, cancelLabel = t('common.cancel'), danger } = asked;
  return (
    <Sheet
      open
      title={title}
      onClose={() => answer(false)}
      footer={
        <>
          <Button variant="secondary" label={cancelLabel} onPress={() => answer(false)} className="shrink grow" />
          <Button
            variant={danger ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => answer(true)}
            className="shrink grow"
          />
        </>
      }
    >
      {message ? <Text tone="muted">{message}</Text> : null}
    </Sheet>
  );
}
