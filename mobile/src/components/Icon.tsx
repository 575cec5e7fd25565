import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme/tokens';
import { usePalette } from '../theme/use-palette';
import { useInk, type Ink } from './Text';

export type Glyph = keyof typeof Ionicons.glyphMap;

export interface Mark {
  icon: Glyph;
  tone: Tone;
}

/** How a status or a category is shown wherever it appears. */
export interface Look extends Mark {
  label: string;
}

interface IconProps {
  name: Glyph;
  size?: number;
  tone?: Ink;
}

export const Icon = memo(function Icon({
  name,
  size = 20,
  tone = 'secondary',
}: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={useInk(tone)} />;
});

interface SquareProps {
  icon: Glyph;
  tone?: Tone;
  size?: number;
}

export const IconSquare = memo(function IconSquare({
  icon,
  tone = 'brand',
  size = 40,
}: SquareProps): ReactElement {
  const { wash } = usePalette().tones[tone];
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor: wash }}
    >
      <Icon name={icon} size={size / 2} tone={tone} />
    </View>
  );
});
