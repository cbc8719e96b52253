import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface StatusPillProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function StatusPill({ label, tone, icon }: StatusPillProps): ReactElement {
  const { fillClassName, color } = TONES[tone];

  return (
    <View className={clsx('max-w-full flex-row items-center gap-1 rounded-full px-[9px] py-1', fillClassName)}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="badge" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
