import type { BusinessDay } from '@delivery-ops/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { BarChart, LineChart } from 'react-native-gifted-charts';
import { Text } from '../../components/Text';
import { fontFamilies, type Tone } from '../../theme/tokens';
import { usePalette } from '../../theme/use-palette';
import { formatDay } from '../time/format';
import { abbreviate, AXIS_STEPS, axisStep } from './plot';

const PLOT_HEIGHT = 132;
const AXIS_WIDTH = 44;
const BAR_SHARE = 0.7;

/** Bars stack a day's parts, and a line joins their sums. */
export interface PlottedDay {
  date: BusinessDay;
  parts: { value: number; tone: Tone }[];
}

interface Props {
  title: string;
  shape: 'bars' | 'line';
  days: PlottedDay[];
  unit?: string;
}

export function DayChart({ title, shape, days, unit = '' }: Props): ReactElement {
  const { colors, tones } = usePalette();
  const [width, setWidth] = useState(0);
  const sums = days.map(({ parts }) => parts.reduce((sum, part) => sum + part.value, 0));
  const step = axisStep(sums);
  const plotWidth = width - AXIS_WIDTH;
  const band = plotWidth / days.length;
  const dayNames = days.map(({ date }) => formatDay(date, 'd MMM'));
  const marked = [0, Math.floor(days.length / 2), days.length - 1].map((day) => dayNames[day]);
  const peak = Math.max(...sums);

  const axes = {
    width: plotWidth,
    height: PLOT_HEIGHT,
    maxValue: step * AXIS_STEPS,
    noOfSections: AXIS_STEPS,
    yAxisLabelTexts: Array.from({ length: AXIS_STEPS + 1 }, (_, n) => abbreviate(n * step) + unit),
    yAxisLabelWidth: AXIS_WIDTH,
    yAxisTextStyle: { color: colors.secondary, fontFamily: fontFamilies.regular, fontSize: 11 },
    yAxisThickness: 0,
    xAxisColor: colors.line,
    xAxisLength: plotWidth,
    xAxisLabelsHeight: 0,
    rulesColor: colors.line,
    rulesLength: plotWidth,
    rulesType: 'solid',
    endSpacing: 0,
    disableScroll: true,
  };

  const plot =
    shape === 'bars' ? (
      <BarChart
        {...axes}
        disablePress
        barWidth={band * BAR_SHARE}
        spacing={band * (1 - BAR_SHARE)}
        initialSpacing={(band * (1 - BAR_SHARE)) / 2}
        stackData={days.map(({ parts }) => ({
          stacks: parts.map(({ value, tone }) => ({ value, color: tones[tone].fill })),
        }))}
      />
    ) : (
      <LineChart
        {...axes}
        areaChart
        hideDataPoints
        spacing={band}
        initialSpacing={band / 2}
        color={tones.brand.ink}
        startFillColor={tones.brand.ink}
        endFillColor={tones.brand.ink}
        startOpacity={0.25}
        endOpacity={0.02}
        data={sums.map((value) => ({ value }))}
      />
    );

  return (
    <View
      accessible
      role="img"
      aria-label={`${title} by day, ${dayNames[0]} to ${dayNames.at(-1)}. Highest: ${abbreviate(peak)}${unit}`}
      className="overflow-hidden"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View style={{ height: PLOT_HEIGHT + 20 }}>{plotWidth > 0 && plot}</View>
      {/* The library cuts a label to the width of its bar, which at 90 days is three points. */}
      <View className="flex-row justify-between" style={{ marginLeft: AXIS_WIDTH }}>
        {marked.map((name) => (
          <Text key={name} variant="micro" tone="secondary">
            {name}
          </Text>
        ))}
      </View>
    </View>
  );
}
