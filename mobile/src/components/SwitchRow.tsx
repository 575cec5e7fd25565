import type { ReactElement } from 'react';
import { Pressable, Switch, View } from 'react-native';
import { usePalette } from '../theme/use-palette';
import type { Look } from './Icon';
import { Row } from './RowGroup';
import { useInk } from './Text';

interface Props extends Look {
  on: boolean;
  onSwitch: (on: boolean) => void;
}

/** The whole row takes a tap, since a switch alone is too small for a thumb. */
export function SwitchRow({ on, onSwitch, ...look }: Props): ReactElement {
  const thumb = useInk('inverse');
  const trackColor = { true: usePalette().colors.brand, false: useInk('grey') };
  // A browser colours the thumb of a switch that is on by a property of its own.
  const colors = { trackColor, thumbColor: thumb, activeThumbColor: thumb };
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => onSwitch(!on)}
      className="active:bg-muted"
    >
      <Row {...look}>
        <View>
          <Switch
            accessible
            aria-label={look.label}
            value={on}
            onValueChange={onSwitch}
            {...colors}
          />
        </View>
      </Row>
    </Pressable>
  );
}
