import { Pressable } from 'react-native';
import { Icon } from './icon';
import { Row, type RowProps } from './row';
import { pressOnSpace } from './space-key';
import { Switch } from './switch';

type ChoiceProps = Omit<RowProps, 'onPress' | 'role'> & { checked: boolean; onChange: (checked: boolean) => unknown };

const MARKS = {
  checkbox: { on: 'square-check', off: 'square' },
  radio: { on: 'circle-check', off: 'circle' },
} as const;

function ChoiceRow({ role, checked, onChange, leading, ...row }: ChoiceProps & { role: keyof typeof MARKS }) {
  return (
    <Row
      role={role}
      aria-checked={checked}
      onPress={() => onChange(role === 'radio' || !checked)}
      leading={
        <>
          <Icon name={MARKS[role][checked ? 'on' : 'off']} tone={checked ? 'accent' : 'muted'} size={22} />
          {leading}
        </>
      }
      {...row}
    />
  );
}

/** For a `Row`'s `control`. */
export function Checkbox({ label, checked, onChange }: Pick<ChoiceProps, 'checked' | 'onChange'> & { label: string }) {
  const toggle = () => onChange(!checked);
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={toggle}
      {...pressOnSpace(toggle)}
      className="w-12 items-center justify-center self-stretch active:bg-rule web:-outline-offset-2"
    >
      <Icon name={MARKS.checkbox[checked ? 'on' : 'off']} tone={checked ? 'accent' : 'muted'} size={22} />
    </Pressable>
  );
}

export const CheckboxRow = (props: ChoiceProps) => <ChoiceRow role="checkbox" {...props} />;

export const RadioRow = (props: ChoiceProps) => <ChoiceRow role="radio" {...props} />;

export function SwitchRow({ checked, onChange, ...row }: ChoiceProps & { title: string }) {
  return (
    <Row
      {...row}
      trailing={<Switch label={row.title} checked={checked} onChange={onChange} disabled={row.disabled} />}
    />
  );
}
