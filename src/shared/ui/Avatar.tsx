import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface AvatarProps {
  name: string;
  tone?: Tone;
  shape?: 'circle' | 'square';
  size?: number;
}

/** Returns the initials of the first two words, ignoring abbreviated legal forms such as "s.r.o.". */
function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = name.trim().split(/\s+/);
  const secondWord = otherWords.find((word) => !word.includes('.') && word.length > 1) ?? '';
  return [firstWord, secondWord].map((word) => /[\p{L}\d]/u.exec(word)?.[0].toUpperCase() ?? '').join('');
}

export function Avatar({ name, tone = 'neutral', shape = 'circle', size = 40 }: AvatarProps): ReactElement {
  const { fillClassName, color } = TONES[tone];

  return (
    <View
      aria-hidden
      style={{ width: size, height: size }}
      className={clsx(
        'items-center justify-center',
        fillClassName,
        shape === 'circle' ? 'rounded-full' : 'rounded-tile',
      )}
    >
      <Text variant={size > 48 ? 'heading' : 'label'} weight="bold" color={color} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
