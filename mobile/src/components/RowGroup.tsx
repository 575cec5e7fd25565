import { Children, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { Tone } from '../theme/tokens';
import { isTextLarge } from '../theme/typography';
import { Card, Hairline } from './Card';
import { Icon, IconSquare, type Glyph } from './Icon';
import { Text } from './Text';

interface GroupProps {
  caption?: string;
  children: ReactNode;
}

/** Rows in one card, parted by hairlines. With no rows it shows nothing, its caption included. */
export function RowGroup({ caption, children }: GroupProps): ReactElement | null {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <View className="gap-2">
      {caption ? (
        <Text variant="caption" role="heading" className="mt-2 px-1">
          {caption}
        </Text>
      ) : null}
      <Card className="overflow-hidden">
        {Children.map(rows, (row, index) => (
          <>
            {index > 0 && <Hairline />}
            {row}
          </>
        ))}
      </Card>
    </View>
  );
}

interface RowProps {
  icon: Glyph;
  tone?: Tone;
  label: string;
  detail?: string;
  destructive?: boolean;
  onPress?: () => void;
  /** Shown before the chevron, as part of the row: a count pill or a value. */
  children?: ReactNode;
  /** A control of its own at the right, in place of the chevron: a switch or a button. */
  control?: ReactNode;
}

export function Row({
  icon,
  tone,
  label,
  detail,
  destructive = false,
  onPress,
  children,
  control,
}: RowProps): ReactElement {
  const layout = 'min-h-[60px] flex-1 flex-row items-center gap-3 px-4 py-2.5';
  const contents = (
    <>
      {!isTextLarge && <IconSquare icon={icon} tone={destructive ? 'red' : tone} size={36} />}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View className="grow basis-24">
          <Text variant="label" tone={destructive ? 'red' : 'ink'}>
            {label}
          </Text>
          {detail ? (
            <Text variant="small" tone="secondary">
              {detail}
            </Text>
          ) : null}
        </View>
        {children}
      </View>
      {onPress && !control && !destructive && <Icon name="chevron-forward" size={16} />}
    </>
  );
  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Pressable role="button" onPress={onPress} className={`${layout} active:bg-muted`}>
          {contents}
        </Pressable>
      ) : (
        <View className={layout}>{contents}</View>
      )}
      {control ? <View className="pr-3">{control}</View> : null}
    </View>
  );
}
