import type { ReactElement } from 'react';
import { FilterBar, PickerLine } from '../../components/FilterBar';
import { FilterPills, type Choice } from '../../components/FilterPills';
import { Picker } from '../../components/Picker';
import { SearchField } from '../../components/SearchField';
import { DayPicker } from '../time/DayPicker';

type Choices = readonly Choice<string | undefined>[];
type Filters = Partial<Record<'q' | 'date' | 'status' | 'vertical' | 'category', string>>;

interface Props {
  searchHint: string;
  /** The filter that says what kind of record it is. */
  kind: { name: 'vertical' | 'category'; label: string; choices: Choices };
  statuses: Choices;
  filters: Filters;
  onChange: (change: Filters) => void;
}

/** Search, kind, day and status, for the long lists: orders and bill payments. */
export function ListFilters({
  searchHint,
  kind,
  statuses,
  filters,
  onChange,
}: Props): ReactElement {
  return (
    <FilterBar>
      <SearchField placeholder={searchHint} value={filters.q} onSearch={(q) => onChange({ q })} />
      <PickerLine>
        <Picker
          label={kind.label}
          icon="apps-outline"
          choices={kind.choices}
          value={filters[kind.name]}
          onChange={(value) => onChange({ [kind.name]: value })}
        />
        <DayPicker
          anyLabel="All dates"
          value={filters.date}
          onChange={(date) => onChange({ date })}
        />
      </PickerLine>
      <FilterPills
        label="Status"
        choices={statuses}
        value={filters.status}
        onChange={(status) => onChange({ status })}
      />
    </FilterBar>
  );
}
