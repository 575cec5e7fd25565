import { useColorScheme } from 'react-native';
import { palettes, type Palette } from './tokens';

/** Raw values, for tones and for libraries that take no class names. */
export function usePalette(): Palette {
  return palettes[useColorScheme() === 'dark' ? 'dark' : 'light'];
}
