import {
  formatMoney,
  groupBy,
  totalsOf,
  verticals,
  type DailyMetric,
  type MetricTotals,
} from '@delivery-ops/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { Figure } from '../../components/Figure';
import { IconSquare, type Look } from '../../components/Icon';
import { SideBySide } from '../../components/SideBySide';
import { Text } from '../../components/Text';
import { useStaff } from '../../store/session';
import type { Tone } from '../../theme/tokens';
import { verticalLook } from '../orders/looks';
import { DayChart } from './DayChart';

const GROSS_TITLE = 'Gross order value';

interface Trend {
  figure: Exclude<keyof MetricTotals, 'grossValue'>;
  title: string;
  meaning: string;
  /** A figure that some days lack is drawn as bars, since a line would dive to zero there. */
  shape: 'bars' | 'line';
  tone: Tone;
  unit?: string;
  format: (value: number) => string;
}

const counts = {
  shape: 'line',
  tone: 'brand',
  format: (value: number) => value.toLocaleString('en-US'),
} as const;

const trends: Trend[] = [
  { ...counts, figure: 'orderCount', title: 'Order count', meaning: 'By the day they were placed' },
  {
    ...counts,
    figure: 'newCustomers',
    title: 'New customers',
    meaning: 'Placed their first order',
  },
  {
    figure: 'completionPercent',
    title: 'Completion rate',
    meaning: 'Of orders completed or cancelled',
    shape: 'bars',
    tone: 'green',
    unit: '%',
    format: (value) => `${value.toFixed(1)}%`,
  },
  {
    figure: 'avgDeliveryMin',
    title: 'Average delivery time',
    meaning: 'Minutes from placing, or the booked time, to completion',
    shape: 'bars',
    tone: 'cyan',
    format: (value) => `${Math.round(value)} min`,
  },
];

interface CardProps {
  title: string;
  headline: string;
  meaning: string;
  children: ReactNode;
}

function MetricCard({ title, headline, meaning, children }: CardProps): ReactElement {
  return (
    <Card caption={title} className="grow gap-3 p-4">
      <View className="-mt-2">
        <Figure value={headline} />
        <Text variant="small" tone="secondary">
          {meaning}
        </Text>
      </View>
      {children}
    </Card>
  );
}

function Share({ icon, tone, label, value }: Look & { value: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <IconSquare icon={icon} tone={tone} size={28} />
      <View className="flex-1">
        <Text variant="chip" tone={tone}>
          {label}
        </Text>
        <Text variant="small">{value}</Text>
      </View>
    </View>
  );
}

export function MetricCards({ metrics }: { metrics: DailyMetric[] }): ReactElement {
  const { currency } = useStaff();
  const totals = totalsOf(metrics);
  const days = [...groupBy(metrics, ({ date }) => date)].map(([date, rows]) => ({
    date,
    rows,
    ...totalsOf(rows),
  }));

  return (
    <SideBySide>
      <MetricCard
        title={GROSS_TITLE}
        headline={formatMoney(totals.grossValue, currency)}
        meaning={`Completed orders by vertical, in ${currency}`}
      >
        <DayChart
          title={GROSS_TITLE}
          shape="bars"
          days={days.map(({ date, rows, grossValue }) => ({
            date,
            label: formatMoney(grossValue, currency),
            parts: rows.map((row) => ({
              value: Number(row.grossValue),
              tone: verticalLook(row.vertical).tone,
            })),
          }))}
        />
        <Columns>
          {verticals.map((kind) => {
            const { grossValue } = totalsOf(metrics.filter((row) => row.vertical === kind));
            return (
              <Share key={kind} {...verticalLook(kind)} value={formatMoney(grossValue, currency)} />
            );
          })}
        </Columns>
      </MetricCard>
      {trends.map(({ figure, title, meaning, shape, tone, unit, format }) => (
        <MetricCard
          key={figure}
          title={title}
          headline={totals[figure] === null ? 'None yet' : format(totals[figure])}
          meaning={meaning}
        >
          <DayChart
            title={title}
            shape={shape}
            unit={unit}
            days={days.map((day) => ({
              date: day.date,
              label: day[figure] === null ? 'None' : format(day[figure]),
              parts: [{ value: day[figure] ?? 0, tone }],
            }))}
          />
        </MetricCard>
      ))}
    </SideBySide>
  );
}
