import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { usePalette } from '../../theme/use-palette';
import { Text } from '../Text';
import { pictureOf, type MapPin } from './pins';

/** A dot or a badge in its tone, or a group's count over a bar of its members' tones. */
export const PinIcon = memo(
  function PinIcon({ pin: { tone, group, badge } }: { pin: MapPin }): ReactElement {
    const { colors, tones } = usePalette();
    return (
      // A phone would otherwise flatten this view, and crop the marker.
      <View collapsable={false} className="h-11 w-11 items-center justify-center">
        {group ? (
          <View
            className="h-11 w-11 items-center justify-center gap-0.5 rounded-full border bg-card"
            style={{ borderColor: colors.secondary }}
          >
            <Text variant="micro" maxFontSizeMultiplier={1}>
              {group.count}
            </Text>
            <View className="h-1.5 w-7 flex-row overflow-hidden rounded-full">
              {group.mix.map((part, index) => (
                <View key={index} style={{ flex: 1, backgroundColor: tones[part].ink }} />
              ))}
            </View>
          </View>
        ) : badge ? (
          <View
            className="h-6 min-w-6 items-center justify-center rounded-sm border-2 px-0.5"
            style={{ backgroundColor: tones[tone].wash, borderColor: tones[tone].ink }}
          >
            <Text variant="chip" tone={tone} maxFontSizeMultiplier={1}>
              {badge}
            </Text>
          </View>
        ) : (
          <View
            className="h-5 w-5 rounded-full border-2"
            style={{ backgroundColor: tones[tone].ink, borderColor: colors.card }}
          />
        )}
      </View>
    );
  },
  (before, after) => pictureOf(before.pin) === pictureOf(after.pin),
);
