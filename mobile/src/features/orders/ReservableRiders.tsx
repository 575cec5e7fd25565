import {
  assigneeNoun,
  bookingsClash,
  matchesSearch,
  type Instant,
  type Order,
  type ReservableRider,
} from '@delivery-ops/domain';
import { useState, type ReactElement } from 'react';
import { useRead } from '../../api/reads';
import { FilterBar } from '../../components/FilterBar';
import { SearchField } from '../../components/SearchField';
import { RecordList } from '../loading/RecordList';
import { useMomentFormat, useTimeOfDay } from '../time/hooks';
import { CandidateRow } from './CandidateRow';
import { PickerHeading } from './PickerHeading';
import { askToReserve } from './rider-actions';

interface Props {
  order: Order;
  /** The order's booked time. */
  at: Instant;
  onDone: () => void;
}

/** Everyone who could take a booking, online or not, each with their other bookings that day. */
export function ReservableRiders({ order, at, onDone }: Props): ReactElement {
  const timeOf = useTimeOfDay();
  const formatMoment = useMomentFormat();
  const riders = useRead('listReservableRiders', { query: { vertical: order.vertical } });
  const bookings = useRead('listBookings', { query: { at } });
  const [q, setQ] = useState<string>();
  const found = riders.data?.items.filter(({ name }) => !q || matchesSearch(q, { texts: [name] }));

  function renderRow(rider: ReservableRider): ReactElement {
    const others = (bookings.data?.items ?? [])
      .filter(({ riderId, orderId }) => riderId === rider.id && orderId !== order.id)
      .map((other) => ({ ...other, time: timeOf(other.scheduledFor) }));
    const clashes = others
      .filter(({ scheduledFor }) => bookingsClash(scheduledFor, at))
      .map(({ code, time }) => `${code} at ${time}`);
    const clash = clashes.length > 0 ? `Clashes with ${clashes.join(', ')}` : undefined;
    const times = others.map(({ time }) => time).join(', ');
    return (
      <CandidateRow
        name={rider.name}
        detail={times ? `Booked at ${times}` : 'No other booking that day'}
        obstacle={rider.id === order.reservedRiderId ? 'Reserved already' : undefined}
        warning={clash}
        onPress={() => askToReserve(order, rider, { clash, onDone })}
      />
    );
  }

  return (
    <>
      <FilterBar>
        <SearchField placeholder="Search by name" value={q} onSearch={setQ} />
      </FilterBar>
      <RecordList
        // Until the bookings have come, everyone would look free.
        list={bookings.data ? { ...riders, data: found } : { ...bookings, data: undefined }}
        header={
          <PickerHeading order={order} hint={`${formatMoment(at)} · ${order.dropoff.text}`} />
        }
        renderRow={renderRow}
        empty={{
          icon: 'calendar-outline',
          title: `No ${assigneeNoun(order.vertical)} found`,
          message: 'Only active ones who serve this vertical can be reserved.',
        }}
      />
    </>
  );
}
