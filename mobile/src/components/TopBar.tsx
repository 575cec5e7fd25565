import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Text } from './Text';

interface Props {
  title: string;
  onBack?: () => void;
  right?: ReactNode;
}

export function TopBar({ title, onBack, right }: Props): ReactElement {
  return (
    <View className="border-b border-line bg-card" style={{ paddingTop: useSafeAreaInsets().top }}>
      <View className="min-h-14 flex-row items-center px-1.5">
        <View className="min-w-11 flex-1 flex-row">
          {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
        </View>
        <Text
          variant="heading"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          className="shrink"
        >
          {title}
        </Text>
        <View className="min-w-11 flex-1 flex-row justify-end">{right}</View>
      </View>
    </View>
  );
}
