import type { ReactElement } from 'react';
import type { ColorToken } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  size?: number;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, size = 24, disabled }: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={() => onPress()} className="items-center justify-center">
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}
