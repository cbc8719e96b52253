import { useEffect, useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { ReduceMotion, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { playHaptic } from '../../../shared/ui/haptics';

export const SWIPE_ACTION_WIDTH = 80;
const ACTIVATION_DISTANCE = 12;
const TRIGGER_DISTANCE = 64;
const OVERSHOOT_RESISTANCE = 3;

interface SwipeOptions {
  /** Identifies the row. The list recycles rows, so a new rowId resets the position and cancels a drag. */
  rowId: string;
  isEnabled: boolean;
  onSwipe: () => void;
}

interface Swipe {
  gesture: PanGesture;
  translateX: SharedValue<number>;
  /** Above 0 from the start of a drag until shortly after its release. */
  actionOpacity: SharedValue<number>;
}

/** A left swipe that calls onSwipe when it is released beyond TRIGGER_DISTANCE. Vertical drags go to the list. */
export function useSwipeGesture({ rowId, isEnabled, onSwipe }: SwipeOptions): Swipe {
  const translateX = useSharedValue(0);
  const actionOpacity = useSharedValue(0);
  const draggedRowId = useSharedValue(rowId);

  useEffect(() => {
    translateX.set(0);
    actionOpacity.set(0);
  }, [rowId, translateX, actionOpacity]);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(`swipe-${rowId}`)
        .enabled(isEnabled)
        .activeOffsetX(-ACTIVATION_DISTANCE)
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onStart(() => {
          draggedRowId.set(rowId);
          actionOpacity.set(1);
        })
        .onUpdate(({ translationX }) => {
          if (draggedRowId.get() !== rowId) return;
          const distance = Math.max(0, -translationX);
          const overshoot = Math.max(0, distance - SWIPE_ACTION_WIDTH);
          if (distance >= TRIGGER_DISTANCE && -translateX.get() < TRIGGER_DISTANCE) scheduleOnRN(playHaptic, 'light');
          translateX.set(-(distance - overshoot + overshoot / OVERSHOOT_RESISTANCE));
        })
        .onEnd(({ translationX }, isCompleted) => {
          if (draggedRowId.get() !== rowId) return;
          if (isCompleted && -translationX >= TRIGGER_DISTANCE) scheduleOnRN(onSwipe);
          translateX.set(withTiming(0, { duration: 200 }));
          actionOpacity.set(withTiming(0, { duration: 120, reduceMotion: ReduceMotion.Never }));
        }),
    [rowId, isEnabled, onSwipe, translateX, actionOpacity, draggedRowId],
  );

  return { gesture, translateX, actionOpacity };
}
