import { PixelRatio, type TextStyle } from 'react-native';

/** How much larger than usual the person wants text. */
export const textScale = PixelRatio.getFontScale();

/** A phone enlarges text by itself, as far as `maxFontSizeMultiplier` allows. */
export function textSize(fontSize: number, lineHeight?: number, _mostScale?: number): TextStyle {
  return { fontSize, lineHeight };
}
