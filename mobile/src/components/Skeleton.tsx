import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Platform, View } from 'react-native';
import { Card } from './Card';

export function Skeleton({ cards = 4 }: { cards?: number }): ReactElement {
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    // In a browser each frame is a render, which keeps restarting that of the awaited screen.
    if (Platform.OS === 'web') return;
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: true });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={{ opacity, gap: 12 }}>
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index}>
          <View className="flex-row items-center gap-3">
            <View className="h-10 w-10 rounded-md bg-line" />
            <View className="flex-1 gap-2">
              <View className="h-3.5 w-2/5 rounded-full bg-line" />
              <View className="h-3 w-3/5 rounded-full bg-muted" />
            </View>
          </View>
          <View className="h-3 rounded-full bg-muted" />
        </Card>
      ))}
    </Animated.View>
  );
}
