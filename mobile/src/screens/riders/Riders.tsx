import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useList } from '../../api/reads';
import { Button } from '../../components/Button';
import { FilterBar } from '../../components/FilterBar';
import { FilterPills } from '../../components/FilterPills';
import { SearchField } from '../../components/SearchField';
import { RecordList } from '../../features/loading/RecordList';
import { riderPolling } from '../../features/riders/presence';
import { RiderRow } from '../../features/riders/RiderRow';
import { useIsWide } from '../../theme/use-is-wide';
import type { ScreenProps } from '../../types/screens';

const views = [
  { value: undefined, label: 'All', query: {} },
  { value: 'online', label: 'Online', query: { online: true, status: 'active' } },
  { value: 'active', label: 'Active', query: { status: 'active' } },
  { value: 'suspended', label: 'Suspended', query: { status: 'suspended' } },
];

export function Riders({ route, navigation }: ScreenProps<'Riders'>): ReactElement {
  const { q, status } = route.params ?? {};
  const view = views.find(({ value }) => value === status);
  const riders = useList('listRiders', { query: { ...view?.query, q } }, riderPolling);
  const isBesideMap = useIsWide();
  const isFiltered = Boolean(q ?? view?.value);

  return (
    <>
      <FilterBar>
        <View className="flex-row items-center">
          <View className="flex-1">
            <SearchField
              placeholder="Search by name or phone"
              value={q}
              onSearch={(text) => navigation.setParams({ q: text })}
            />
          </View>
          {!isBesideMap && (
            <Button
              compact
              kind="soft"
              icon="map-outline"
              label="Map"
              spokenLabel="Live map"
              onPress={() => navigation.navigate('RidersMap')}
              className="-ml-2 mr-4"
            />
          )}
        </View>
        <FilterPills
          label="Status"
          choices={views}
          value={view?.value}
          onChange={(value) => navigation.setParams({ status: value })}
        />
      </FilterBar>
      <RecordList
        list={riders}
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
