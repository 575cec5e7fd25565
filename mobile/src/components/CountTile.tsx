import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Figure } from './Figure';
import { Icon, IconSquare, type Look } from './Icon';
import { Text } from './Text';

interface Props extends Look {
  /** A count, or a figure that is already formatted. */
  figure: number | string;
  onPress?: () => void;
}

export function CountTile({ label, icon, tone, figure, onPress }: Props): ReactElement {
  return (
    <Card onPress={onPress} className="grow gap-2 px-4 py-3">
      <View className="flex-row items-center justify-between self-stretch">
        <IconSquare icon={icon} tone={tone} />
        {onPress && <Icon name="chevron-forward" size={16} />}
      </View>
      <View className="-mr-2.5">
        <Figure value={figure.toLocaleString('en')} />
        <Text variant="smallLabel" tone="secondary">
          {label}
        </Text>
      </View>
    </Card>
  );
}
