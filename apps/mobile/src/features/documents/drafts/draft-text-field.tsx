import { useState } from 'react';
import { TextField, type TextFieldProps } from '@/components/ui';

/** Returns false for a text that it could not save, which then stays in the field. */
type Save = (text: string) => unknown;

/** The server tidies what is saved, which must not happen under the cursor. */
export function useDraftText(saved: string, save: Save) {
  const [typing, setTyping] = useState<{ text: string; isSaved: boolean }>();
  return {
    value: typing?.text ?? saved,
    onChangeText: (text: string) => setTyping({ text, isSaved: save(text) !== false }),
    onBlur: () => typing?.isSaved && setTyping(undefined),
  };
}

export function DraftTextField({ value = '', onChangeText, ...field }: TextFieldProps & { onChangeText: Save }) {
  return <TextField {...field} {...useDraftText(value, onChangeText)} />;
}
