import { shiftDay, type BusinessDay } from '@delivery-ops/domain';
import { useMemo, type ReactElement } from 'react';
import { Picker } from '../../components/Picker';
import { nameDay } from './format';
import { useToday } from './hooks';

interface Props {
  label?: string;
  value: BusinessDay | undefined;
  onChange: (day: BusinessDay | undefined) => void;
  /** The label of choosing no day. Without one, a day must be chosen. */
  anyLabel?: string;
  /** Offers the coming days instead of the past ones. */
  ahead?: boolean;
  daysOffered?: number;
}

export function DayPicker({
  label = 'Date',
  value,
  onChange,
  anyLabel,
  ahead,
  daysOffered = 90,
}: Props): ReactElement {
  const today = useToday();
  const choices = useMemo(() => {
    const near = Array.from({ length: daysOffered }, (_, days) =>
      shiftDay(today, ahead ? days : -days),
    );
    const days = value && !near.includes(value) ? [...near, value] : near;
    return [
      ...(anyLabel ? [{ value: undefined, label: anyLabel }] : []),
      ...days.map((day) => ({ value: day, label: nameDay(day, today) })),
    ];
  }, [today, value, anyLabel, ahead, daysOffered]);
  return (
    <Picker
      label={label}
      icon="calendar-outline"
      choices={choices}
      value={value}
      onChange={onChange}
    />
  );
}
