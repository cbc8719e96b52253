import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from './tones';

interface InfoRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  text: string;
}

/** A titled paragraph in a RowGroup, for explanations that are too long for a Row. */
export function InfoRow({ icon, tone, title, text }: InfoRowProps): ReactElement {
  return (
    <View className="flex-row gap-3 p-4">
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1 gap-1">
        <Text variant="label">{title}</Text>
        <Text color="secondary">{text}</Text>
      </View>
    </View>
  );
}
