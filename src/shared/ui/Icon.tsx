import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { ColorToken } from '../theme/tokens';
import { useColors } from '../theme/useColors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Hidden from screen readers: the surrounding control or text carries the meaning. */
export function Icon({ name, size = 20, color = 'secondary' }: IconProps): ReactElement {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
