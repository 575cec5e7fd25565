import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { usePalette } from '../theme/use-palette';

export interface ToggleProps {
  label: string;
  on: boolean;
  onSwitch: (on: boolean) => void;
}

export function Toggle({ label, on, onSwitch }: ToggleProps): ReactElement {
  const { brand, outline, inverse } = usePalette().colors;
  return (
    <Switch
      accessible
      aria-label={label}
      value={on}
      onValueChange={onSwitch}
      trackColor={{ true: brand, false: outline }}
      thumbColor={inverse}
    />
  );
}
