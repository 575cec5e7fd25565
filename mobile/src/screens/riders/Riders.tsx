import type { ReactElement } from 'react';
import { useList } from '../../api/reads';
import { FilterBar } from '../../components/FilterBar';
import { FilterPills } from '../../components/FilterPills';
import { Row, RowGroup } from '../../components/RowGroup';
import { SearchField } from '../../components/SearchField';
import { RecordList } from '../../features/loading/RecordList';
import { presencePolling } from '../../features/riders/presence';
import { RiderRow } from '../../features/riders/RiderRow';
import type { ScreenProps } from '../../types/screens';

const views = [
  { value: undefined, label: 'All', query: {} },
  { value: 'online', label: 'Online', query: { online: true } },
  { value: 'active', label: 'Active', query: { status: 'active' } },
  { value: 'suspended', label: 'Suspended', query: { status: 'suspended' } },
];

export function Riders({ route, navigation }: ScreenProps<'Riders'>): ReactElement {
  const { q, status } = route.params ?? {};
  const view = views.find(({ value }) => value === status);
  const riders = useList('listRiders', { query: { ...view?.query, q } }, presencePolling);
  const isFiltered = Boolean(q ?? view?.value);

  return (
    <>
      <FilterBar>
        <SearchField
          placeholder="Search by name or phone"
          value={q}
          onSearch={(text) => navigation.setParams({ q: text })}
        />
        <FilterPills
          label="Status"
          choices={views}
          value={view?.value}
          onChange={(value) => navigation.setParams({ status: value })}
        />
      </FilterBar>
      <RecordList
        list={riders}
        header={
          <RowGroup>
            <Row
              icon="map-outline"
              label="Live map"
              detail="Where online riders are now"
              onPress={() => navigation.navigate('RidersMap')}
            />
          </RowGroup>
        }
        renderRow={(rider) => <RiderRow rider={rider} />}
        empty={{
          icon: 'bicycle-outline',
          title: isFiltered ? 'No riders match these filters' : 'No riders yet',
          message: isFiltered ? 'Try a wider choice.' : 'Riders appear here as they join.',
        }}
      />
    </>
  );
}
