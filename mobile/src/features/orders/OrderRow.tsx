import {
  assigneeNoun,
  firstNameOf,
  isOpenOrder,
  isWaiting,
  type Order,
} from '@delivery-ops/domain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Remark } from '../../components/RecordCard';
import { StatusChip } from '../../components/StatusChip';
import { Text } from '../../components/Text';
import { useNavigator } from '../../services/navigation';
import { isTextLarge } from '../../theme/typography';
import type { RowChoice } from '../selection/use-selection';
import { useAge, useMomentFormat } from '../time/hooks';
import { useLateBy, useStuckFor } from './delays';
import { orderStatusLook, verticalLook } from './looks';
import { TripLine } from './TripLine';

interface Props {
  order: Order;
  choice?: RowChoice;
}

/** Three short lines, so that a screen holds many: what and for whom, from where to where, who and when. */
export const OrderRow = memo(function OrderRow({ order, choice }: Props): ReactElement {
  const navigator = useNavigator();
  const kind = verticalLook(order.vertical);
  return (
    <Card
      checked={choice?.chosen}
      onPress={choice?.toggle ?? (() => navigator.navigate('OrderDetail', { id: order.id }))}
      className="-mb-1 gap-px px-3 py-2"
    >
      <View className="flex-row flex-wrap items-center gap-x-1.5">
        {choice ? (
          <Icon name={choice.chosen ? 'checkbox' : 'square-outline'} size={18} tone="brand" />
        ) : (
          <Icon name={kind.icon} size={18} tone={kind.tone} />
        )}
        <Text variant="heading" numberOfLines={1} className="shrink">
          {order.code}
        </Text>
        <Text
          variant="small"
          tone="secondary"
          numberOfLines={1}
          className={isTextLarge ? 'w-full' : 'grow basis-12'}
        >
          {`${firstNameOf(order.customerName)} · ${kind.label}`}
        </Text>
        <StatusChip {...orderStatusLook(order)} />
      </View>
      <TripLine from={order.storeName ?? order.pickup.text} to={order.dropoff.text} />
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Assignee order={order} />
        <Times order={order} />
      </View>
      {order.storeSuspended && isOpenOrder(order.status) && (
        <Remark icon="ban-outline" tone="amber" text="Store suspended" />
      )}
      {order.followUpNote ? (
        <Remark icon="flag-outline" tone="amber" text={order.followUpNote} />
      ) : null}
    </Card>
  );
});

function Assignee({ order }: Props): ReactElement {
  const { riderName, reservedRiderName } = order;
  const reserved = isWaiting(order.status) && reservedRiderName && `Reserved: ${reservedRiderName}`;
  return (
    <Text
      variant="smallLabel"
      tone={riderName ? 'brand' : 'secondary'}
      numberOfLines={1}
      className={reserved || isTextLarge ? 'shrink grow' : 'grow basis-20'}
    >
      {riderName ?? (reserved || `No ${assigneeNoun(order.vertical)}`)}
    </Text>
  );
}

function Times({ order }: Props): ReactElement {
  const formatMoment = useMomentFormat();
  const age = useAge(order.createdAt);
  const stuckFor = useStuckFor(order);
  const lateBy = useLateBy(order);
  const delay = lateBy ? `Late by ${lateBy}` : stuckFor && `Waiting ${stuckFor}`;
  const waitIsAge = stuckFor && !lateBy && order.waitingSince === order.createdAt;
  return (
    <>
      {!waitIsAge && (
        <Text variant="small" tone="secondary">
          {age}
        </Text>
      )}
      {order.scheduledFor ? (
        <Text variant="smallLabel">{formatMoment(order.scheduledFor)}</Text>
      ) : null}
      {delay ? (
        <Text variant="smallLabel" tone="red">
          {delay}
        </Text>
      ) : null}
    </>
  );
}
