import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import type { Tone } from '../theme/tokens';
import { usePalette } from '../theme/use-palette';

const variants = {
  display: 'font-heavy text-[32px] leading-[38px] tracking-[-0.8px]',
  figure: 'font-heavy text-[26px] leading-[32px] tracking-[-0.5px]',
  title: 'font-heavy text-[20px] leading-[26px] tracking-[-0.3px]',
  heading: 'font-heavy text-[16px] leading-[22px]',
  label: 'font-semibold text-[15px] leading-[21px]',
  body: 'font-regular text-[15px] leading-[21px]',
  smallLabel: 'font-semibold text-[13px] leading-[18px]',
  small: 'font-regular text-[13px] leading-[18px]',
  chip: 'font-heavy text-[12px] leading-[16px]',
  micro: 'font-semibold text-[11px] leading-[14px] tracking-[-0.2px]',
  caption: 'font-semibold text-[11px] uppercase leading-[16px] tracking-[0.7px]',
};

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
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      // Unbounded, a browser lets one long word push its neighbours off the screen.
      className={`web:min-w-0 web:max-w-full ${variants[variant]} ${className}`}
      style={[{ color }, tabular && { fontVariant: ['tabular-nums'] }, style]}
      {...props}
    />
  );
}
