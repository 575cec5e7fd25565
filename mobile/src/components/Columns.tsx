import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { isTextLarge } from '../theme/typography';

/** A word or an amount that half a card would break in two. */
const TOO_WIDE = /\S{16}/;

function needsRow(child: ReactNode): boolean {
  if (isTextLarge) return true;
  return isValidElement<{ value?: string }>(child) && TOO_WIDE.test(child.props.value ?? '');
}

const widths = { 2: 'grow basis-2/5', 3: 'grow basis-1/4' };

interface Props {
  count?: keyof typeof widths;
  children: ReactNode;
}

/** Equal columns, or one for large text. A child with a wide `value` takes a whole row. */
export function Columns({ count = 2, children }: Props): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(
        children,
        (child) =>
          child && <View className={needsRow(child) ? 'w-full' : widths[count]}>{child}</View>,
      )}
    </View>
  );
}
