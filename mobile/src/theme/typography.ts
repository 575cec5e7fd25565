import { Platform, StyleSheet, type TextStyle } from 'react-native';
import { textScale, textSize } from './text-scale';
import { fontFamilies, palettes } from './tokens';

const { regular, semibold, heavy } = fontFamilies;

export const textVariants = {
  display: { size: 32, leading: 38, fontFamily: heavy, letterSpacing: -0.8 },
  figure: { size: 26, leading: 32, fontFamily: heavy, letterSpacing: -0.5 },
  title: { size: 20, leading: 26, fontFamily: heavy, letterSpacing: -0.3 },
  heading: { size: 16, leading: 22, fontFamily: heavy },
  label: { size: 15, leading: 21, fontFamily: semibold },
  body: { size: 15, leading: 21, fontFamily: regular },
  smallLabel: { size: 13, leading: 18, fontFamily: semibold },
  small: { size: 13, leading: 18, fontFamily: regular },
  chip: { size: 12, leading: 16, fontFamily: heavy },
  micro: { size: 11, leading: 14, fontFamily: semibold, letterSpacing: -0.2 },
  caption: {
    size: 11,
    leading: 16,
    fontFamily: semibold,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} as const;

/** Too large for two texts to share a phone's line. */
export const isTextLarge = textScale > 1.3;

/** Unbounded, a browser lets one long word push its neighbours off the screen. */
const bounds = Platform.select<TextStyle>({ web: { minWidth: 0, maxWidth: '100%' } });

// Made once, since a list that is flung draws hundreds of texts a second.

export const variantStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(textVariants).map(([name, { size, leading, ...face }]) => [
      name,
      { ...face, ...bounds, ...textSize(size, leading) },
    ]),
  ),
);

const inks = Object.values(palettes).flatMap(({ colors: { ink, secondary, inverse }, tones }) => [
  ...[ink, secondary, inverse],
  ...Object.values(tones).map((tone) => tone.ink),
]);

/** By colour. */
export const inkStyles = StyleSheet.create(
  Object.fromEntries(inks.map((color) => [color, { color }])),
);
