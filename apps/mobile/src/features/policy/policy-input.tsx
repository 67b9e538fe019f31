import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Chip, ChipRow, Input } from '@/components/ui';
import { toggleMark, type LineMark } from './line-marks';

const TOOLS = [
  ['heading', 'heading'],
  ['bullets', 'list'],
  ['numbers', 'list-ordered'],
] as const;

/** The policy's text, with buttons for the marks that make headings and lists. */
export function PolicyInput({ value, onChange }: { value: string; onChange: (text: string) => void }) {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  const selection = useRef({ start: value.length, end: value.length });
  // Set only from a button until the next keystroke, since a caret that is always set fights the keyboard.
  const [placed, setPlaced] = useState<typeof selection.current>();

  function apply(mark: LineMark) {
    const { text, caret } = toggleMark(value, selection.current, mark);
    selection.current = { start: caret, end: caret };
    onChange(text);
    setPlaced(selection.current);
    input.current?.focus();
  }

  return (
    <>
      <ChipRow>
        {TOOLS.map(([mark, icon]) => (
          <Chip key={mark} icon={icon} label={t(`policy.marks.${mark}`)} onPress={() => apply(mark)} />
        ))}
      </ChipRow>
      <Input
        ref={input}
        multiline
        aria-label={t('policy.text')}
        placeholder={t('policy.example')}
        textAlignVertical="top"
        value={value}
        selection={placed}
        onChangeText={(text) => {
          setPlaced(undefined);
          onChange(text);
        }}
        onSelectionChange={({ nativeEvent }) => void (selection.current = nativeEvent.selection)}
        className="h-72 grow rounded-field border border-edge p-3 leading-[1.5rem] focus:border-ink web:resize-none"
      />
    </>
  );
}
