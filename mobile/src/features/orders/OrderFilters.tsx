import { verticalLabels, verticals } from '@delivery-ops/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { PickerLine } from '../../components/FilterBar';
import { Pill } from '../../components/FilterPills';
import { Icon } from '../../components/Icon';
import { Picker } from '../../components/Picker';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { DayPicker } from '../time/DayPicker';
import { firstChoices, statusChoices, type OrderParams } from './filters';

const verticalChoices = verticals.map((value) => ({ value, label: verticalLabels[value] }));

interface Props {
  filters: OrderParams;
  onChange: (change: OrderParams) => void;
  /** Shown beside the search field. */
  children?: ReactNode;
}

/** Search and the first choices. The pickers stay out of the rows' way until they are wanted. */
export function OrderFilters({ filters, onChange, children }: Props): ReactElement {
  const { status, vertical, date, storeId, riderId } = filters;
  const pickedStatus = statusChoices.find(({ value }) => value === status)?.value;
  const isPicked = Boolean(pickedStatus ?? vertical ?? date);
  const [showsPickers, setShowsPickers] = useState(isPicked);

  // A day ahead means nothing outside Upcoming, nor a past one inside it.
  const chooseStatus = (next?: string) =>
    onChange({ status: next, date: [status, next].includes('upcoming') ? undefined : date });

  return (
    <View className="gap-1 pt-2">
      <View className="flex-row items-center pr-4">
        <View className="-mr-3.5 flex-1">
          <SearchField
            placeholder="Code, name or phone"
            value={filters.q}
            onSearch={(q) => onChange({ q })}
          />
        </View>
        <IconButton
          icon={isPicked ? 'funnel' : 'funnel-outline'}
          size={20}
          tone={isPicked || showsPickers ? 'brand' : 'ink'}
          label={showsPickers ? 'Hide filters' : 'More filters'}
          onPress={() => setShowsPickers(!showsPickers)}
        />
        {children}
      </View>
      <View className="flex-row flex-wrap gap-x-1.5 px-4">
        {firstChoices.map(({ value, label }) => (
          <Pill
            key={value}
            fills
            role="checkbox"
            label={label}
            chosen={value === status}
            onPress={() => chooseStatus(value === status ? undefined : value)}
          />
        ))}
      </View>
      {showsPickers && (
        <View className="gap-2">
          <PickerLine>
            <Picker
              label="Vertical"
              choices={[{ value: undefined, label: 'All verticals' }, ...verticalChoices]}
              value={vertical}
              onChange={(value) => onChange({ vertical: value })}
            />
            <Picker
              label="Status"
              choices={[{ value: undefined, label: 'Any status' }, ...statusChoices]}
              value={pickedStatus}
              onChange={chooseStatus}
            />
          </PickerLine>
          <PickerLine>
            <DayPicker
              anyLabel="All dates"
              ahead={status === 'upcoming'}
              value={date}
              onChange={(day) => onChange({ date: day })}
            />
          </PickerLine>
        </View>
      )}
      {(storeId ?? riderId) ? (
        <View className="mx-4 flex-row items-center gap-2 rounded-md bg-muted pl-3">
          <Icon
            name={storeId ? 'storefront-outline' : 'person-circle-outline'}
            size={18}
            tone="brand"
          />
          <Text variant="smallLabel" numberOfLines={1} className="flex-1">
            Orders of {filters.of ?? (storeId ? 'one store' : 'one rider')}
          </Text>
          <IconButton
            icon="close"
            size={18}
            label="Show everyone's orders"
            onPress={() => onChange({ storeId: undefined, riderId: undefined, of: undefined })}
          />
        </View>
      ) : null}
    </View>
  );
}
