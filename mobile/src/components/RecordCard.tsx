import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { isTextLarge } from '../theme/typography';
import { Card, Hairline } from './Card';
import { Icon, IconSquare, type Glyph, type Look, type Mark } from './Icon';
import { StatusChip } from './StatusChip';
import { Text, type Ink } from './Text';

interface Props {
  /** The icon square at the left. Large text takes its room, unless it is a checkbox. */
  mark: Mark;
  title: string;
  subtitle: string;
  status?: Look;
  /** Makes the row a checkbox. */
  checked?: boolean;
  onPress?: () => void;
  /** The footer under the hairline: usually two `Remark`s. */
  children?: ReactNode;
}

/** A row of any list of records. */
export function RecordCard({
  mark,
  title,
  subtitle,
  status,
  checked,
  onPress,
  children,
}: Props): ReactElement {
  // A name wraps beside its chip. An amount cannot, so the chip moves beneath it.
  const titleWidth = title.includes(' ') && !isTextLarge ? 'grow basis-24' : 'shrink grow';
  return (
    <Card checked={checked} onPress={onPress} className="gap-2.5 px-4 py-3">
      <View className="flex-row items-center gap-3">
        {(!isTextLarge || checked !== undefined) && (
          <IconSquare icon={mark.icon} tone={mark.tone} />
        )}
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
            <Text variant="heading" numberOfLines={2} className={titleWidth}>
              {title}
            </Text>
            {status && <StatusChip {...status} />}
          </View>
          <Text variant="small" tone="secondary" numberOfLines={isTextLarge ? 4 : 2}>
            {subtitle}
          </Text>
        </View>
      </View>
      {children ? (
        <>
          <Hairline />
          <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
            {children}
          </View>
        </>
      ) : null}
    </Card>
  );
}

interface RemarkProps {
  icon: Glyph;
  text: string;
  tone?: Ink;
}

export const Remark = memo(function Remark({
  icon,
  text,
  tone = 'secondary',
}: RemarkProps): ReactElement {
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <Icon name={icon} size={15} tone={tone} />
      <Text variant="smallLabel" tone={tone} numberOfLines={2} className="shrink">
        {text}
      </Text>
    </View>
  );
});
