import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_BOTTOM_INSET, TAB_BAR_HEIGHT } from '../theme/tokens';
import { useGutter } from '../theme/useGutter';
import { Toast } from './Toast';
import { hideToast, useToastStore } from './toastStore';
import { useKeyboardHeight } from './useKeyboardHeight';

const BAR_GAP = 12;

/** Positions the current toast above the tab bar or the screen's bottom bar, and above the keyboard. */
export function ToastHost(): ReactElement | null {
  const { toast, bottomBar } = useToastStore();
  const insets = useSafeAreaInsets();
  const gutter = useGutter();
  const keyboardHeight = useKeyboardHeight();

  // The store outlives the host, and a toast must not reach the next user's session.
  useEffect(() => () => hideToast(), []);

  if (!toast) return null;
  const barHeight = bottomBar?.height ?? TAB_BAR_HEIGHT + Math.max(insets.bottom, MIN_BOTTOM_INSET);
  return (
    <View
      className="absolute w-full max-w-content self-center"
      style={{ bottom: keyboardHeight + barHeight + BAR_GAP, paddingHorizontal: gutter }}
    >
      <Toast key={toast.id} toast={toast} />
    </View>
  );
}
