import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGutter } from '../theme/useGutter';
import { registerBottomBar } from './toastStore';

const VERTICAL_PADDING = 12;

/** The sticky bar that holds a screen's main action. Toasts appear above it. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  const gutter = useGutter();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useFocusEffect(useCallback(() => registerBottomBar(height), [height]));

  return (
    <View
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      className="border-t border-border bg-surface"
      style={{ paddingTop: VERTICAL_PADDING, paddingBottom: Math.max(insets.bottom, VERTICAL_PADDING) }}
    >
      <View className="w-full max-w-content gap-2 self-center" style={{ paddingHorizontal: gutter }}>
        {children}
      </View>
    </View>
  );
}
