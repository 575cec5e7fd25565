import regular from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import semibold from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
import heavy from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf';
import Ionicons from '@expo/vector-icons/Ionicons';
import { fontFamilies } from './tokens';

export const fontAssets = {
  [fontFamilies.regular]: regular,
  [fontFamilies.semibold]: semibold,
  [fontFamilies.heavy]: heavy,
  ...Ionicons.font,
};
