import { clsx } from 'clsx';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DatePicker, DatePickerProps } from '../../services/datePicker';
import { formatDate } from '../format/dates';
import { FieldMessage } from './FieldMessage';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DateFieldProps extends Pick<DatePickerProps, 'value' | 'minimumDate' | 'maximumDate'> {
  DatePicker: DatePicker;
  label: string;
  error?: string;
  onChange: (date: string) => void;
}

export function DateField({ DatePicker, label, error, onChange, ...dates }: DateFieldProps): ReactElement {
  const { t, i18n } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateText = formatDate(dates.value);

  function confirmDate(date: string): void {
    setIsPickerOpen(false);
    onChange(date);
  }

  return (
    <View className="gap-1.5">
      <Text variant="caption" weight="medium" color="secondary" aria-hidden>
        {label}
      </Text>
      <Touchable
        aria-label={`${label}, ${dateText}`}
        onPress={() => setIsPickerOpen(true)}
        className={clsx(
          'min-h-[52px] flex-row items-center justify-between gap-2 rounded-xl border bg-background px-4',
          error ? 'border-destructive' : 'border-border-strong',
        )}
      >
        <Text variant="bodyLarge">{dateText}</Text>
        <Icon name="calendar-outline" size={18} color="link" />
      </Touchable>
      <FieldMessage error={error} />
      {isPickerOpen && (
        <DatePicker
          {...dates}
          title={label}
          language={i18n.language}
          confirmLabel={t('actions.done')}
          cancelLabel={t('actions.cancel')}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
