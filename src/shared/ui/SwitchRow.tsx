import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Row, type RowProps } from './Row';

const THUMB_TRAVEL = 20;
const FEEDBACK_DURATION_MS = 150;

interface SwitchRowProps extends Pick<RowProps, 'title' | 'description' | 'leading' | 'disabled'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the switch, so that it is one target and one screen reader element. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: FEEDBACK_DURATION_MS }) }],
  }));

  return (
    <Row
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={
        <View className={clsx('w-[51px] items-start rounded-full p-0.5', value ? 'bg-primary' : 'bg-border-strong')}>
          <Animated.View style={thumbStyle}>
            <View className="h-[27px] w-[27px] rounded-full bg-white" />
          </Animated.View>
        </View>
      }
    />
  );
}
