import type { Order } from '@delivery-ops/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Remark } from '../../components/RecordCard';
import { RecordHeading } from '../../components/RecordHeading';
import { Text } from '../../components/Text';
import { orderStatusLook } from './looks';

interface Props {
  order: Order;
  hint: string;
  children?: ReactNode;
}

/** Says which order a rider is being chosen for, and how the list runs. */
export function PickerHeading({ order, hint, children }: Props): ReactElement {
  return (
    <View className="gap-1">
      <RecordHeading caption="Order" title={order.code} status={orderStatusLook(order)} />
      <Remark icon="location-outline" tone="ink" text={`To ${order.dropoff.text}`} />
      {children ? <View className="py-2">{children}</View> : null}
      <Text variant="small" tone="secondary">
        {hint}
      </Text>
    </View>
  );
}
