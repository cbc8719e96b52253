import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps } from '../services/datePicker';
import { useColors } from '../shared/theme/useColors';
import { DatePickerDialog } from './DatePickerDialog';

// The native pickers work in the phone's time zone, and so do parseISO and formatISO.
function formatIsoDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

function getDateRange({ minimumDate, maximumDate }: DatePickerProps) {
  return {
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? parseISO(maximumDate) : undefined,
  };
}

function IosDatePicker(props: DatePickerProps): ReactElement {
  const [date, setDate] = useState(props.value);
  const colors = useColors();
  return (
    <DatePickerDialog {...props} date={date}>
      <DateTimePicker
        mode="date"
        display="inline"
        locale={props.language}
        accentColor={colors.link}
        value={parseISO(date)}
        onValueChange={(_event, selectedDate) => setDate(formatIsoDate(selectedDate))}
        {...getDateRange(props)}
      />
    </DatePickerDialog>
  );
}

/** The library advises its imperative API on Android, where the picker is a system dialog. */
function AndroidDatePicker(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseISO(props.value),
      positiveButton: { label: props.confirmLabel },
      negativeButton: { label: props.cancelLabel },
      onValueChange: (_event, selectedDate) => props.onConfirm(formatIsoDate(selectedDate)),
      onDismiss: props.onCancel,
      ...getDateRange(props),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

export function DeviceDatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'ios' ? <IosDatePicker {...props} /> : <AndroidDatePicker {...props} />;
}
