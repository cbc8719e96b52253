import type { ReactElement } from 'react';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldMessageProps {
  error?: string;
  warning?: string;
  hint?: string;
}

/** The line under a field: its error, otherwise its warning, otherwise its hint. */
export function FieldMessage({ error, warning, hint }: FieldMessageProps): ReactElement | null {
  const alertText = error || warning;
  useAnnouncement(alertText);

  if (alertText) {
    return (
      <Text role="alert" variant="caption" weight="medium" color={error ? 'on-danger' : 'on-warning'}>
        {alertText}
      </Text>
    );
  }
  return hint ? <Text variant="caption">{hint}</Text> : null;
}
