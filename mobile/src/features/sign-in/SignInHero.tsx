import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { Card } from '../../components/Card';
import { IconSquare, type Glyph } from '../../components/Icon';
import type { Tone } from '../../theme/tokens';
import { usePalette } from '../../theme/use-palette';

const BLOCK = { width: 84, height: 62, street: 14 };
const blocks = Array.from({ length: 63 }, (_, index) => ({
  x: ((index % 7) - 1) * (BLOCK.width + BLOCK.street) - 20,
  y: (Math.floor(index / 7) - 1) * (BLOCK.height + BLOCK.street) - 12,
}));
const ROUTE = 'M71 285V221q0-12 12-12h172q12 0 12-12V133';

const stops: { icon: Glyph; tone: Tone; left: `${number}%`; top: `${number}%` }[] = [
  { icon: 'restaurant-outline', tone: 'amber', left: '11%', top: '26%' },
  { icon: 'sparkles-outline', tone: 'cyan', left: '39%', top: '14%' },
  { icon: 'bag-handle-outline', tone: 'green', left: '77%', top: '58%' },
];

/** A city plan with one delivery crossing it. */
export function SignInHero(): ReactElement {
  const { colors, tones } = usePalette();
  return (
    <View
      aria-hidden
      className="min-h-40 flex-1 overflow-hidden rounded-b-[40px]"
      style={{ backgroundColor: tones.brand.wash }}
    >
      <View className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="0 0 390 400" preserveAspectRatio="xMidYMid slice">
          <G transform="rotate(-10 195 200)">
            {blocks.map((corner, index) => (
              <Rect
                key={index}
                {...corner}
                width={BLOCK.width}
                height={BLOCK.height}
                rx={14}
                fill={colors.brand}
                opacity={index % 4 === 0 ? 0.14 : 0.07}
              />
            ))}
            <Path
              d={ROUTE}
              fill="none"
              stroke={colors.brand}
              strokeWidth={6}
              strokeLinecap="round"
            />
            <Circle
              cx={71}
              cy={285}
              r={9}
              fill={colors.card}
              stroke={colors.brand}
              strokeWidth={5}
            />
            <Circle cx={267} cy={133} r={30} fill={colors.brand} opacity={0.18} />
            <Circle cx={267} cy={133} r={16} fill={colors.brand} />
            <Circle cx={267} cy={133} r={6} fill={colors.inverse} />
            <Circle cx={169} cy={209} r={19} fill={colors.card} />
            <Path d="M179 209l-18-9 4 9-4 9z" fill={colors.brand} />
          </G>
        </Svg>
      </View>
      {stops.map(({ icon, tone, left, top }) => (
        <View key={icon} className="absolute" style={{ left, top }}>
          <Card className="p-1">
            <IconSquare icon={icon} tone={tone} />
          </Card>
        </View>
      ))}
    </View>
  );
}
