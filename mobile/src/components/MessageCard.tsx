import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme/tokens';
import { Button } from './Button';
import { Card } from './Card';
import { IconSquare, type Glyph } from './Icon';
import { Text } from './Text';

export interface MessageCardProps {
  icon: Glyph;
  tone?: Tone;
  title: string;
  message: string;
  button?: { label: string; onPress: () => void };
}

/** Stands where content would be: an empty list, a failed load, no connection. */
export function MessageCard({
  icon,
  tone,
  title,
  message,
  button,
}: MessageCardProps): ReactElement {
  return (
    <Card className="items-center gap-4 px-6 py-9">
      <IconSquare icon={icon} tone={tone} size={80} />
      <View className="gap-1.5">
        <Text variant="heading" role="heading" className="text-center">
          {title}
        </Text>
        <Text variant="small" tone="secondary" className="text-center web:text-balance">
          {message}
        </Text>
      </View>
      {button && <Button compact className="min-w-32" {...button} />}
    </Card>
  );
}
