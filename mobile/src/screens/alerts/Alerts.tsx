import { alertCategoriesOf, alertKinds, type AlertCategory } from '@delivery-ops/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { useList } from '../../api/reads';
import { FilterBar, PickerLine } from '../../components/FilterBar';
import { Picker } from '../../components/Picker';
import { AlertRow } from '../../features/alerts/AlertRow';
import { dismissSummary } from '../../features/alerts/notifier';
import { useOpenAlerts } from '../../features/alerts/open-alerts';
import { RecordList } from '../../features/loading/RecordList';
import { useStaff } from '../../store/session';

export function Alerts(): ReactElement {
  const categories = alertCategoriesOf(useStaff().role);
  const [category, setCategory] = useState<AlertCategory>();
  const list = useList('listAlertGroups', { query: { category } });
  const countedByBell = useOpenAlerts();
  useEffect(dismissSummary, []);
  return (
    <>
      {categories.length > 1 && (
        <FilterBar>
          <PickerLine>
            <Picker
              label="Category"
              icon="apps-outline"
              choices={[
                { value: undefined, label: 'All categories' },
                ...categories.map((value) => ({ value, label: alertKinds[value].title })),
              ]}
              value={category}
              onChange={setCategory}
            />
          </PickerLine>
        </FilterBar>
      )}
      <RecordList
        list={{ ...list, data: list.data ?? (category ? undefined : countedByBell) }}
        renderRow={(alert) => <AlertRow alert={alert} />}
        empty={{
          icon: 'notifications-outline',
          title: category ? 'No open alerts in this category' : 'No open alerts',
          message: 'An alert stays here until its cause is gone.',
        }}
      />
    </>
  );
}
