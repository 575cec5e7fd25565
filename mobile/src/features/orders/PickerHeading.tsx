import type { Order } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RecordHeading } from '../../components/RecordHeading';
import { Text } from '../../components/Text';
import { orderStatusLook } from './looks';

/** Says which order a rider is being chosen for, and how the list runs. */
export function PickerHeading({ order, hint }: { order: Order; hint: string }): ReactElement {
  return (
    <View className="gap-1">
      <RecordHeading caption="Order" title={order.code} status={orderStatusLook(order)} />
      <Text variant="small" tone="secondary">
        {hint}
      </Text>
    </View>
  );
}
