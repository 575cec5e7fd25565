import {
  judgeAssignee,
  MAX_ACTIVE_ORDERS,
  vehicleLabels,
  type Order,
  type RiderAtDistance,
} from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Text } from '../../components/Text';
import { useOnline } from '../../store/connectivity';

interface Props extends RiderAtDistance {
  order: Order;
  onPress: () => void;
}

/** A refusal reads on from the rider's name, which the row shows already. */
function withoutName(refusal: string, name: string): string {
  return refusal.slice(name.length + 1).replace(/^./, (first) => first.toUpperCase());
}

/** A rider who might take an order: how far away, how busy and, if they cannot, why not. */
export function CandidateRow({ rider, km, order, onPress }: Props): ReactElement {
  const verdict = judgeAssignee(rider, order);
  const enabled = useOnline() && verdict.allowed;
  const ink = enabled ? 'ink' : 'secondary';
  const load = rider.activeOrderCount;
  return (
    <Pressable
      role="button"
      disabled={!enabled}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-lg border border-line px-4 py-3 active:bg-muted ${enabled ? 'bg-card' : 'border-dashed'}`}
    >
      <Avatar name={rider.name} tone={enabled ? 'brand' : 'grey'} />
      <View className="flex-1 gap-0.5">
        <Text variant="label" tone={ink} numberOfLines={2}>
          {rider.name}
        </Text>
        <Text variant="small" tone="secondary">
          {vehicleLabels[rider.vehicle]} · {load} active {load === 1 ? 'order' : 'orders'}
        </Text>
        {!verdict.allowed && (
          <Text variant="smallLabel" tone="amber">
            {withoutName(verdict.message, rider.name)}
          </Text>
        )}
      </View>
      <View className="items-end gap-2">
        <Text tabular variant={km === null ? 'small' : 'heading'} tone={ink}>
          {km === null ? 'No position' : `${km.toFixed(1)} km`}
        </Text>
        <View className="flex-row gap-1">
          {Array.from({ length: MAX_ACTIVE_ORDERS }, (_, slot) => (
            <View
              key={slot}
              className={`h-1.5 w-3.5 rounded-full ${slot < load ? 'bg-brand' : 'bg-line'}`}
            />
          ))}
        </View>
      </View>
    </Pressable>
  );
}
