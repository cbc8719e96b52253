import type { ReactElement } from 'react';
import { Text } from './Text';

export function SectionLabel({ label }: { label: string }): ReactElement {
  return (
    <Text role="heading" variant="section" className="px-1 pt-2">
      {label}
    </Text>
  );
}
