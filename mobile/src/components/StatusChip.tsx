import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme/tokens';
import { usePalette } from '../theme/use-palette';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone: Tone;
  icon?: Glyph;
}

/** A tinted pill: a status with its icon, or without one a count or a role. */
export const StatusChip = memo(function StatusChip({ label, tone, icon }: Props): ReactElement {
  const { wash } = usePalette().tones[tone];
  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1"
      style={{ backgroundColor: wash }}
    >
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant="chip" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
});
