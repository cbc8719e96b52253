import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  trailing?: ReactNode;
}

/** A label with its value. A value that does not fit beside the label moves below it and is never truncated. */
export function ValueRow({ label, value, trailing }: ValueRowProps): ReactElement {
  return (
    <View className="min-h-11 flex-row items-center gap-3 px-4 py-2">
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="caption">{label}</Text>
        {/* On Android selectable text consumes the tap of an enclosing control. */}
        <Text variant="label" selectable={!trailing} className="shrink">
          {value}
        </Text>
      </View>
      {trailing}
    </View>
  );
}
