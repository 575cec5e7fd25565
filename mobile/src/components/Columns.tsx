import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { textScale } from '../theme/text-scale';

/** A word or an amount that half a card would break in two. */
const TOO_WIDE = /\S{16}/;
const MOST_SCALE_IN_HALF = 1.3;

function needsRow(child: ReactNode): boolean {
  if (textScale > MOST_SCALE_IN_HALF) return true;
  return isValidElement<{ value?: string }>(child) && TOO_WIDE.test(child.props.value ?? '');
}

/** Two equal columns, or one for large text. An odd last child takes the whole row, as does one with a wide `value`. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(
        children,
        (child) =>
          child && <View className={needsRow(child) ? 'w-full' : 'grow basis-2/5'}>{child}</View>,
      )}
    </View>
  );
}
