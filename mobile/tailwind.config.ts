import nativewind from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { fontFamilies, palettes, type Palette } from './src/theme/tokens';

const variablesOf = ({ colors }: Palette) =>
  Object.fromEntries(Object.entries(colors).map(([name, value]) => [`--${name}`, value]));

export default {
  content: ['./src/**/*.tsx'],
  presets: [nativewind],
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(palettes.light.colors).map((name) => [name, `var(--${name})`]),
      ),
    },
    fontFamily: fontFamilies,
    borderRadius: { sm: '8px', md: '12px', lg: '16px', xl: '24px', full: '9999px' },
    extend: { maxWidth: { column: '560px', page: '1280px' } },
  },
  // Each weight is a font family of its own, so `font-semibold` must not also ask for a weight.
  corePlugins: { fontWeight: false },
  plugins: [
    plugin(({ addBase }) => {
      addBase({
        ':root': variablesOf(palettes.light),
        '@media (prefers-color-scheme: dark)': { ':root': variablesOf(palettes.dark) },
      });
    }),
  ],
} satisfies Config;
