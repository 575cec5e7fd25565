import type { Period } from '@delivery-ops/domain';
import { useState, type ReactElement } from 'react';
import { PickerLine } from '../../components/FilterBar';
import { Picker } from '../../components/Picker';
import { DayPicker } from '../time/DayPicker';
import { useToday } from '../time/hooks';
import { usualPeriods } from './periods';

const DAYS_OFFERED = 2 * 366;
const OTHER = 'Other dates';

export function PeriodPicker({
  value: { from, to },
  onChange,
}: {
  value: Period;
  onChange: (period: Period) => void;
}): ReactElement {
  const periods = usualPeriods(useToday());
  const [wantsOther, setWantsOther] = useState(false);
  const usual = wantsOther ? undefined : periods.find((one) => one.from === from && one.to === to);

  function choose(label: string): void {
    const chosen = periods.find((one) => one.label === label);
    setWantsOther(!chosen);
    if (chosen) onChange({ from: chosen.from, to: chosen.to });
  }

  return (
    <>
      <PickerLine>
        <Picker
          label="Period"
          icon="calendar-outline"
          choices={[OTHER, ...periods.map(({ label }) => label)].map((label) => ({
            label,
            value: label,
          }))}
          value={usual?.label ?? OTHER}
          onChange={choose}
        />
      </PickerLine>
      {!usual && (
        <PickerLine>
          <DayPicker
            label="From"
            daysOffered={DAYS_OFFERED}
            value={from}
            onChange={(day = from) => onChange({ from: day, to: day > to ? day : to })}
          />
          <DayPicker
            label="To"
            daysOffered={DAYS_OFFERED}
            value={to}
            onChange={(day = to) => onChange({ from: day < from ? day : from, to: day })}
          />
        </PickerLine>
      )}
    </>
  );
}
