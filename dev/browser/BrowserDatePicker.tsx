import { type ReactElement, useState } from 'react';
import { DatePickerDialog } from '../../src/adapters/DatePickerDialog';
import type { DatePickerProps } from '../../src/services/datePicker';

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  const [date, setDate] = useState(props.value);
  const [isValid, setIsValid] = useState(true);
  return (
    <DatePickerDialog {...props} date={isValid ? date : null}>
      <input
        type="date"
        required
        aria-label={props.title}
        value={date}
        min={props.minimumDate}
        max={props.maximumDate}
        onChange={({ target }) => {
          setDate(target.value);
          setIsValid(target.validity.valid);
        }}
        style={{ height: 48, padding: '0 16px', fontSize: 16, border: '1px solid', borderRadius: 12 }}
      />
    </DatePickerDialog>
  );
}
