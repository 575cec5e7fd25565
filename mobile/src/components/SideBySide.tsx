import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsWide } from '../theme/use-is-wide';

/** Stacks its children on a phone, and sets them two to a row in a wide window. */
export function SideBySide({ children }: { children: ReactNode }): ReactElement {
  if (!useIsWide()) return <>{children}</>;
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(
        children,
        (child) => child && <View className="min-w-0 shrink grow basis-2/5 gap-3">{child}</View>,
      )}
    </View>
  );
}
