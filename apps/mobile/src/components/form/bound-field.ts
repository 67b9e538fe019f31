import { type AnyFieldApi, createFormHookContexts, useStore } from '@tanstack/react-form';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type Control, useReveal } from '@/components/ui';

export const { fieldContext, formContext, useFieldContext, useFormContext } = createFormHookContexts();

/** How to bring each mounted field into view, by form and then by name. */
const reveals = new Map<string, () => void>();

const addressOf = (formId: string, name: string) => `${formId} ${name}`;

/** Focuses a field and scrolls to it. False when no such field is on the screen. */
export function revealField(formId: string, name: string) {
  const reveal = reveals.get(addressOf(formId, name));
  reveal?.();
  return reveal !== undefined;
}

function firstMessage({ meta }: AnyFieldApi['state']): string | undefined {
  const [first]: (string | { message: string } | undefined)[] = meta.errors;
  return typeof first === 'object' ? first.message : first;
}

/** Binds a control to the enclosing `form.AppField`. Give `ref` to whatever should take the focus on an error. */
export function useBoundField<Value, Target extends Control>() {
  const { t } = useTranslation();
  const field = useFieldContext<Value>();
  const value = useStore(field.store, (state) => state.value);
  const message = useStore(field.store, firstMessage);
  const ref = useRef<Target>(null);
  const reveal = useReveal();
  const address = addressOf(field.form.formId, field.name);

  useEffect(() => {
    reveals.set(address, () => ref.current && reveal(ref.current));
    return () => void reveals.delete(address);
  }, [address, reveal]);

  // A schema's message may be a translation key. Any other text stands as it is.
  const error = message && t(message, { defaultValue: message, nsSeparator: false });
  return { value, onChange: (next: Value) => field.handleChange(next), error, ref };
}
