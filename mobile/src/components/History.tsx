import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme/tokens';
import { isTextLarge } from '../theme/typography';
import { usePalette } from '../theme/use-palette';
import { Text } from './Text';

export interface HistoryEntry {
  title: string;
  detail?: string;
  when: string;
  tone: Tone;
}

/** Dated entries on a thread, in the order given. */
export function History({ entries }: { entries: readonly HistoryEntry[] }): ReactElement {
  const { tones } = usePalette();
  return (
    <View role="list">
      {entries.map(({ title, detail, when, tone }, index) => {
        const isLast = index === entries.length - 1;
        return (
          <View key={index} role="listitem" className="flex-row gap-3">
            <View className={`items-center ${isTextLarge ? 'pt-3.5' : 'pt-1.5'}`}>
              <View
                className="h-2.5 w-2.5 rounded-full"
                style={{ backgroundColor: tones[tone].ink }}
              />
              {!isLast && <View className="mt-1.5 w-0.5 flex-1 rounded-full bg-line" />}
            </View>
            <View className={`flex-1 ${isLast ? '' : 'pb-3.5'}`}>
              <View className="flex-row flex-wrap items-baseline gap-x-3">
                <Text variant="label" className="grow basis-32">
                  {title}
                </Text>
                <Text variant="small" tone="secondary">
                  {when}
                </Text>
              </View>
              {detail ? (
                <Text variant="small" tone="secondary">
                  {detail}
                </Text>
              ) : null}
            </View>
          </View>
        );
      })}
    </View>
  );
}
