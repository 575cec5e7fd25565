import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Pressable, ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { useIsWide } from '../theme/use-is-wide';
import { Text } from './Text';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface PillProps {
  label: string;
  chosen: boolean;
  disabled?: boolean;
  /** Shares out the width of a row that is too narrow for the usual padding. */
  fills?: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  onLayout?: (event: LayoutChangeEvent) => void;
}

export function Pill({ label, chosen, fills, role = 'radio', ...props }: PillProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-checked={chosen}
      className={`min-h-11 justify-center active:opacity-70 ${fills ? 'grow' : ''} ${props.disabled ? 'opacity-50' : ''}`}
      {...props}
    >
      <View
        className={`min-w-11 items-center rounded-full border py-2 ${fills ? 'px-1.5' : 'px-3.5'} ${chosen ? 'border-brand bg-brand' : 'border-line bg-card'}`}
      >
        <Text variant="smallLabel" tone={chosen ? 'inverse' : 'secondary'}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

interface Props<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

const LEAD_IN = 140;

export function FilterPills<Value>({
  label,
  choices,
  value,
  onChange,
}: Props<Value>): ReactElement {
  // A mouse cannot swipe.
  const wraps = useIsWide();
  const row = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Record<number, number>>({});
  const chosenAt = offsets[choices.findIndex((choice) => choice.value === value)] ?? 0;

  // A list may open on a filter whose pill lies beyond the edge.
  useEffect(() => row.current?.scrollTo({ x: Math.max(0, chosenAt - LEAD_IN) }), [chosenAt]);

  return (
    <ScrollView
      ref={row}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName={`gap-x-2 px-4 ${wraps ? 'w-full flex-wrap' : ''}`}
    >
      {choices.map((choice, index) => (
        <Pill
          key={String(choice.value)}
          label={choice.label}
          chosen={choice.value === value}
          onPress={() => onChange(choice.value)}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsets((known) => ({ ...known, [index]: layout.x }))
          }
        />
      ))}
    </ScrollView>
  );
}
