import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView, type ScrollViewProps, type View } from 'react-native';

/** Leaves room for the message under the field. */
const FIELD_MARGIN = 48;

interface FocusedInputScroll {
  contentRef: RefObject<View | null>;
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
}

/** Scrolls the focused input into view once the keyboard has shortened the scroll view, which iOS does not do. */
export function useFocusedInputScroll(): FocusedInputScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      // The callback does not run for an input outside this content, such as one in a sheet.
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const minOffset = top + height + FIELD_MARGIN - viewportRef.current.height;
        if (minOffset > viewportRef.current.offset) scrollViewRef.current?.scrollTo({ y: minOffset });
      });
    });
    return () => subscription.remove();
  }, []);

  return {
    contentRef,
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 100,
      onScroll: ({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      },
      onLayout: ({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
      },
    },
  };
}
