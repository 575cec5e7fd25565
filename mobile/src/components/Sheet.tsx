import { usePreventRemove } from '@react-navigation/native';
import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useEscape } from '../services/keyboard';
import { usePalette } from '../theme/use-palette';
import { IconButton } from './Button';
import { Text } from './Text';

/** The most of its parent's height that a sheet covers. */
export const SHEET_SHARE = 0.5;
const PULL_TO_CLOSE_POINTS = 60;

interface Props {
  /** The sheet is closed while it has none. */
  title: string | undefined;
  /** Keep it the same function. */
  onClose: () => void;
  /** A compact button beside the title. */
  action?: ReactNode;
  children: ReactNode;
}

/**
 * Lies over the bottom of its parent, whose rest stays in use. Keep it rendered while closed:
 * setting up its gesture takes longer than a tap may. It brings in Reanimated, so use it from
 * lazy screens only.
 */
export function Sheet({ title, onClose, action, children }: Props): ReactElement {
  const { lift } = usePalette();
  const pulled = useSharedValue(0);
  const position = useAnimatedStyle(
    () => ({ transform: [{ translateY: pulled.get() }] }),
    [pulled],
  );
  const isOpen = title !== undefined;
  // Back closes the sheet before it leaves the screen.
  usePreventRemove(isOpen, onClose);
  useEscape(isOpen ? onClose : undefined);

  return (
    <Animated.View style={[frame, position]}>
      <View className={`w-full max-w-column shrink self-center ${isOpen ? '' : 'hidden'}`}>
        {isOpen && (
          <View
            role="dialog"
            aria-label={title}
            className="shrink rounded-t-xl border border-b-0 border-line bg-card pt-4"
            style={{ boxShadow: lift }}
          >
            <View className="flex-row items-center gap-1 pl-4 pr-2">
              <Text variant="title" role="heading" numberOfLines={2} className="flex-1">
                {title}
              </Text>
              {action}
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
            <ScrollView tabIndex={0} contentContainerClassName="gap-2 px-4 pb-4 pt-2">
              {children}
            </ScrollView>
          </View>
        )}
        <Handle pulled={pulled} onClose={onClose} />
      </View>
    </Animated.View>
  );
}

const frame = {
  position: 'absolute',
  left: 0,
  right: 0,
  bottom: 0,
  maxHeight: `${SHEET_SHARE * 100}%`,
} as const;

const Handle = memo(function Handle({
  pulled,
  onClose,
}: Pick<Props, 'onClose'> & { pulled: SharedValue<number> }): ReactElement {
  const pull = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .onUpdate(({ translationY }) => pulled.set(Math.max(0, translationY)))
        .onEnd(({ translationY }) => {
          pulled.set(withTiming(0));
          if (translationY > PULL_TO_CLOSE_POINTS) onClose();
        }),
    [pulled, onClose],
  );
  return (
    <GestureHandlerRootView style={{ position: 'absolute', top: 0, alignSelf: 'center' }}>
      <GestureDetector gesture={pull}>
        <View collapsable={false} className="h-11 w-28 items-center pt-2">
          <View className="h-1 w-10 rounded-full bg-line" />
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
});
