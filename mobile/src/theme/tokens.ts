export const fontFamilies = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  heavy: 'Inter-Bold',
} as const;

export const MOST_TEXT_SCALE = 2;

const light = {
  /** Each is also a class: `bg-card`, `border-line`, `text-secondary`. */
  colors: {
    canvas: '#FFFFFF',
    card: '#FFFFFF',
    muted: '#F5F3FF',
    line: '#E8EAF5',
    outline: '#8E93AB',
    ink: '#111827',
    secondary: '#636C7B',
    brand: '#635BFF',
    danger: '#EB1616',
    inverse: '#FFFFFF',
    scrim: '#00000073',
  },
  /** `ink` reaches 4.5:1 on its own `wash` and on a card. `fill`, for charts, reaches 3:1. */
  tones: {
    brand: { ink: '#5B52FF', wash: '#F3EEFF', fill: '#635BFF' },
    amber: { ink: '#9D6407', wash: '#FEF7EB', fill: '#D27F05' },
    cyan: { ink: '#047C91', wash: '#EAF9FB', fill: '#05A0BB' },
    violet: { ink: '#7E4AF5', wash: '#F5F2FE', fill: '#9C7BF8' },
    blue: { ink: '#1066F4', wash: '#EFF5FE', fill: '#3B82F6' },
    green: { ink: '#0B815A', wash: '#EBF9F5', fill: '#0EA573' },
    red: { ink: '#DB1313', wash: '#FEF0F0', fill: '#F26464' },
    grey: { ink: '#686F7D', wash: '#F3F3F5', fill: '#8A91A0' },
  },
  shadow: '0 4px 14px #635BFF12',
  /** The shadow of what floats over a screen. */
  lift: '0 8px 28px #2B256633',
};

export type Palette = typeof light;
export type Tone = keyof Palette['tones'];

const dark: Palette = {
  colors: {
    canvas: '#0B0B12',
    card: '#141625',
    muted: '#1B1E31',
    line: '#262B40',
    outline: '#606784',
    ink: '#F2F3F8',
    secondary: '#A7ADC6',
    brand: '#6C5DFF',
    danger: '#EB1616',
    inverse: '#FFFFFF',
    scrim: '#000000A6',
  },
  tones: {
    brand: { ink: '#8A7EFF', wash: '#26204A', fill: '#8A7EFF' },
    amber: { ink: '#F59E0B', wash: '#262123', fill: '#F59E0B' },
    cyan: { ink: '#06B6D4', wash: '#132333', fill: '#06B6D4' },
    violet: { ink: '#9A71F7', wash: '#1E1D36', fill: '#9A71F7' },
    blue: { ink: '#4288F6', wash: '#171F36', fill: '#4288F6' },
    green: { ink: '#10B981', wash: '#14232C', fill: '#10B981' },
    red: { ink: '#F04F4F', wash: '#261A28', fill: '#F04F4F' },
    grey: { ink: '#8A91A0', wash: '#1D1F2E', fill: '#8A91A0' },
  },
  shadow: '0 4px 14px #00000040',
  lift: '0 8px 28px #000000B3',
};

export const palettes = { light, dark };

export const brandGradient = ['#6D5DFF', '#5B4CF0'] as const;
