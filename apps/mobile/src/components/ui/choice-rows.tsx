import { Icon } from './icon';
import { Row, type RowProps } from './row';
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
