import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** Two equal columns, for tiles or fields. An odd last child takes the whole row. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(children, (child) => child && <View className="grow basis-2/5">{child}</View>)}
    </View>
  );
}
