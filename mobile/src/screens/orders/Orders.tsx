import { MIN_CODE_SEARCH } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { useListing } from '../../api/reads';
import { FilterBar, PickerLine } from '../../components/FilterBar';
import { FilterPills } from '../../components/FilterPills';
import { Picker } from '../../components/Picker';
import { SearchField } from '../../components/SearchField';
import { RecordList } from '../../features/loading/RecordList';
import {
  knownFilters,
  orderQuery,
  statusChoices,
  stuckPolling,
  verticalChoices,
} from '../../features/orders/filters';
import { OrderRow } from '../../features/orders/OrderRow';
import { DayPicker } from '../../features/time/DayPicker';
import { useToday } from '../../features/time/hooks';
import type { ScreenProps } from '../../types/screens';

export function Orders({ route, navigation }: ScreenProps<'Orders'>): ReactElement {
  const filters = knownFilters(route.params ?? {}, useToday());
  const query = orderQuery(filters);
  const orders = useListing('listOrders', { query }, query.stuck ? stuckPolling : {});

  const isFiltered = Object.values(filters).some(Boolean);
  const isShortSearch = query.q !== undefined && query.q.length < MIN_CODE_SEARCH;
  const advice = isFiltered ? 'Try a wider choice.' : 'New orders appear here as they arrive.';

  return (
    <>
      <FilterBar>
        <SearchField
          placeholder="Search by order code"
          value={filters.q}
          onSearch={(q) => navigation.setParams({ q })}
        />
        <PickerLine>
          <Picker
            label="Vertical"
            icon="apps-outline"
            choices={verticalChoices}
            value={filters.vertical}
            onChange={(vertical) => navigation.setParams({ vertical })}
          />
          <DayPicker
            anyLabel="All dates"
            value={filters.date}
            onChange={(date) => navigation.setParams({ date })}
          />
        </PickerLine>
        <FilterPills
          label="Status"
          choices={statusChoices}
          value={filters.status}
          onChange={(status) => navigation.setParams({ status })}
        />
      </FilterBar>
      <RecordList
        listing={orders}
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
