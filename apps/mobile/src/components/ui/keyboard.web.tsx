import { ScrollView } from 'react-native';
import type { Control, ScrollAreaProps } from './keyboard';

// A browser makes room for its keyboard, and scrolls to whatever takes the focus.

export { View as AboveKeyboard } from 'react-native';

export function ScrollArea({ children }: ScrollAreaProps) {
  return <ScrollView contentContainerClassName="grow">{children}</ScrollView>;
}

export const KeyboardRoom = () => null;

export const useReveal = () => (control: Control) => control.focus();
