import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { mergeClassNames } from './mergeClassNames';

const PULSE_DURATION_MS = 600;

/** A pulsing placeholder; className sets its size. Reanimated skips the pulse under reduced motion. */
export function Skeleton({ className }: { className: string }): ReactElement {
  const opacity = useSharedValue(1);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <View className={mergeClassNames('overflow-hidden rounded-lg', className)}>
      <Animated.View style={[{ flex: 1 }, style]}>
        <View className="flex-1 bg-skeleton" />
      </Animated.View>
    </View>
  );
}
