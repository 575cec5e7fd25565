import { isOpenOrder, type Order } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { useList } from '../../api/reads';
import { ActionTrigger } from '../../features/actions/ActionBar';
import { RecordList } from '../../features/loading/RecordList';
import { orderPolling, knownFilters, orderQuery } from '../../features/orders/filters';
import { OrderFilters } from '../../features/orders/OrderFilters';
import { OrderRow } from '../../features/orders/OrderRow';
import { OrderSelectionBar } from '../../features/orders/OrderSelectionBar';
import { BulkResults } from '../../features/selection/BulkResults';
import { useSelection } from '../../features/selection/use-selection';
import { useToday } from '../../features/time/hooks';
import { useCan } from '../../store/session';
import type { ScreenProps } from '../../types/screens';

export function Orders({ route, navigation }: ScreenProps<'Orders'>): ReactElement {
  const filters = knownFilters(route.params ?? {}, useToday());
  const query = orderQuery(filters);
  const movesWithTime = query.stuck ?? query.late ?? query.upcoming;
  const orders = useList('listOrders', { query }, movesWithTime ? orderPolling : {});
  const selection = useSelection<Order>(orders, ({ status }) => isOpenOrder(status));
  const mayAct = useCan('orders.manage');

  if (selection.outcome) {
    const open = (id: string) => navigation.navigate('OrderDetail', { id });
    return <BulkResults {...selection.outcome} onOpen={open} onDone={selection.end} />;
  }

  const isFiltered = Object.values(filters).some(Boolean);
  const advice = query.q
    ? "Type 3 or more characters of a code or a customer's name, or their whole phone number."
    : 'Try a wider choice.';
  return (
    <>
      <OrderFilters filters={{ ...filters, of: route.params?.of }} onChange={navigation.setParams}>
        {mayAct && (
          <ActionTrigger
            compact
            kind="soft"
            label={selection.chosen ? 'Done' : 'Select'}
            onPress={selection.chosen ? selection.end : () => selection.choose([])}
          />
        )}
      </OrderFilters>
      <RecordList
        list={orders}
        renderRow={(order) => <OrderRow order={order} choice={selection.choiceOf(order)} />}
        empty={{
          icon: 'receipt-outline',
          title: 'No orders match these filters',
          message: isFiltered ? advice : 'New orders appear here as they arrive.',
          button: isFiltered
            ? { label: 'Clear filters', onPress: () => navigation.replaceParams({}) }
            : undefined,
        }}
      />
      <OrderSelectionBar selection={selection} query={query} />
    </>
  );
}
