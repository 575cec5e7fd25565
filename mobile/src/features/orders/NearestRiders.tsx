import {
  assigneeNoun,
  assigneeObstacle,
  byDistanceFrom,
  MAX_ACTIVE_ORDERS,
  MINUTE,
  shift,
  staleAt,
  vehicleLabels,
  type BusyRider,
  type OrderDetail,
  type Place,
  type Rider,
  type RiderAtDistance,
} from '@delivery-ops/domain';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useList, useRead } from '../../api/reads';
import { Text } from '../../components/Text';
import { useClock } from '../../store/clock';
import { RecordList } from '../loading/RecordList';
import { counted } from '../numbers/counted';
import { obstacleLabel } from '../riders/looks';
import { riderPolling } from '../riders/presence';
import { formatDuration } from '../time/format';
import { CandidateRow } from './CandidateRow';
import { PickerHeading } from './PickerHeading';

interface Props {
  order: OrderDetail;
  /** Where the chosen rider must go first. */
  from: Place;
  onChoose: (rider: Rider) => void;
  /** Shown above the list. */
  children?: ReactNode;
}

/** The riders who are online, nearest first. */
export function NearestRiders({ order, from, onChoose, children }: Props): ReactElement {
  const riders = useList('listRiders', { query: { online: true } });
  const busy = useRead('listBusyRiders', {}, riderPolling).data?.items;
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
      header={
        <PickerHeading order={order} hint={`Nearest first to ${from.text}`}>
          {children}
        </PickerHeading>
      }
      renderRow={({ rider, km }) => (
        <NearRider
          rider={rider}
          km={km}
          round={busy?.find(({ riderId }) => riderId === rider.id)}
          order={order}
          onChoose={onChoose}
        />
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
  round,
  order,
  onChoose,
}: RiderAtDistance & Omit<Props, 'from'> & { round?: BusyRider }): ReactElement {
  const obstacle = assigneeObstacle(rider, order);
  const load = rider.activeOrderCount;
  const reservation = rider.id === order.reservedRiderId ? ' · Reserved for it' : '';
  const outlook = useClock((now) => {
    if (!round || load === 0) return '';
    const isSoon = round.freeAt < shift(now, MINUTE);
    const free = isSoon ? 'any minute' : `in ${formatDuration(now, round.freeAt)}`;
    return `Free ${free} · heading to ${round.headingTo}`;
  });
  const staleness = useClock((now) =>
    rider.locatedAt && staleAt(now)(rider)
      ? `Position is ${formatDuration(rider.locatedAt, now)} old`
      : undefined,
  );
  return (
    <CandidateRow
      name={rider.name}
      detail={`${vehicleLabels[rider.vehicle]} · ${counted(load, 'active order')}${reservation}`}
      outlook={outlook}
      obstacle={obstacle ? obstacleLabel(obstacle, order.vertical) : undefined}
      warning={order.declinedRiderIds.includes(rider.id) ? 'Declined this order' : staleness}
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
