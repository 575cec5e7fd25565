import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** Holds a list's `SearchField`, `PickerLine` and `FilterPills`, and stays put while it scrolls. */
export function FilterBar({ children }: { children: ReactNode }): ReactElement {
  return <View className="w-full max-w-page gap-2 self-center pb-1 pt-3">{children}</View>;
}

export function PickerLine({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row gap-2 px-4">{children}</View>;
}
