import {
  formatMoney,
  isService,
  multiplyMoney,
  unlistedAmountOf,
  type Order,
} from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Hairline } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { Icon, type Glyph } from '../../components/Icon';
import { StatusChip } from '../../components/StatusChip';
import { Text } from '../../components/Text';
import type { Tone } from '../../theme/tokens';
import { isTextLarge } from '../../theme/typography';
import { useMomentFormat } from '../time/hooks';
import { paymentLooks } from './looks';
import { OrderMap } from './OrderMap';

interface Props {
  order: Order;
}

function Stop(props: { icon: Glyph; tone: Tone; label: string; value: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <Icon name={props.icon} tone={props.tone} />
      <View className="flex-1">
        <Fact label={props.label} value={props.value} />
      </View>
    </View>
  );
}

export function PlacesCard({ order }: Props): ReactElement {
  const formatMoment = useMomentFormat();
  const [from, to] = isService(order.vertical)
    ? ['Starts from', 'Service address']
    : ['Pickup', 'Drop-off'];
  return (
    <Card>
      <OrderMap order={order} />
      {order.scheduledFor ? (
        <Stop
          icon="calendar-outline"
          tone="brand"
          label="Scheduled for"
          value={formatMoment(order.scheduledFor)}
        />
      ) : null}
      <Stop icon="radio-button-on" tone="green" label={from} value={order.pickup.text} />
      <Stop icon="location" tone="red" label={to} value={order.dropoff.text} />
      {order.readyAt ? (
        <Stop icon="timer-outline" tone="amber" label="Ready" value={formatMoment(order.readyAt)} />
      ) : null}
      {order.dueAt !== order.scheduledFor && (
        <Stop
          icon="alarm-outline"
          tone="blue"
          label={order.promisedAt ? 'Promised for' : 'Due'}
          value={formatMoment(order.dueAt)}
        />
      )}
    </Card>
  );
}

export function ItemsCard({ order }: Props): ReactElement {
  const unlisted = unlistedAmountOf(order);
  return (
    <Card caption={isService(order.vertical) ? 'Service details' : 'Items'}>
      {order.items.map(({ name, qty, price }, index) => (
        <View key={index} className="flex-row flex-wrap justify-end gap-x-2">
          <Text variant="label" tone="brand" className="min-w-6">
            {qty}×
          </Text>
          <Text className={`shrink grow ${isTextLarge ? 'basis-48' : 'basis-24'}`}>{name}</Text>
          <Text tabular tone="secondary">
            {formatMoney(multiplyMoney(price, qty), order.currency)}
          </Text>
        </View>
      ))}
      {order.items.length === 0 && <Text tone="secondary">Nothing is listed on this order.</Text>}
      {unlisted !== '0.00' && (
        <View className="flex-row flex-wrap gap-x-2">
          <Text className="grow">
            {unlisted.startsWith('-') ? 'Other discounts' : 'Other charges'}
          </Text>
          <Text tabular tone="secondary">
            {formatMoney(unlisted, order.currency)}
          </Text>
        </View>
      )}
      <Hairline />
      <View className="flex-row flex-wrap items-center gap-2">
        <Text variant="label">Total</Text>
        <StatusChip {...paymentLooks[order.paymentState]} />
        <Text tabular variant="heading" className="grow text-right">
          {formatMoney(order.total, order.currency)}
        </Text>
      </View>
    </Card>
  );
}
