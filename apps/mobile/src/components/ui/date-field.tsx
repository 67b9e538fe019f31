import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type View } from 'react-native';
import { calendarDate, today, useFormat } from '@/lib/format';
import { Button } from './button';
import { type FieldProps, SelectField } from './field';
import { Sheet } from './sheet';
import { useColor } from './theme';

/** Every date here is a calendar date such as "2027-01-06", and an empty text is none. */
export type DateFieldProps = FieldProps & {
  value: string;
  onChange: (date: string) => void;
  min?: string;
  max?: string;
  placeholder?: string;
  disabled?: boolean;
  ref?: Ref<View>;
};

export function DateField({ value, onChange, min, max, ...field }: DateFieldProps) {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const accent = useColor('accent');
  const [open, setOpen] = useState(false);
  const shown = value || min || today();

  function choose(date: string) {
    setOpen(false);
    onChange(date);
  }

  // The pickers work in the phone's own zone, and so do `parseISO` and `calendarDate`.
  const calendar = {
    value: parseISO(shown),
    minimumDate: min ? parseISO(min) : undefined,
    maximumDate: max ? parseISO(max) : undefined,
  };

  function show() {
    if (Platform.OS !== 'android') return setOpen(true);
    DateTimePickerAndroid.open({
      ...calendar,
      mode: 'date',
      onValueChange: (_event, date) => choose(calendarDate(date)),
    });
  }

  return (
    <>
      <SelectField {...field} icon="calendar" value={value && format.date(value)} onPress={show} />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={field.label}
        footer={<Button label={t('common.done')} onPress={() => choose(shown)} className="flex-1" />}
      >
        <DateTimePicker
          {...calendar}
          mode="date"
          display="inline"
          // Turning the month wheel changes the value too, so a change does not close the sheet.
          onValueChange={(_event, date) => onChange(calendarDate(date))}
          locale={i18n.language}
          accentColor={accent}
          style={{ alignSelf: 'center' }}
        />
      </Sheet>
    </>
  );
}
