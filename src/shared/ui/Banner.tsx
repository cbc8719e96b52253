import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';
import { Touchable } from './Touchable';

interface BannerProps {
  tone: Tone | 'offline';
  icon: IconName;
  title?: string;
  message: string;
  /** Makes the whole banner a button. */
  action?: { label: string; onPress: () => void };
}

function OfflineStrip({ icon, message }: Pick<BannerProps, 'icon' | 'message'>): ReactElement {
  return (
    <View className="min-h-10 flex-row items-center justify-center gap-2 rounded-xl bg-offline px-3 py-2">
      <Icon name={icon} size={18} color="on-primary" />
      <Text variant="label" color="on-primary" className="shrink">
        {message}
      </Text>
    </View>
  );
}

export function Banner({ tone, icon, title, message, action }: BannerProps): ReactElement {
  if (tone === 'offline') return <OfflineStrip icon={icon} message={message} />;

  const { fillClassName, color } = TONES[tone];
  const className = clsx('min-h-9 flex-row gap-2.5 rounded-xl px-3 py-2.5', fillClassName, !title && 'items-center');
  const actionLabel = action && (
    <View className={clsx('flex-row items-center gap-1', title && 'pt-1')}>
      <Text variant="caption" weight="bold" color={color}>
        {action.label}
      </Text>
      <Icon name="chevron-forward" size={14} color={color} />
    </View>
  );
  const content = (
    <>
      <Icon name={icon} size={18} color={color} />
      <View className="flex-1 gap-0.5">
        {title ? (
          <Text variant="label" color={tone === 'neutral' ? 'foreground' : color}>
            {title}
          </Text>
        ) : null}
        <Text
          variant={title ? 'compact' : 'caption'}
          weight={title ? 'regular' : 'medium'}
          color={title ? 'foreground' : color}
        >
          {message}
        </Text>
        {title ? actionLabel : null}
      </View>
      {title ? null : actionLabel}
    </>
  );

  if (!action) return <View className={className}>{content}</View>;
  return (
    <Touchable onPress={() => action.onPress()} className={className}>
      {content}
    </Touchable>
  );
}
