import type { ReactElement } from 'react';
import { FilterBar, PickerLine } from '../../components/FilterBar';
import { FilterPills } from '../../components/FilterPills';
import { Picker } from '../../components/Picker';
import { SearchField } from '../../components/SearchField';
import { DayPicker } from '../time/DayPicker';
import { billStatusChoices, categoryChoices, type BillParams } from './filters';

interface Props {
  filters: BillParams;
  onChange: (change: BillParams) => void;
}

export function BillFilters({ filters, onChange }: Props): ReactElement {
  return (
    <FilterBar>
      <SearchField
        placeholder="Customer, phone, meter or reference"
        value={filters.q}
        onSearch={(q) => onChange({ q })}
      />
      <PickerLine>
        <Picker
          label="Category"
          icon="apps-outline"
          choices={categoryChoices}
          value={filters.category}
          onChange={(category) => onChange({ category })}
        />
        <DayPicker
          anyLabel="All dates"
          value={filters.date}
          onChange={(date) => onChange({ date })}
        />
      </PickerLine>
      <FilterPills
        label="Status"
        choices={billStatusChoices}
        value={filters.status}
        onChange={(status) => onChange({ status })}
      />
    </FilterBar>
  );
}
