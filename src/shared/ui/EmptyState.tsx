import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  description?: string;
  /** The next step, shown at the bottom of the card. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone = 'tint', title, description, children }: EmptyStateProps): ReactElement {
  const { fillClassName, color } = TONES[tone];

  return (
    <Card variant="panel" className="grow p-4">
      <View className="grow items-center justify-center gap-2 px-2 py-8">
        <View className={clsx('mb-3 h-24 w-24 items-center justify-center rounded-full', fillClassName)}>
          <Icon name={icon} size={48} color={tone === 'tint' ? 'link' : color} />
        </View>
        <Text role="heading" variant="heading" className="max-w-full text-center">
          {title}
        </Text>
        {description ? (
          <Text color="secondary" className="max-w-full text-center">
            {description}
          </Text>
        ) : null}
      </View>
      {children ? <View className="gap-3">{children}</View> : null}
    </Card>
  );
}
