import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';

/** From where to where, on one line. */
export function TripLine({ from, to }: { from: string; to: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      <View className="max-w-[45%]">
        <Text variant="small" numberOfLines={1}>
          {from}
        </Text>
      </View>
      <Icon name="arrow-forward" size={13} />
      <Text variant="small" numberOfLines={1} className="flex-1">
        {to}
      </Text>
    </View>
  );
}
