import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FilterChipProps {
  label: string;
  count?: number;
  isSelected: boolean;
  onPress: () => void;
}

/** One of several exclusive options. The parent has role="radiogroup". */
export function FilterChip({ label, count, isSelected, onPress }: FilterChipProps): ReactElement {
  const color = isSelected ? 'on-primary' : 'secondary';

  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={() => onPress()} className="grow justify-center">
      <View
        className={clsx(
          'min-h-9 flex-row items-center justify-center gap-1 rounded-full border px-2',
          isSelected ? 'border-primary bg-primary' : 'border-border bg-surface',
        )}
      >
        <Text variant="compact" weight="semibold" color={color}>
          {label}
        </Text>
        {count !== undefined && count > 0 && (
          <Text variant="caption" weight="semibold" color={color}>
            {count}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
