import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { usePalette } from '../theme/use-palette';
import { Text } from './Text';

/** True for the row whose record is open beside its list. */
export const IsCurrentRow = createContext(false);

interface Props {
  caption?: string;
  onPress?: () => void;
  /** Read out in place of the contents of a card that can be pressed. */
  label?: string;
  /** Makes a card that can be pressed a checkbox. */
  checked?: boolean;
  /** Lies over other content, as a toast does, so its edge and shadow are stronger. */
  floating?: boolean;
  /** Replaces the default padding and gap. */
  className?: string;
  children: ReactNode;
}

export function Card({
  caption,
  onPress,
  label,
  checked,
  floating = false,
  className = 'gap-3 p-4',
  children,
}: Props): ReactElement {
  const { shadow, lift } = usePalette();
  const style = { boxShadow: floating ? lift : shadow };
  const isMarked = use(IsCurrentRow) || checked;
  const edge = isMarked ? 'border-brand' : floating ? 'border-outline' : 'border-line';
  const surface = `rounded-lg border bg-card ${edge} ${className}`;
  const contents = (
    <>
      {caption ? (
        <Text variant="caption" role="heading">
          {caption}
        </Text>
      ) : null}
      {children}
    </>
  );
  return onPress ? (
    <Pressable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      aria-label={label}
      onPress={onPress}
      className={`${surface} active:bg-muted`}
      style={style}
    >
      {contents}
    </Pressable>
  ) : (
    <View className={surface} style={style}>
      {contents}
    </View>
  );
}

export function Hairline(): ReactElement {
  return <View className="h-px bg-line" />;
}
