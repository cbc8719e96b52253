import { clsx } from 'clsx';
import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { SectionLabel } from './SectionLabel';

interface RowGroupProps {
  label?: string;
  children: ReactNode;
}

/** A card with a divider between its direct children. */
export function RowGroup({ label, children }: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View className="gap-2">
      {label !== undefined && <SectionLabel label={label} />}
      <Card>
        {rows.map((row, index) => (
          <View key={row.key} className={clsx(index > 0 && 'border-t border-divider')}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}
