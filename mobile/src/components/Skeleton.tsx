import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Pulse } from './Pulse';

export function Skeleton({ cards = 4 }: { cards?: number }): ReactElement {
  return (
    <Pulse>
      <View accessible role="progressbar" aria-label="Loading" className="gap-3">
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
      </View>
    </Pulse>
  );
}
