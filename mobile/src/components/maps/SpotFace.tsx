import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { usePalette } from '../../theme/use-palette';
import { Text } from '../Text';
import { pictureOf, type Spot } from './spots';

/** A dot or a badge in its tone, or a group's count over a bar of its members' tones. */
export const SpotFace = memo(
  function SpotFace({ spot: { tone, group, badge } }: { spot: Spot }): ReactElement {
    const { colors, tones } = usePalette();
    return (
      // A phone would otherwise flatten this view, and crop the marker.
      <View collapsable={false} className="h-11 w-11 items-center justify-center">
        {group ? (
          <View
            className="h-11 w-11 items-center justify-center gap-0.5 rounded-full border bg-card"
            style={{ borderColor: colors.secondary }}
          >
            <Text variant="micro" allowFontScaling={false}>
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
            <Text variant="chip" tone={tone} allowFontScaling={false}>
              {badge}
            </Text>
          </View>
        ) : (
          <View
            className="h-6 w-6 rounded-full border-2"
            style={{ backgroundColor: tones[tone].ink, borderColor: colors.card }}
          />
        )}
      </View>
    );
  },
  (before, after) => pictureOf(before.spot) === pictureOf(after.spot),
);
