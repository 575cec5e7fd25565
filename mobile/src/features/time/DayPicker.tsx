import { shiftDay, type BusinessDay } from '@delivery-ops/domain';
import { useMemo, type ReactElement } from 'react';
import { Picker } from '../../components/Picker';
import { nameDay } from './format';
import { useToday } from './hooks';

const DAYS_OFFERED = 90;

interface Props {
  label?: string;
  value: BusinessDay | undefined;
  onChange: (day: BusinessDay | undefined) => void;
  /** The label of choosing no day. Without one, a day must be chosen. */
  anyLabel?: string;
}

export function DayPicker({ label = 'Date', value, onChange, anyLabel }: Props): ReactElement {
  const today = useToday();
  const choices = useMemo(() => {
    const recent = Array.from({ length: DAYS_OFFERED }, (_, back) => shiftDay(today, -back));
    const days = value && !recent.includes(value) ? [...recent, value] : recent;
    return [
      ...(anyLabel ? [{ value: undefined, label: anyLabel }] : []),
      ...days.map((day) => ({ value: day, label: nameDay(day, today) })),
    ];
  }, [today, value, anyLabel]);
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
