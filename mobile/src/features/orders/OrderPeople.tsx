import { assigneeNoun, isWaiting, type OrderDetail } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { CallButton } from '../../components/CallButton';
import { Card, Hairline } from '../../components/Card';
import { CopyButton } from '../../components/CopyButton';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useNavigator } from '../../services/navigation';
import { useCan } from '../../store/session';

interface ContactProps {
  /** In lower case: "customer". */
  part: string;
  name: string;
  phone?: string;
  link?: { label: string; open: () => void };
}

function Contact({ part, name, phone, link }: ContactProps): ReactElement {
  const details = (
    <>
      <Text variant="caption">{part}</Text>
      <View className="flex-row items-center gap-0.5">
        <Text variant="label" tone={link ? 'brand' : 'ink'} selectable={!link} className="shrink">
          {name}
        </Text>
        {link && <Icon name="chevron-forward" size={16} tone="brand" />}
      </View>
      {phone ? (
        <Text tabular variant="small" tone="secondary" selectable={!link}>
          {phone}
        </Text>
      ) : null}
    </>
  );
  return (
    <View className="flex-row items-center">
      {link ? (
        <Pressable
          role="button"
          aria-label={link.label}
          onPress={link.open}
          className="min-h-11 flex-1 justify-center active:opacity-70"
        >
          {details}
        </Pressable>
      ) : (
        <View className="flex-1">{details}</View>
      )}
      {phone ? (
        <View className="-mr-2 flex-row">
          <CopyButton what={`${part}'s number`} value={phone} />
          <CallButton name={name} phone={phone} />
        </View>
      ) : null}
    </View>
  );
}

export function PeopleCard({ order }: { order: OrderDetail }): ReactElement {
  const navigator = useNavigator();
  const readsRiders = useCan('riders.manage');
  const { storeId, storeName } = order;
  const isReserved = isWaiting(order.status) && order.reservedRiderId !== null;
  const riderId = isReserved ? order.reservedRiderId : order.riderId;
  const riderName = (isReserved ? order.reservedRiderName : order.riderName) ?? 'Not assigned';
  return (
    <Card className="gap-2.5 px-4 py-3">
      <Contact part="customer" name={order.customerName} phone={order.customerPhone} />
      <Hairline />
      <Contact
        part={`${isReserved ? 'reserved ' : ''}${assigneeNoun(order.vertical)}`}
        name={riderName}
        phone={order.riderPhone}
        link={
          riderId && readsRiders
            ? {
                label: `Open ${riderName}`,
                open: () => navigator.navigate('RiderDetail', { id: riderId }),
              }
            : undefined
        }
      />
      {storeId && storeName ? (
        <>
          <Hairline />
          <Contact
            part="store"
            name={storeName}
            phone={order.storePhone}
            link={{
              label: `Open orders of ${storeName}`,
              open: () => navigator.navigate('Orders', { storeId, of: storeName, status: 'open' }),
            }}
          />
        </>
      ) : null}
    </Card>
  );
}
