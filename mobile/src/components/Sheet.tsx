import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../theme/use-palette';
import { IconButton } from './Button';
import { Text } from './Text';

function Scrim(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.45} />
  );
}

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Open for as long as it is rendered. It brings in Reanimated, so use it from lazy screens only. */
export function Sheet({ title, onClose, children }: Props): ReactElement {
  const { colors } = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={{ flex: 1 }}>
        <BottomSheet
          enablePanDownToClose
          accessible={false}
          accessibilityRole="none"
          onClose={onClose}
          topInset={insets.top}
          backdropComponent={Scrim}
          handleComponent={null}
          backgroundComponent={null}
        >
          <BottomSheetScrollView>
            <View
              className="w-full max-w-column gap-3 self-center rounded-t-xl bg-card px-4 pt-2"
              style={{ paddingBottom: insets.bottom + 16 }}
            >
              <View
                className="h-1 w-10 self-center rounded-full"
                style={{ backgroundColor: colors.line }}
              />
              <View className="-mr-2 flex-row items-center">
                <Text variant="title" role="heading" numberOfLines={2} className="flex-1">
                  {title}
                </Text>
                <IconButton icon="close" label="Close" onPress={onClose} />
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}
