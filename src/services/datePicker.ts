import type { ComponentType } from 'react';

/** All dates have the form YYYY-MM-DD. */
export interface DatePickerProps {
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  language: string;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm: (date: string) => void;
  onCancel: () => void;
}

/** A modal calendar that is open for as long as it is mounted. */
export type DatePicker = ComponentType<DatePickerProps>;
