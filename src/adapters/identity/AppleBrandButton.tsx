import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { IdentityButtonProps } from '../../services/identityService';
import { Text } from '../../shared/ui/Text';
import { Touchable } from '../../shared/ui/Touchable';

/** Apple ships a native button for iOS only. Its guidelines allow this one in black or white. */
export function AppleBrandButton({ label, colorScheme, onPress }: IdentityButtonProps): ReactElement {
  const isDark = colorScheme === 'dark';
  const color = isDark ? 'black' : 'white';
  return (
    <Touchable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`min-h-14 flex-row items-center justify-center gap-2 rounded-2xl px-4 ${isDark ? 'bg-white' : 'bg-black'}`}
    >
      <Ionicons name="logo-apple" size={20} color={color} aria-hidden />
      <Text variant="subheading" style={{ color }}>
        {label}
      </Text>
    </Touchable>
  );
}
