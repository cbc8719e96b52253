import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import { use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../theme/useColors';
import { useGutter } from '../theme/useGutter';
import { BottomBar } from './BottomBar';
import { useFocusedInputScroll } from './useFocusedInputScroll';
import { useRefreshControl } from './useRefreshControl';

const BOTTOM_PADDING = 16;

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  /** False for content that scrolls itself, such as a FlashList; it then gets no padding. */
  isScrollable?: boolean;
  background?: 'background' | 'surface';
  onRefresh?: () => void;
  isRefreshing?: boolean;
}

export function Screen(props: ScreenProps): ReactElement {
  const { children, header, footer, isScrollable = true, background = 'background', onRefresh } = props;
  const colors = useColors();
  const gutter = useGutter();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const { contentRef, scrollViewProps } = useFocusedInputScroll();
  const refreshControl = useRefreshControl(props.isRefreshing ?? false, onRefresh);
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = BOTTOM_PADDING + (footer || hasTabBar ? 0 : insets.bottom);

  return (
    // Android draws edge to edge and does not resize the window, so both platforms need the padding behaviour.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={frame.y}
      style={{ flex: 1, backgroundColor: colors[background] }}
    >
      <View className={clsx(header && 'border-b border-border bg-surface')} style={{ paddingTop: insets.top }}>
        <View className="w-full max-w-content self-center">{header}</View>
      </View>
      {isScrollable ? (
        <ScrollView
          {...scrollViewProps}
          // A hardware keyboard can then scroll a screen that has no controls.
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1 }}
          refreshControl={refreshControl}
        >
          <View
            ref={contentRef}
            className="w-full max-w-content grow gap-3 self-center"
            style={{ paddingHorizontal: gutter, paddingTop: header ? 12 : 8, paddingBottom }}
          >
            {children}
          </View>
        </ScrollView>
      ) : (
        <View className="w-full max-w-content flex-1 self-center">{children}</View>
      )}
      {footer ? <BottomBar>{footer}</BottomBar> : null}
    </KeyboardAvoidingView>
  );
}
