export const fontFamilies = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  heavy: 'Inter-Bold',
} as const;

const light = {
  /** Each is also a class: `bg-card`, `border-line`, `text-secondary`. */
  colors: {
    canvas: '#FFFFFF',
    card: '#FFFFFF',
    muted: '#F5F3FF',
    line: '#E8EAF5',
    ink: '#111827',
    secondary: '#636C7B',
    brand: '#635BFF',
    danger: '#EB1616',
    inverse: '#FFFFFF',
    scrim: '#00000073',
  },
  /** `ink` reaches 4.5:1 on its own `wash` and on a card. */
  tones: {
    brand: { ink: '#5B52FF', wash: '#F3EEFF' },
    amber: { ink: '#9D6407', wash: '#FEF7EB' },
    cyan: { ink: '#047C91', wash: '#EAF9FB' },
    violet: { ink: '#7E4AF5', wash: '#F5F2FE' },
    blue: { ink: '#1066F4', wash: '#EFF5FE' },
    green: { ink: '#0B815A', wash: '#EBF9F5' },
    red: { ink: '#DB1313', wash: '#FEF0F0' },
    grey: { ink: '#686F7D', wash: '#F3F3F5' },
  },
  shadow: '0 4px 14px #635BFF12',
};

export type Palette = typeof light;
export type Tone = keyof Palette['tones'];

const dark: Palette = {
  colors: {
    canvas: '#0B0B12',
    card: '#141625',
    muted: '#1B1E31',
    line: '#262B40',
    ink: '#F2F3F8',
    secondary: '#A7ADC6',
    brand: '#6C5DFF',
    danger: '#EB1616',
    inverse: '#FFFFFF',
    scrim: '#000000A6',
  },
  tones: {
    brand: { ink: '#8A7EFF', wash: '#26204A' },
    amber: { ink: '#F59E0B', wash: '#262123' },
    cyan: { ink: '#06B6D4', wash: '#132333' },
    violet: { ink: '#9A71F7', wash: '#1E1D36' },
    blue: { ink: '#4288F6', wash: '#171F36' },
    green: { ink: '#10B981', wash: '#14232C' },
    red: { ink: '#F04F4F', wash: '#261A28' },
    grey: { ink: '#8A91A0', wash: '#1D1F2E' },
  },
  shadow: '0 4px 14px #00000040',
};

export const palettes = { light, dark };

export const brandGradient = ['#6D5DFF', '#5B4CF0'] as const;
