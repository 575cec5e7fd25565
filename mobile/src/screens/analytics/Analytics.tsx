import { metricRanges, ROLL_UP_EVERY_MS } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { useRead } from '../../api/reads';
import { FilterBar } from '../../components/FilterBar';
import { FilterPills } from '../../components/FilterPills';
import { MetricCards } from '../../features/analytics/MetricCards';
import { LoadedPage } from '../../features/loading/Loaded';
import type { ScreenProps } from '../../types/screens';

const rangeChoices = metricRanges.map((value) => ({ value, label: `${value} days` }));

export function Analytics({ navigation, route }: ScreenProps<'Analytics'>): ReactElement {
  const days = metricRanges.find((range) => range === route.params?.days) ?? metricRanges[0];
  const read = useRead('getMetrics', { query: { days } }, { refetchInterval: ROLL_UP_EVERY_MS });
  return (
    <>
      <FilterBar>
        <FilterPills
          label="Range"
          choices={rangeChoices}
          value={days}
          onChange={(chosen) => navigation.setParams({ days: chosen })}
        />
      </FilterBar>
      <LoadedPage read={read}>
        {({ items }) => <MetricCards key={days} metrics={items} />}
      </LoadedPage>
    </>
  );
}
