import type { TextStyle } from 'react-native';
import { MOST_TEXT_SCALE } from './tokens';

const USUAL_SIZE = 16;
const root = document.documentElement;

export const textScale = parseFloat(getComputedStyle(root).fontSize) / USUAL_SIZE;
// Spacing is in rem. As on a phone, the browser's font size is to enlarge the text alone.
root.style.fontSize = `${USUAL_SIZE}px`;

export function textSize(
  fontSize: number,
  lineHeight?: number,
  mostScale = MOST_TEXT_SCALE,
): TextStyle {
  const scale = Math.min(textScale, mostScale);
  return { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}
