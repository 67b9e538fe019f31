import type { Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { cn } from 'tailwind-variants';
import { SheetAwareInput } from './sheet';
import { useColor } from './theme';

export type InputProps = TextInputProps & { 'aria-label': string; ref?: Ref<TextInput> };

/** A text input with no outline, for a control that draws its own, such as a large amount. It works in a sheet too. */
export function Input({ className, ...props }: InputProps) {
  return (
    <SheetAwareInput
      placeholderTextColor={useColor('muted')}
      cursorColor={useColor('ink')}
      className={cn('min-w-0 p-0 text-[1rem] font-normal text-ink web:outline-none', className)}
      {...props}
    />
  );
}
