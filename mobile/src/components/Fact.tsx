import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { isTextLarge } from '../theme/typography';
import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  /** Shown at the right: a copy or call button, or a chip. */
  children?: ReactNode;
}

/** One captioned value of a record. */
export function Fact({ label, value, children }: Props): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <View className={`shrink grow gap-0.5 ${isTextLarge ? 'basis-52' : 'basis-0'}`}>
        <Text variant="caption">{label}</Text>
        <Text variant="label" selectable>
          {value}
        </Text>
      </View>
      {children}
    </View>
  );
}
