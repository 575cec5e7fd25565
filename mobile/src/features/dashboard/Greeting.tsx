import { wallClock } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text, useInk } from '../../components/Text';
import { useClock } from '../../store/clock';
import { useFreshness } from '../../store/connectivity';
import { useStaff } from '../../store/session';

const freshnessLooks = {
  live: { label: 'Live', tone: 'green' },
  polling: { label: 'Delayed', tone: 'amber' },
  offline: { label: 'Last known', tone: 'grey' },
} as const;

function partOfDay(time: string): string {
  if (time < '12:00') return 'morning';
  return time < '17:00' ? 'afternoon' : 'evening';
}

export function Greeting({ summary }: { summary: string }): ReactElement {
  const { displayName, timeZone } = useStaff();
  const { label, tone } = freshnessLooks[useFreshness()];
  const part = useClock((now) => partOfDay(wallClock(now, timeZone).time));
  const dot = useInk(tone);
  return (
    <View className="gap-1 pb-1">
      <Text variant="title" role="heading">
        Good {part}, {displayName.split(' ')[0]}
      </Text>
      <View className="flex-row items-center gap-2">
        <View className="h-2 w-2 rounded-full" style={{ backgroundColor: dot }} />
        <Text variant="small" tone="secondary" className="flex-1">
          {label} · {summary}
        </Text>
      </View>
    </View>
  );
}
