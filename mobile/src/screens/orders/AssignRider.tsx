import {
  assigneeNoun,
  judgeOrderAction,
  judgeReplacement,
  judgeReservation,
  type OrderDetail,
  type Rider,
} from '@delivery-ops/domain';
import { useEffect, type ReactElement } from 'react';
import { useRead } from '../../api/reads';
import { MessageCard } from '../../components/MessageCard';
import { Page } from '../../components/Page';
import { changeRiderInPlan } from '../../features/dispatch/plan-edits';
import { SuggestedRider } from '../../features/dispatch/SuggestedRider';
import { LoadPlaceholder } from '../../features/loading/Loaded';
import { NearestRiders } from '../../features/orders/NearestRiders';
import { ReservableRiders } from '../../features/orders/ReservableRiders';
import { askToAssign, askToHandOver } from '../../features/orders/rider-actions';
import { useStaff } from '../../store/session';
import type { ScreenProps } from '../../types/screens';

const verbs = {
  assign: 'Assign',
  reassign: 'Reassign',
  handOver: 'Hand over to',
  reserve: 'Reserve',
};

/** The one place where a rider is chosen for an order. */
export function AssignRider({ route, navigation }: ScreenProps<'AssignRider'>): ReactElement {
  const { id, replaces, to } = route.params;
  const purpose = to === 'handOver' || to === 'reserve' ? to : replaces ? 'reassign' : 'assign';
  const { role } = useStaff();
  const read = useRead('getOrder', { params: { id } });
  const order = read.data;
  const verb = to === 'plan' ? 'Change' : verbs[purpose];
  const title = `${verb} ${order ? assigneeNoun(order.vertical) : 'rider'}`;

  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  if (!order) {
    return (
      <Page>
        <LoadPlaceholder read={read} />
      </Page>
    );
  }

  // Someone else may have moved the order since this screen opened.
  const verdicts =
    purpose === 'reserve'
      ? [judgeReservation(order, role)]
      : [judgeReplacement(order, replaces), judgeOrderAction(purpose, order, role)];
  const obstacle = verdicts.find((verdict) => !verdict.allowed);
  if (obstacle) {
    return (
      <Page>
        <MessageCard
          icon="swap-horizontal-outline"
          title={order.code}
          message={obstacle.message}
          button={{ label: 'View order', onPress: () => navigation.popTo('OrderDetail', { id }) }}
        />
      </Page>
    );
  }

  if (purpose === 'reserve' && order.scheduledFor) {
    return <ReservableRiders order={order} at={order.scheduledFor} onDone={navigation.goBack} />;
  }
  if (purpose === 'handOver' && replaces) {
    return <HandOver order={order} holderId={replaces} onDone={navigation.goBack} />;
  }
  if (to === 'plan') {
    const putInPlan = (rider: Rider): void => {
      changeRiderInPlan(id, rider);
      navigation.goBack();
    };
    return <NearestRiders order={order} from={order.pickup} onChoose={putInPlan} />;
  }
  const assign = (rider: Pick<Rider, 'id' | 'name'>) =>
    askToAssign(order, rider, navigation.goBack);
  return (
    <NearestRiders order={order} from={order.pickup} onChoose={assign}>
      {purpose === 'assign' && <SuggestedRider order={order} onChoose={assign} />}
    </NearestRiders>
  );
}

interface HandOverProps {
  order: OrderDetail;
  holderId: string;
  onDone: () => void;
}

/** The order is with its rider, so distances are from them, or from the pickup if they have no place. */
function HandOver({ order, holderId, onDone }: HandOverProps): ReactElement {
  const read = useRead('getRider', { params: { id: holderId } });
  if (!read.data) {
    return (
      <Page>
        <LoadPlaceholder read={read} />
      </Page>
    );
  }
  const { lat, lng, name } = read.data;
  return (
    <NearestRiders
      order={order}
      from={lat === null || lng === null ? order.pickup : { lat, lng, text: name }}
      onChoose={(rider) => askToHandOver(order, rider, onDone)}
    />
  );
}
