import { MIN_CODE_SEARCH } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { useList } from '../../api/reads';
import { ListFilters } from '../../features/loading/ListFilters';
import { RecordList } from '../../features/loading/RecordList';
import {
  knownFilters,
  orderQuery,
  statusChoices,
  stuckPolling,
  verticalChoices,
} from '../../features/orders/filters';
import { OrderRow } from '../../features/orders/OrderRow';
import { useToday } from '../../features/time/hooks';
import type { ScreenProps } from '../../types/screens';

export function Orders({ route, navigation }: ScreenProps<'Orders'>): ReactElement {
  const filters = knownFilters(route.params ?? {}, useToday());
  const query = orderQuery(filters);
  const orders = useList('listOrders', { query }, query.stuck ? stuckPolling : {});

  const isFiltered = Object.values(filters).some(Boolean);
  const isShortSearch = query.q !== undefined && query.q.length < MIN_CODE_SEARCH;
  const advice = isFiltered ? 'Try a wider choice.' : 'New orders appear here as they arrive.';

  return (
    <>
      <ListFilters
        searchHint="Search by order code"
        kind={{ name: 'vertical', label: 'Vertical', choices: verticalChoices }}
        statuses={statusChoices}
        filters={filters}
        onChange={navigation.setParams}
      />
      <RecordList
        list={orders}
        renderRow={(order) => <OrderRow order={order} />}
        empty={{
          icon: 'receipt-outline',
          title: 'No orders match these filters',
          message: isShortSearch
            ? `Type at least ${MIN_CODE_SEARCH} characters of the code.`
            : advice,
          button: isFiltered
            ? { label: 'Clear filters', onPress: () => navigation.replaceParams({}) }
            : undefined,
        }}
      />
    </>
  );
}
