import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { mergeClassNames } from './mergeClassNames';
import { TONES, type Tone } from './tones';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: 'small' | 'medium';
  isRound?: boolean;
}

export function IconTile({ icon, tone = 'neutral', size = 'small', isRound }: IconTileProps): ReactElement {
  const { fillClassName, color } = TONES[tone];
  const sizeClassName = size === 'small' ? 'h-10 w-10 rounded-xl' : 'h-[42px] w-[42px] rounded-[14px]';

  return (
    <View
      className={mergeClassNames(
        'items-center justify-center',
        fillClassName,
        sizeClassName,
        isRound && 'rounded-full',
      )}
    >
      <Icon name={icon} color={color} />
    </View>
  );
}
