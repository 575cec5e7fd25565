import type { BusinessDay } from '@delivery-ops/domain';
import { useState, type ReactElement } from 'react';
import { Pressable, View, type GestureResponderEvent } from 'react-native';
import { BarChart, LineChart } from 'react-native-gifted-charts';
import { IconButton } from '../../components/Button';
import { Text } from '../../components/Text';
import { fontFamilies, type Tone } from '../../theme/tokens';
import { usePalette } from '../../theme/use-palette';
import { formatDay } from '../time/format';
import { abbreviate, AXIS_STEPS, axisStep } from './plot';

const PLOT_HEIGHT = 132;
const CHART_HEIGHT = PLOT_HEIGHT + 20;
const AXIS_WIDTH = 44;
const BAR_SHARE = 0.7;

/** Bars stack a day's parts, and a line joins their sums. */
export interface PlottedDay {
  date: BusinessDay;
  parts: { value: number; tone: Tone }[];
  /** The day's value in words. */
  label: string;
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
  const [chosen, setChosen] = useState<number>();
  const sums = days.map(({ parts }) => parts.reduce((sum, part) => sum + part.value, 0));
  const step = axisStep(sums);
  const plotWidth = width - AXIS_WIDTH;
  const band = plotWidth / days.length;
  const dayNames = days.map(({ date }) => formatDay(date, 'd MMM'));
  const marked = [0, Math.floor(days.length / 2), days.length - 1].map((day) => dayNames[day]);
  const peak = Math.max(...sums);

  function chooseDay({ nativeEvent }: GestureResponderEvent): void {
    // A browser's click has its place under another name, and a key press has none.
    const { locationX, offsetX }: { locationX?: number; offsetX?: number } = nativeEvent;
    const day = Math.floor((locationX ?? offsetX ?? plotWidth) / band);
    setChosen(Math.max(0, Math.min(day, days.length - 1)));
  }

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
    <View>
      <View
        accessible
        role="img"
        aria-label={`${title} by day, ${dayNames[0]} to ${dayNames.at(-1)}. Highest: ${abbreviate(peak)}${unit}`}
        className="overflow-hidden"
        style={{ paddingTop: CHART_HEIGHT }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {/* Out of the flow, so that the plot's own width never holds its container open. */}
        <View className="absolute left-0 top-0">{plotWidth > 0 && plot}</View>
        {/* The library cuts a label to the width of its bar, which at 90 days is three points. */}
        <View className="flex-row justify-between" style={{ marginLeft: AXIS_WIDTH }}>
          {marked.map((name) => (
            <Text key={name} variant="micro" tone="secondary">
              {name}
            </Text>
          ))}
        </View>
      </View>
      {chosen !== undefined && (
        <View
          className="absolute top-1 w-px bg-ink"
          style={{ left: AXIS_WIDTH + (chosen + 0.5) * band, height: CHART_HEIGHT - 8 }}
        />
      )}
      <Pressable
        role="button"
        aria-label={`${title} on one day`}
        className="absolute right-0 top-0"
        style={{ left: AXIS_WIDTH, height: CHART_HEIGHT }}
        onPress={chooseDay}
      />
      {chosen !== undefined && <DayValue days={days} chosen={chosen} onChoose={setChosen} />}
    </View>
  );
}

interface DayValueProps {
  days: PlottedDay[];
  chosen: number;
  onChoose: (day: number) => void;
}

/** At 90 days a thumb covers a fortnight, so the arrows step to the day that was meant. */
function DayValue({ days, chosen, onChoose }: DayValueProps): ReactElement | null {
  const day = days[chosen];
  if (!day) return null;
  const step = (by: number) => () => onChoose((chosen + by + days.length) % days.length);
  return (
    <View className="mt-2 flex-row items-center rounded-md bg-muted">
      <IconButton icon="chevron-back" label="Day before" size={18} onPress={step(-1)} />
      <Text variant="smallLabel" role="status" className="flex-1 text-center">
        {formatDay(day.date)} · {day.label}
      </Text>
      <IconButton icon="chevron-forward" label="Day after" size={18} onPress={step(1)} />
    </View>
  );
}
