import { useState } from 'react';
import { TextField, type TextFieldProps } from '@/components/ui';

type DraftTextFieldProps = Omit<TextFieldProps, 'onChangeText'> & {
  /** Returns false for a text that it could not save, which then stays in the field. */
  onChangeText: (text: string) => unknown;
};

/** The server tidies what is saved, which must not happen under the cursor. */
export function DraftTextField({ value, onChangeText, ...field }: DraftTextFieldProps) {
  const [typing, setTyping] = useState<{ text: string; isSaved: boolean }>();
  return (
    <TextField
      {...field}
      value={typing?.text ?? value}
      onChangeText={(text) => setTyping({ text, isSaved: onChangeText(text) !== false })}
      onBlur={() => typing?.isSaved && setTyping(undefined)}
    />
  );
}
