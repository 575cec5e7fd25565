import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { Look } from './Icon';
import { Row } from './RowGroup';
import { Toggle, type ToggleProps } from './Toggle';

/** The whole row takes a tap, since a switch alone is too small for a thumb. */
export function SwitchRow({ on, onSwitch, ...look }: Look & ToggleProps): ReactElement {
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => onSwitch(!on)}
      className="active:bg-muted"
    >
      <Row {...look}>
        <Toggle label={look.label} on={on} onSwitch={onSwitch} />
      </Row>
    </Pressable>
  );
}
