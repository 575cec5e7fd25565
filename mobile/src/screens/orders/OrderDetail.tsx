import { verticalLabels, type Order } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { useRead } from '../../api/reads';
import { Card } from '../../components/Card';
import { CopyButton } from '../../components/CopyButton';
import { Fact } from '../../components/Fact';
import { RecordHeading } from '../../components/RecordHeading';
import { ActionBar } from '../../features/actions/ActionBar';
import { LoadedPage } from '../../features/loading/Loaded';
import { orderActions } from '../../features/orders/actions';
import { orderStatusLook } from '../../features/orders/looks';
import { ItemsCard, PlacesCard } from '../../features/orders/OrderCards';
import { FollowUpNotice, NotesCard } from '../../features/orders/OrderNotes';
import { PeopleCard } from '../../features/orders/OrderPeople';
import { OrderProgress, PlatformNotice } from '../../features/orders/OrderProgress';
import { OrderTimeline } from '../../features/orders/OrderTimeline';
import { useNavigator } from '../../services/navigation';
import { useStaff } from '../../store/session';
import type { ScreenProps } from '../../types/screens';

function OrderHeading({ order }: { order: Order }): ReactElement {
  return (
    <RecordHeading
      caption={`${verticalLabels[order.vertical]} order`}
      title={order.code}
      status={orderStatusLook(order)}
    >
      <CopyButton what="order code" value={order.code} />
    </RecordHeading>
  );
}

export function OrderDetail({ route }: ScreenProps<'OrderDetail'>): ReactElement {
  const { role } = useStaff();
  const navigator = useNavigator();
  const read = useRead('getOrder', { params: { id: route.params.id } });
  return (
    <LoadedPage
      read={read}
      summary={(order) => (
        <>
          <OrderHeading order={order} />
          <Card className="gap-3 p-4">
            <Fact label="Customer" value={order.customerName} />
            {order.riderName && <Fact label="Assigned to" value={order.riderName} />}
          </Card>
          <PlacesCard order={order} />
          <ItemsCard order={order} />
        </>
      )}
      footer={(order) => <ActionBar actions={orderActions(order, role, navigator)} />}
    >
      {(order) => (
        <>
          <OrderHeading order={order} />
          <OrderProgress order={order} />
          <FollowUpNotice order={order} />
          <PlatformNotice order={order} />
          <PeopleCard order={order} />
          <PlacesCard order={order} />
          <ItemsCard order={order} />
          <OrderTimeline order={order} />
          <NotesCard order={order} />
        </>
      )}
    </LoadedPage>
  );
}
