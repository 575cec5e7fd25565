import {
  assigneeNoun,
  byDistanceFrom,
  judgeOrderAction,
  judgeReplacement,
  type Order,
} from '@delivery-ops/domain';
import { useEffect, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useRead } from '../../api/reads';
import { MessageCard } from '../../components/MessageCard';
import { Page } from '../../components/Page';
import { RecordHeading } from '../../components/RecordHeading';
import { Text } from '../../components/Text';
import { Missing } from '../../features/loading/Loaded';
import { RecordList } from '../../features/loading/RecordList';
import { askToAssign } from '../../features/orders/actions';
import { CandidateRow } from '../../features/orders/CandidateRow';
import { orderStatusLook } from '../../features/orders/looks';
import { useStaff } from '../../store/session';
import type { ScreenProps } from '../../types/screens';

function Heading({ order }: { order: Order }): ReactElement {
  return (
    <View className="gap-1">
      <RecordHeading caption="Order" title={order.code} status={orderStatusLook(order)} />
      <Text variant="small" tone="secondary">
        Nearest first to {order.pickup.text}
      </Text>
    </View>
  );
}

export function AssignRider({ route, navigation }: ScreenProps<'AssignRider'>): ReactElement {
  const { id, replaces } = route.params;
  const { role } = useStaff();
  const read = useRead('getOrder', { params: { id } });
  const riders = useRead('listRiders', { query: { online: true } });
  const order = read.data;
  const assignee = order ? assigneeNoun(order.vertical) : 'rider';

  const candidates = useMemo(
    () =>
      order &&
      riders.data &&
      byDistanceFrom(order.pickup, riders.data.items).map((one) => ({ ...one, id: one.rider.id })),
    [order, riders.data],
  );

  useEffect(() => {
    navigation.setOptions({ title: `${replaces ? 'Reassign' : 'Assign'} ${assignee}` });
  }, [navigation, replaces, assignee]);

  if (!order) {
    return (
      <Page>
        <Missing read={read} />
      </Page>
    );
  }

  // Someone else may have moved the order since this screen opened.
  const obstacle = [
    judgeReplacement(order, replaces),
    judgeOrderAction(order.riderId ? 'reassign' : 'assign', order, role),
  ].find((verdict) => !verdict.allowed);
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

  return (
    <RecordList
      ranked
      list={{ ...riders, data: candidates }}
      header={<Heading order={order} />}
      renderRow={({ rider, km }) => (
        <CandidateRow
          rider={rider}
          km={km}
          order={order}
          onPress={() => askToAssign(order, rider, navigation.goBack)}
        />
      )}
      empty={{
        icon: 'bicycle-outline',
        title: `No ${assignee} is online`,
        message: 'They appear here as soon as they come online.',
      }}
    />
  );
}
