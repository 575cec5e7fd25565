import {
  assigneeNoun,
  assigneeObstacle,
  byDistanceFrom,
  MAX_ACTIVE_ORDERS,
  vehicleLabels,
  type OrderDetail,
  type Place,
  type Rider,
  type RiderAtDistance,
} from '@delivery-ops/domain';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useList } from '../../api/reads';
import { Text } from '../../components/Text';
import { RecordList } from '../loading/RecordList';
import { counted } from '../payments/wording';
import { obstacleLabel } from '../riders/looks';
import { CandidateRow } from './CandidateRow';
import { PickerHeading } from './PickerHeading';

interface Props {
  order: OrderDetail;
  /** Where the chosen rider must go first. */
  from: Place;
  onChoose: (rider: Rider) => void;
}

/** The riders who are online, nearest first. */
export function NearestRiders({ order, from, onChoose }: Props): ReactElement {
  const riders = useList('listRiders', { query: { online: true } });
  const { lat, lng } = from;
  const candidates = useMemo(
    () =>
      riders.data &&
      byDistanceFrom({ lat, lng }, riders.data).map((one) => ({ ...one, id: one.rider.id })),
    [lat, lng, riders.data],
  );
  return (
    <RecordList
      ranked
      list={{ ...riders, data: candidates }}
      header={<PickerHeading order={order} hint={`Nearest first to ${from.text}`} />}
      renderRow={({ rider, km }) => (
        <NearRider rider={rider} km={km} order={order} onChoose={onChoose} />
      )}
      empty={{
        icon: 'bicycle-outline',
        title: `No ${assigneeNoun(order.vertical)} is online`,
        message: 'They appear here as soon as they come online.',
      }}
    />
  );
}

function NearRider({
  rider,
  km,
  order,
  onChoose,
}: RiderAtDistance & Omit<Props, 'from'>): ReactElement {
  const obstacle = assigneeObstacle(rider, order);
  const load = rider.activeOrderCount;
  const reservation = rider.id === order.reservedRiderId ? ' · Reserved for it' : '';
  return (
    <CandidateRow
      name={rider.name}
      detail={`${vehicleLabels[rider.vehicle]} · ${counted(load, 'active order')}${reservation}`}
      obstacle={obstacle ? obstacleLabel(obstacle, order.vertical) : undefined}
      warning={order.declinedRiderIds.includes(rider.id) ? 'Declined this order' : undefined}
      onPress={() => onChoose(rider)}
    >
      <View className="items-end gap-2">
        <Text
          tabular
          variant={km === null ? 'small' : 'heading'}
          tone={obstacle ? 'secondary' : 'ink'}
        >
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
    </CandidateRow>
  );
}
