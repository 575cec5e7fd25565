import { reviewStatusLabels, statusesUnderReview, type ReviewStatus } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { useList } from '../../api/reads';
import { IconButton } from '../../components/Button';
import { FilterBar, PickerLine } from '../../components/FilterBar';
import { FilterPills } from '../../components/FilterPills';
import { Picker } from '../../components/Picker';
import { SearchField } from '../../components/SearchField';
import { RecordList } from '../../features/loading/RecordList';
import { StoreRow } from '../../features/stores/StoreRow';
import { useNavigator } from '../../services/navigation';
import type { ScreenProps } from '../../types/screens';

const emptyTitles = {
  pendingReview: 'No stores are waiting for review',
  active: 'No active stores',
  suspended: 'No suspended stores',
  rejected: 'No rejected stores',
};
const views = Object.keys(emptyTitles) as (keyof typeof emptyTitles)[];

const tabChoices = views
  .filter((view) => view !== 'rejected')
  .map((value: ReviewStatus) => ({ value, label: reviewStatusLabels[value] }));

const reviewChoices = [
  { value: undefined, label: 'Waiting for a decision' },
  { value: 'rejected', label: reviewStatusLabels.rejected },
] as const;

export function Stores({ route, navigation }: ScreenProps<'Stores'>): ReactElement {
  const view = views.find((each) => each === route.params?.status) ?? 'pendingReview';
  const tab = view === 'rejected' ? 'pendingReview' : view;
  const q = route.params?.q || undefined;
  const reviewStatus = view === 'pendingReview' ? statusesUnderReview.join() : view;
  const stores = useList('listStores', { query: q ? { q } : { reviewStatus } });
  const show = (status: ReviewStatus): void => navigation.setParams({ status });

  return (
    <>
      <FilterBar>
        <SearchField
          placeholder="Search by store name"
          value={q}
          onSearch={(typed) => navigation.setParams({ q: typed })}
        />
        {!q && (
          <FilterPills label="Review status" choices={tabChoices} value={tab} onChange={show} />
        )}
        {!q && tab === 'pendingReview' && (
          <PickerLine>
            <Picker
              label="Show"
              icon="funnel-outline"
              choices={reviewChoices}
              value={view === 'rejected' ? view : undefined}
              onChange={(status) => show(status ?? tab)}
            />
          </PickerLine>
        )}
      </FilterBar>
      <RecordList
        list={stores}
        renderRow={(store) => <StoreRow store={store} />}
        empty={{
          icon: 'storefront-outline',
          title: q ? 'No stores match this search' : emptyTitles[view],
          message: q ? 'Try fewer letters.' : 'Choose another tab, or add a store with +.',
        }}
      />
    </>
  );
}

export function NewStoreButton(): ReactElement {
  const navigator = useNavigator();
  return (
    <IconButton
      icon="add"
      label="New store"
      tone="brand"
      size={26}
      onPress={() => navigator.navigate('NewStore')}
    />
  );
}
