import { useRef, type RefObject } from 'react';
import {
  Platform,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';

/** Leaves room for the hint or error under a field. */
const ROOM_BELOW = 40;

interface Watching extends Pick<ScrollViewProps, 'onScroll' | 'onLayout'> {
  ref: RefObject<ScrollView | null>;
  innerViewRef: RefObject<View>;
}

/**
 * Props that keep the focused field in sight when the keyboard shortens a `ScrollView`.
 * Android and browsers do that themselves.
 */
export function useScrollToField(): Watching | undefined {
  const ref = useRef<ScrollView>(null);
  const innerViewRef = useRef<View>(null) as RefObject<View>;
  const scrolled = useRef(0);
  if (Platform.OS !== 'ios') return undefined;
  return {
    ref,
    innerViewRef,
    onScroll: ({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent: { layout } }) =>
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        innerViewRef.current,
        (_left, top, _width, height) => {
          const y = top + height + ROOM_BELOW - layout.height;
          if (y > scrolled.current) ref.current?.scrollTo({ y });
        },
        // The field is in a dialog or on another screen.
        () => undefined,
      ),
  };
}
