import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme/tokens';
import { usePalette } from '../theme/use-palette';
import { Text } from './Text';

interface Props {
  name: string;
  size?: number;
  tone?: Tone;
}

export function Avatar({ name, size = 40, tone = 'brand' }: Props): ReactElement {
  const { wash } = usePalette().tones[tone];
  const initials = name
    .trim()
    .split(/\s+/, 2)
    .map(([letter]) => letter)
    .join('');
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: wash }}
    >
      <Text variant={size > 48 ? 'title' : 'smallLabel'} tone={tone} maxFontSizeMultiplier={1}>
        {initials.toUpperCase()}
      </Text>
    </View>
  );
}
