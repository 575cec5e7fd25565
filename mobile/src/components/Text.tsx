import type { ReactElement, ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { textScale, textSize } from '../theme/text-scale';
import type { Tone } from '../theme/tokens';
import { usePalette } from '../theme/use-palette';

const variants = {
  display: { size: 32, leading: 38, face: 'font-heavy tracking-[-0.8px]' },
  figure: { size: 26, leading: 32, face: 'font-heavy tracking-[-0.5px]' },
  title: { size: 20, leading: 26, face: 'font-heavy tracking-[-0.3px]' },
  heading: { size: 16, leading: 22, face: 'font-heavy' },
  label: { size: 15, leading: 21, face: 'font-semibold' },
  body: { size: 15, leading: 21, face: 'font-regular' },
  smallLabel: { size: 13, leading: 18, face: 'font-semibold' },
  small: { size: 13, leading: 18, face: 'font-regular' },
  chip: { size: 12, leading: 16, face: 'font-heavy' },
  micro: { size: 11, leading: 14, face: 'font-semibold tracking-[-0.2px]' },
  caption: { size: 11, leading: 16, face: 'font-semibold uppercase tracking-[0.7px]' },
};

const MOST_SCALE = 2;
/** The width, in points, that a row of the narrowest phone can give to one number. */
const ROOM_FOR_A_NUMBER = 200;
const DIGIT_WIDTH = 0.65;

/** Large text grows only as far as keeps its longest number, with a currency sign, on one line. */
function mostScaleOf(text: ReactNode, size: number): number {
  if (textScale <= 1 || typeof text !== 'string') return MOST_SCALE;
  const lengths = text.match(/\d[\d,.]*/g)?.map(({ length }) => length + 1) ?? [];
  const fitting = ROOM_FOR_A_NUMBER / (Math.max(1, ...lengths) * DIGIT_WIDTH * size);
  return Math.max(1, Math.min(fitting, MOST_SCALE));
}

export type Ink = Tone | 'ink' | 'secondary' | 'inverse';

export function useInk(tone: Ink): string {
  const { colors, tones } = usePalette();
  return tone === 'ink' || tone === 'secondary' || tone === 'inverse'
    ? colors[tone]
    : tones[tone].ink;
}

interface Props extends TextProps {
  variant?: keyof typeof variants;
  tone?: Ink;
  /** Digits of equal width, for figures that tick or line up in a column. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  tone = variant === 'caption' ? 'secondary' : 'ink',
  tabular = false,
  className = '',
  style,
  ...props
}: Props): ReactElement {
  const color = useInk(tone);
  const { size, leading, face } = variants[variant];
  const mostScale = props.maxFontSizeMultiplier ?? mostScaleOf(props.children, size);
  return (
    <NativeText
      maxFontSizeMultiplier={mostScale}
      // Unbounded, a browser lets one long word push its neighbours off the screen.
      className={`web:min-w-0 web:max-w-full ${face} ${className}`}
      style={[
        { color },
        textSize(size, leading, mostScale),
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
