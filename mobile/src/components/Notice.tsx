import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme/tokens';
import { usePalette } from '../theme/use-palette';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

interface Props {
  message: string;
  tone?: Tone;
  icon?: Glyph;
  /** Shown at the right: usually a compact button. */
  children?: ReactNode;
}

/** A tinted line that explains or warns, in place. */
export function Notice({
  message,
  tone = 'amber',
  icon = 'alert-circle-outline',
  children,
}: Props): ReactElement {
  const { wash } = usePalette().tones[tone];
  return (
    <View
      role="alert"
      className="flex-row flex-wrap items-center gap-2 rounded-md px-3 py-2.5"
      style={{ backgroundColor: wash }}
    >
      <Icon name={icon} size={18} tone={tone} />
      <Text variant="smallLabel" tone={tone} className="shrink grow basis-40">
        {message}
      </Text>
      {children}
    </View>
  );
}
