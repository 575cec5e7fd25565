import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { TakesPresses } from './Button';
import { Text } from './Text';

/** The second half of a double tap must not land on a button that the first half brought up. */
const DOUBLE_TAP_MS = 400;

interface Props {
  title: string;
  /** Android's Back button, or Escape. A tap on the scrim does nothing, so typing is never lost. */
  onClose: () => void;
  buttons: ReactNode;
  children: ReactNode;
}

/** Open for as long as it is rendered. */
export function Dialog({ title, onClose, buttons, children }: Props): ReactElement {
  const [hasBeenSeen, setHasBeenSeen] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasBeenSeen(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-scrim">
        <SafeAreaView style={{ flex: 1 }}>
          <View className="flex-1 items-center justify-center p-5">
            <View className="w-full max-w-[400px] shrink gap-5 rounded-xl border border-line bg-card p-6">
              <ScrollView
                className="grow-0"
                contentContainerClassName="gap-3"
                keyboardShouldPersistTaps="handled"
              >
                <Text variant="title" role="heading">
                  {title}
                </Text>
                {children}
              </ScrollView>
              <View className="flex-row gap-3">
                <TakesPresses value={hasBeenSeen}>{buttons}</TakesPresses>
              </View>
            </View>
          </View>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </Modal>
  );
}
