import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, View } from 'react-native';
import type { DatePickerProps } from '../services/datePicker';
import { Button } from '../shared/ui/Button';
import { Text } from '../shared/ui/Text';

interface DatePickerDialogProps extends PropsWithChildren<DatePickerProps> {
  /** The date that the confirm button submits. Null disables the button. */
  date: string | null;
}

/** The dialog around a calendar that has no buttons of its own. */
export function DatePickerDialog({ date, ...props }: DatePickerDialogProps): ReactElement {
  return (
    <Modal transparent animationType="fade" aria-label={props.title} onRequestClose={props.onCancel}>
      <View className="flex-1 justify-center bg-black/40 p-3">
        <View className="w-full max-w-content gap-3 self-center rounded-3xl bg-surface p-4">
          <Text role="heading" variant="heading">
            {props.title}
          </Text>
          {props.children}
          <View className="flex-row gap-3">
            <Button className="flex-1" variant="muted" label={props.cancelLabel} onPress={props.onCancel} />
            <Button
              className="flex-1"
              label={props.confirmLabel}
              disabled={date === null}
              onPress={() => date && props.onConfirm(date)}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}
