import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Look } from './Icon';
import { StatusChip } from './StatusChip';
import { Text } from './Text';

interface Props {
  caption: string;
  title: string;
  status: Look;
  /** Shown straight after the title: a copy button. */
  children?: ReactNode;
}

/** Opens a detail screen: what the record is, and where it stands. */
export function RecordHeading({ caption, title, status, children }: Props): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1.5">
      <View className="shrink grow gap-0.5">
        <Text variant="caption">{caption}</Text>
        <View className="flex-row items-center">
          <Text variant="title" role="heading" className="shrink">
            {title}
          </Text>
          <View className="-my-2.5">{children}</View>
        </View>
      </View>
      <StatusChip {...status} />
    </View>
  );
}
