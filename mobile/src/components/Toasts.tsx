import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { create } from 'zustand';
import type { Tone } from '../theme/tokens';
import { Card } from './Card';
import { IconSquare, type Glyph } from './Icon';
import { Text } from './Text';

export const useIsToasting = create(() => false);

function show(type: 'success' | 'error', message: string, visibilityTime: number): void {
  Toast.show({ type, text1: message, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export const toast = {
  success: (message: string): void => show('success', message, 2500),
  error: (message: string): void => show('error', message, 6000),
};

function ToastCard(props: { icon: Glyph; tone: Tone; message?: string }): ReactElement | null {
  if (!props.message) return null;
  return (
    // Narrow enough to leave the top bar's buttons uncovered.
    <View role="status" className="max-w-[72%]">
      <Card floating className="flex-row items-center gap-2.5 py-2 pl-2 pr-4">
        <IconSquare icon={props.icon} tone={props.tone} size={32} />
        <Text variant="smallLabel" className="shrink">
          {props.message}
        </Text>
      </Card>
    </View>
  );
}

const config: ToastConfig = {
  success: ({ text1 }) => <ToastCard icon="checkmark" tone="green" message={text1} />,
  error: ({ text1 }) => <ToastCard icon="alert" tone="red" message={text1} />,
};

/** A hidden toast keeps its text, so each signed-in person gets their own. */
export function Toasts(): ReactElement {
  useEffect(() => () => useIsToasting.setState(false), []);
  return (
    <Toast
      config={config}
      topOffset={useSafeAreaInsets().top + 3}
      onShow={() => useIsToasting.setState(true)}
      onHide={() => useIsToasting.setState(false)}
    />
  );
}
