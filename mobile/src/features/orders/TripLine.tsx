import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { isTextLarge } from '../../theme/typography';

/** From where to where, on one line unless text is large. */
export function TripLine({ from, to }: { from: string; to: string }): ReactElement {
  return (
    <View className={isTextLarge ? '' : 'flex-row gap-1'}>
      <Text variant="small" numberOfLines={1} className={isTextLarge ? '' : 'max-w-[45%]'}>
        {from}
      </Text>
      <Text
        variant="small"
        numberOfLines={isTextLarge ? 2 : 1}
        className={isTextLarge ? '' : 'flex-1'}
      >
        {`→ ${to}`}
      </Text>
    </View>
  );
}
