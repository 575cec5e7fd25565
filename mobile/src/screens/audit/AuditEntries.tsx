import { areasOf, businessDay, entityTypesIn } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { useList, useRead } from '../../api/reads';
import { FilterBar, PickerLine } from '../../components/FilterBar';
import { Picker } from '../../components/Picker';
import { SearchField } from '../../components/SearchField';
import { areaLooks, AuditRow } from '../../features/audit/AuditRow';
import { RecordList } from '../../features/loading/RecordList';
import { DayPicker } from '../../features/time/DayPicker';
import { useStaff } from '../../store/session';
import type { ScreenProps } from '../../types/screens';

export function AuditEntries({ route, navigation }: ScreenProps<'AuditEntries'>): ReactElement {
  const ownAreas = areasOf[useStaff().role];
  const area = ownAreas.find((own) => own === route.params?.area);
  const staffId = route.params?.staffId;
  const q = route.params?.q || undefined;
  const from = businessDay.safeParse(route.params?.from).data;
  const to = businessDay.safeParse(route.params?.to).data;
  const people = useRead('listAuditedPeople', {}).data?.items ?? [];
  const entries = useList('listAuditEntries', {
    query: { q, from, to, staffId, entityType: area && entityTypesIn([area]).join(',') },
  });

  /** Adds the e-mail address where two people have one name. */
  const labelOf = (name: string, email: string): string =>
    people.some((other) => other.name === name && other.email !== email)
      ? `${name} (${email})`
      : name;

  return (
    <>
      <FilterBar>
        <SearchField
          placeholder="Search by code or name"
          value={q}
          onSearch={(typed) => navigation.setParams({ q: typed })}
        />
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
              ...people.map(({ id, name, email }) => ({ value: id, label: labelOf(name, email) })),
            ]}
            value={staffId}
            onChange={(chosen) => navigation.setParams({ staffId: chosen })}
          />
        </PickerLine>
        <PickerLine>
          <DayPicker
            label="From"
            anyLabel="From the start"
            value={from}
            onChange={(day) =>
              navigation.setParams({ from: day, to: day && to && to < day ? day : to })
            }
          />
          <DayPicker
            label="To"
            anyLabel="Until now"
            value={to}
            onChange={(day) =>
              navigation.setParams({ to: day, from: day && from && from > day ? day : from })
            }
          />
        </PickerLine>
      </FilterBar>
      <RecordList
        list={entries}
        renderRow={(entry) => (
          <AuditRow entry={entry} person={labelOf(entry.staffName, entry.staffEmail)} />
        )}
        empty={{
          icon: 'document-text-outline',
          title: 'No entries',
          message:
            (area ?? staffId ?? q ?? from ?? to)
              ? 'Try a wider choice.'
              : 'What staff do is recorded here.',
        }}
      />
    </>
  );
}
