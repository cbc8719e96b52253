import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { createContext, useEffect, useEffectEvent, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { registerOpenSheet } from './openSheetCount';
import { Text } from './Text';

const MAX_HEIGHT_RATIO = 0.9;

export const IsInSheetContext = createContext(false);

interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet, and not when isOpen turns false. */
  onClose: () => void;
  title: string;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.4}
      accessibilityLabel={t('actions.dismissSheet')}
      accessibilityHint=""
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={style} className="rounded-t-3xl bg-surface" />;
}

function Handle(): ReactElement {
  return (
    <View className="items-center pt-2">
      <View className="h-1 w-9 rounded-full bg-border-strong" />
    </View>
  );
}

function SheetModal({ isOpen, onClose, title, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const closeSheet = useEffectEvent(onClose);

  useEffect(() => {
    if (!isOpen) return;
    const modal = modalRef.current;
    isPresentedRef.current = true;
    // The library avoids the keyboard only for the sheet's own inputs, so an open keyboard would cover the sheet.
    Keyboard.dismiss();
    modal?.present();
    const unregisterSheet = registerOpenSheet();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => {
      isPresentedRef.current = false;
      unregisterSheet();
      subscription.remove();
      Keyboard.dismiss();
      modal?.dismiss();
    };
  }, [isOpen]);

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={() => isPresentedRef.current && onClose()}
      stackBehavior="push"
      // The default merges the content into one screen reader element on iOS.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={insets.top}
      maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="w-full max-w-content gap-3 self-center px-4"
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          <View className="-mb-1 -mr-2.5 flex-row items-center gap-2 pt-1">
            <Text role="heading" variant="heading" numberOfLines={3} className="my-2.5 min-w-0 flex-1">
              {title}
            </Text>
            <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
          </View>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** Mounts a new modal for each opening, because a BottomSheetModal ignores present() after a redundant dismiss(). */
export function Sheet(props: SheetProps): ReactElement | null {
  const [history, setHistory] = useState({ wasOpen: false, openCount: 0 });
  if (props.isOpen !== history.wasOpen) {
    setHistory({ wasOpen: props.isOpen, openCount: history.openCount + (props.isOpen ? 1 : 0) });
  }

  return history.openCount > 0 ? <SheetModal key={history.openCount} {...props} /> : null;
}
