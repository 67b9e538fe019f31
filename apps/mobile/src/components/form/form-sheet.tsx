import { useStore } from '@tanstack/react-form';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { z } from 'zod';
import { Banner, Button, confirm, Sheet, toast } from '@/components/ui';
import { isPassing } from '@/lib/api';
import { refuse, useForm, useRefusalReason } from '.';

type SheetFormOptions<Values, Output> = {
  schema: z.ZodType<Output, Values>;
  defaultValues: NoInfer<Values>;
  send: (output: Output) => Promise<unknown>;
  /** The toast after `send` has succeeded. */
  sent?: string;
  onClose: () => void;
};

/** A form in a sheet that closes once the server has said yes, and otherwise says why not. */
export function useSheetForm<Values, Output>({ send, sent, onClose, ...options }: SheetFormOptions<Values, Output>) {
  const reasonOf = useRefusalReason();
  const [unanswered, setUnanswered] = useState<{ message: string; retry: () => unknown }>();

  async function attempt(change: () => Promise<unknown>, message?: string) {
    setUnanswered(undefined);
    try {
      await change();
      onClose();
      if (message) toast(message);
    } catch (error) {
      if (isPassing(error)) setUnanswered({ ...reasonOf(error), retry: () => attempt(change, message) });
      else refuse(form, reasonOf(error));
    }
  }

  const form = useForm({
    ...options,
    onSubmit: (output): Promise<void> => attempt(() => send(output), sent),
    // Retry repeats what was sent, so it goes as soon as the form says something else.
    onChange: () => setUnanswered(undefined),
  });
  const edited = useStore(form.store, (state) => !state.isDefaultValue);
  return { form, attempt, unanswered, edited, onClose };
}

type ButtonProps = ComponentProps<typeof Button>;
type SheetForm = ReturnType<typeof useSheetForm>;

type FormSheetProps = Pick<SheetForm, 'unanswered' | 'edited' | 'onClose'> & {
  form: Pick<SheetForm['form'], 'AppForm' | 'Submit' | 'Refusal'>;
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** "Save", when left out. */
  submit?: Pick<ButtonProps, 'label' | 'variant'>;
  /** A button beside it, such as Remove. */
  other?: ButtonProps;
  children: ReactNode;
};

/** Takes what `useSheetForm` returns. */
export function FormSheet(props: FormSheetProps) {
  const { form, unanswered, edited, onClose, title, subtitle, actions, submit, other, children } = props;
  const { t } = useTranslation();

  async function leave() {
    const question = {
      title: t('form.discardQuestion'),
      confirmLabel: t('form.discard'),
      cancelLabel: t('form.keepEditing'),
      danger: true,
    };
    if (!edited || (await confirm(question))) onClose();
  }

  return (
    <Sheet
      open
      onClose={leave}
      held={edited}
      title={title}
      subtitle={subtitle}
      actions={actions}
      footer={
        <form.AppForm>
          <View className="flex-1 gap-2.5">
            <form.Refusal />
            {unanswered && (
              <Banner tone="danger" action={{ label: t('common.retry'), onPress: unanswered.retry }}>
                {unanswered.message}
              </Banner>
            )}
            <View className="flex-row gap-2.5">
              {other && <Button variant="secondary" {...other} />}
              <form.Submit label={t('common.save')} {...submit} className="flex-1" />
            </View>
          </View>
        </form.AppForm>
      }
    >
      {children}
    </Sheet>
  );
}
