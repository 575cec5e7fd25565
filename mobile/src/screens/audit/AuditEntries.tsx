import { areasOf, entityTypesIn } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { useList, useRead } from '../../api/reads';
import { FilterBar, PickerLine } from '../../components/FilterBar';
import { Picker } from '../../components/Picker';
import { areaLooks, AuditRow } from '../../features/audit/AuditRow';
import { RecordList } from '../../features/loading/RecordList';
import { useStaff } from '../../store/session';
import type { ScreenProps } from '../../types/screens';

export function AuditEntries({ route, navigation }: ScreenProps<'AuditEntries'>): ReactElement {
  const ownAreas = areasOf[useStaff().role];
  const area = ownAreas.find((own) => own === route.params?.area);
  const staffId = route.params?.staffId;
  const people = useRead('listAuditedPeople', {}).data?.items ?? [];
  const entries = useList('listAuditEntries', {
    query: { staffId, entityType: area && entityTypesIn([area]).join(',') },
  });

  return (
    <>
      <FilterBar>
        <PickerLine>
          <Picker
            label="Area"
            icon="apps-outline"
            choices={[
              { value: undefined, label: 'All areas' },
              ...ownAreas.map((value) => ({ value, label: areaLooks[value].label })),
            ]}
            value={area}
            onChange={(chosen) => navigation.setParams({ area: chosen })}
          />
          <Picker
            label="Person"
            icon="person-outline"
            choices={[
              { value: undefined, label: 'Everyone' },
              ...people.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={staffId}
            onChange={(chosen) => navigation.setParams({ staffId: chosen })}
          />
        </PickerLine>
      </FilterBar>
      <RecordList
        list={entries}
        renderRow={(entry) => <AuditRow entry={entry} />}
        empty={{
          icon: 'document-text-outline',
          title: 'No entries',
          message: (area ?? staffId) ? 'Try a wider choice.' : 'What staff do is recorded here.',
        }}
      />
    </>
  );
}
