import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  FadeInDown,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { SHADOWS } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { hideToast, type ToastData } from './toastStore';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const ENTERING = FadeInDown.duration(150);
const ICONS = {
  success: { name: 'checkmark-circle', color: 'inverse-success' },
  error: { name: 'alert-circle', color: 'inverse-danger' },
  info: { name: 'information-circle', color: 'inverse-caption' },
} as const;

function CountdownBar({ durationMs }: { durationMs: number }): ReactElement {
  const remainingRatio = useSharedValue(1);
  const style = useAnimatedStyle(() => ({ transform: [{ scaleX: remainingRatio.get() }] }));

  useEffect(() => {
    remainingRatio.set(withTiming(0, { duration: durationMs, easing: Easing.linear }));
  }, [remainingRatio, durationMs]);

  return (
    <Animated.View style={[{ position: 'absolute', left: 0, right: 0, bottom: 0, transformOrigin: 'left' }, style]}>
      <View className="h-[3px] bg-primary" />
    </Animated.View>
  );
}

export function Toast({ toast }: { toast: ToastData }): ReactElement {
  const { id, message, tone = 'info', action, durationMs } = toast;
  const isMotionReduced = useReducedMotion();
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(() => hideToast(id), durationMs);
    return () => clearTimeout(timer);
  }, [id, durationMs]);

  return (
    <Animated.View entering={ENTERING} style={[SHADOWS.floating, { borderRadius: 16 }]}>
      <View
        role="status"
        className="min-h-[52px] flex-row items-center gap-2.5 overflow-hidden rounded-2xl bg-inverse px-4"
      >
        <Icon {...ICONS[tone]} />
        <Text weight="medium" color="on-inverse" numberOfLines={4} className="my-2.5 flex-1">
          {message}
        </Text>
        {action && (
          <Touchable
            className="-mr-2 justify-center px-2"
            onPress={() => {
              hideToast(id);
              action.onPress();
            }}
          >
            <Text variant="label" color="inverse-link">
              {action.label}
            </Text>
          </Touchable>
        )}
        {action && !isMotionReduced && <CountdownBar durationMs={durationMs} />}
      </View>
    </Animated.View>
  );
}
