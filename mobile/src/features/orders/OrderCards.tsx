import {
  assigneeNoun,
  formatMoney,
  isService,
  multiplyMoney,
  type OrderDetail,
} from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CallButton } from '../../components/CallButton';
import { Card, Hairline } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { Icon, type Glyph } from '../../components/Icon';
import { StatusChip } from '../../components/StatusChip';
import { Text } from '../../components/Text';
import { useCan } from '../../store/session';
import type { Tone } from '../../theme/tokens';
import { ActionTrigger } from '../actions/ActionBar';
import { useMomentFormat } from '../time/hooks';
import { askForNote } from './actions';
import { paymentLooks } from './looks';

interface Props {
  order: OrderDetail;
}

export function PeopleCard({ order }: Props): ReactElement {
  const { customerName, customerPhone, riderName, riderPhone } = order;
  return (
    <Card>
      <Fact label="Customer" value={customerName}>
        {customerPhone ? <CallButton name={customerName} phone={customerPhone} /> : null}
      </Fact>
      <Hairline />
      <Fact label={assigneeNoun(order.vertical)} value={riderName ?? 'Not assigned'}>
        {riderName && riderPhone ? <CallButton name={riderName} phone={riderPhone} /> : null}
      </Fact>
    </Card>
  );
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
      {order.scheduledFor ? (
        <Stop
          icon="calendar-outline"
          tone="brand"
          label="Scheduled for"
          value={formatMoment(order.scheduledFor)}
        />
      ) : null}
      {order.storeName ? (
        <Stop icon="storefront-outline" tone="blue" label="Store" value={order.storeName} />
      ) : null}
      <Stop icon="radio-button-on" tone="green" label={from} value={order.pickup.text} />
      <Stop icon="location" tone="red" label={to} value={order.dropoff.text} />
    </Card>
  );
}

export function ItemsCard({ order }: Props): ReactElement {
  return (
    <Card caption={isService(order.vertical) ? 'Service details' : 'Items'}>
      {order.items.map(({ name, qty, price }, index) => (
        <View key={index} className="flex-row gap-2">
          <Text variant="label" tone="brand" className="min-w-6">
            {qty}×
          </Text>
          <Text className="flex-1">{name}</Text>
          <Text tabular tone="secondary">
            {formatMoney(multiplyMoney(price, qty), order.currency)}
          </Text>
        </View>
      ))}
      {order.items.length === 0 && <Text tone="secondary">Nothing is listed on this order.</Text>}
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

export function NotesCard({ order }: Props): ReactElement {
  const formatMoment = useMomentFormat();
  const mayAdd = useCan('orders.manage');
  return (
    <Card caption="Notes">
      {order.notes.map(({ id, text, staffName, at }) => (
        <View key={id} className="gap-0.5">
          <Text selectable>{text}</Text>
          <Text variant="small" tone="secondary">
            {staffName ?? 'Customer'} · {formatMoment(at)}
          </Text>
        </View>
      ))}
      {order.notes.length === 0 && <Text tone="secondary">No notes yet.</Text>}
      {mayAdd && (
        <ActionTrigger
          compact
          kind="soft"
          icon="add"
          label="Add note"
          onPress={() => askForNote(order)}
        />
      )}
    </Card>
  );
}
