import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { SHADOWS } from '../../src/shared/theme/tokens';
import { IconButton } from '../../src/shared/ui/IconButton';
import { Text } from '../../src/shared/ui/Text';
import { Touchable } from '../../src/shared/ui/Touchable';
import { dismissPush, openPush, useVisiblePush } from './fakePushService';

const BANNER_DURATION_MS = 8_000;

export function PushBanner(): ReactElement | null {
  const push = useVisiblePush();

  useEffect(() => {
    if (!push) return;
    const timer = setTimeout(dismissPush, BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [push]);

  if (!push) return null;
  return (
    <View
      className="absolute w-11/12 max-w-content flex-row items-center self-center rounded-2xl bg-inverse"
      style={[SHADOWS.floating, { top: (initialWindowMetrics?.insets.top ?? 0) + 8 }]}
    >
      <Touchable role="button" testID="push-banner" className="flex-1 px-4 py-3" onPress={() => openPush(push)}>
        <Text variant="label" color="on-inverse" numberOfLines={1}>
          {push.title}
        </Text>
        <Text color="inverse-caption" numberOfLines={2}>
          {push.body}
        </Text>
      </Touchable>
      <IconButton icon="close" color="on-inverse" label="Dismiss notification" onPress={dismissPush} />
    </View>
  );
}
