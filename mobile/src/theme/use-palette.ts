import { Appearance } from 'react-native';
import { create } from 'zustand';
import { palettes, type Palette } from './tokens';

// One copy for the whole app. With `useColorScheme` in each component, a switch of theme in a
// browser could reach some of them and miss others.
const useIsDark = create(() => Appearance.getColorScheme() === 'dark');
Appearance.addChangeListener(({ colorScheme }) => useIsDark.setState(colorScheme === 'dark'));

/** Raw values, for tones and for libraries that take no class names. */
export function usePalette(): Palette {
  return palettes[useIsDark() ? 'dark' : 'light'];
}
