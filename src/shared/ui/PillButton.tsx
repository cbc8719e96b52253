import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PillButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isLoading?: boolean;
  'aria-label'?: string;
}

/** A secondary action in a header bar. */
export function PillButton({ icon, label, onPress, isLoading = false, ...props }: PillButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={props['aria-label'] ?? label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      className="justify-center"
    >
      <View className="min-h-9 flex-row items-center gap-1.5 rounded-full bg-muted px-3">
        {isLoading ? <Spinner color="secondary" /> : <Icon name={icon} size={16} />}
        <Text variant="caption" weight="semibold" color="secondary">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
