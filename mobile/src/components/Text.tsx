import type { ReactElement, ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { textScale, textSize } from '../theme/text-scale';
import { MOST_TEXT_SCALE, type Tone } from '../theme/tokens';
import { inkStyles, textVariants, variantStyles } from '../theme/typography';
import { usePalette } from '../theme/use-palette';

/** The width, in points, that a row of the narrowest phone can give to one number. */
const ROOM_FOR_A_NUMBER = 200;
const DIGIT_WIDTH = 0.65;

/** Large text grows only as far as keeps its longest number, with a currency sign, on one line. */
function mostScaleOf(text: ReactNode, size: number): number {
  if (textScale <= 1 || typeof text !== 'string') return MOST_TEXT_SCALE;
  const lengths = text.match(/\d[\d,.]*/g)?.map(({ length }) => length + 1) ?? [];
  const fitting = ROOM_FOR_A_NUMBER / (Math.max(1, ...lengths) * DIGIT_WIDTH * size);
  return Math.max(1, Math.min(fitting, MOST_TEXT_SCALE));
}

export type Ink = Tone | 'ink' | 'secondary' | 'inverse';

export function useInk(tone: Ink): string {
  const { colors, tones } = usePalette();
  return tone === 'ink' || tone === 'secondary' || tone === 'inverse'
    ? colors[tone]
    : tones[tone].ink;
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });

interface Props extends TextProps {
  variant?: keyof typeof textVariants;
  tone?: Ink;
  /** Digits of equal width, for figures that tick or line up in a column. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  tone = variant === 'caption' ? 'secondary' : 'ink',
  tabular = false,
  style,
  ...props
}: Props): ReactElement {
  const color = useInk(tone);
  const { size, leading } = textVariants[variant];
  const mostScale = props.maxFontSizeMultiplier ?? mostScaleOf(props.children, size);
  return (
    <NativeText
      maxFontSizeMultiplier={mostScale}
      style={[
        variantStyles[variant],
        inkStyles[color],
        tabular && styles.tabular,
        mostScale < textScale && textSize(size, leading, mostScale),
        style,
      ]}
      {...props}
    />
  );
}
