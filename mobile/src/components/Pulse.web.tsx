import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** By CSS: with `Animated` each frame is a render, which restarts that of the awaited screen. */
export function Pulse({ children }: { children: ReactNode }): ReactElement {
  return <View className="web:motion-safe:animate-pulse">{children}</View>;
}
