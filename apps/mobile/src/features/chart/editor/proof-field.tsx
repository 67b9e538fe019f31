import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput } from 'react-native';
import { useBoundField } from '@/components/form';
import { PickerField, SideBySide, TextField } from '@/components/ui';

const THRESHOLDS = { never: null, always: '0', above: '' };
type Rule = keyof typeof THRESHOLDS;
const RULES = Object.keys(THRESHOLDS) as Rule[];

export function ruleOf(threshold: string | null): Rule {
  if (threshold === null) return 'never';
  return parseFloat(threshold) === 0 ? 'always' : 'above';
}

/** When a receipt or an invoice number is required. */
export function ProofField({ name }: { name: 'receiptAbove' | 'invoiceNoAbove' }) {
  const { t } = useTranslation();
  const { value, onChange, ...field } = useBoundField<string | null, TextInput>();
  // Kept apart from the value, or typing 0.50 would turn into "Always" at its first digit.
  const [rule, setRule] = useState(ruleOf(value));
  return (
    <SideBySide>
      <PickerField
        label={t(`chart.settings.${name}`)}
        options={RULES.map((option) => ({ value: option, label: t(`chart.proof.${option}`) }))}
        value={rule}
        onChange={(chosen) => {
          if (chosen !== rule) onChange(THRESHOLDS[chosen as Rule]);
          setRule(chosen as Rule);
        }}
        className="flex-1"
      />
      {rule === 'above' && (
        <TextField
          {...field}
          label={t('lines.amount')}
          aria-label={t(`chart.proof.${name}`)}
          value={value ?? ''}
          onChangeText={onChange}
          inputMode="decimal"
          className="flex-1"
        />
      )}
    </SideBySide>
  );
}
