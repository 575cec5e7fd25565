import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { ToggleProps } from './Toggle';

/** A browser has no switch of its own. */
export function Toggle({ label, on, onSwitch }: ToggleProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={on}
      onPress={() => onSwitch(!on)}
      className={`w-12 rounded-full border-2 p-0.5 ${on ? 'items-end border-brand bg-brand' : 'border-outline bg-muted'}`}
    >
      <View className={`h-5 w-5 rounded-full ${on ? 'bg-inverse' : 'bg-outline'}`} />
    </Pressable>
  );
}
