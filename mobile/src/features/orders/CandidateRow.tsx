import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Text } from '../../components/Text';
import { useOnline } from '../../store/connectivity';
import { isTextLarge } from '../../theme/typography';

interface Props {
  name: string;
  detail: string;
  /** What they have ahead of them. */
  outlook?: string;
  /** Why they cannot be chosen. */
  obstacle?: string;
  /** Why it may be unwise to choose them. */
  warning?: string;
  onPress: () => void;
  /** Shown at the right. */
  children?: ReactNode;
}

/** A rider who might take an order. */
export function CandidateRow({
  name,
  detail,
  outlook,
  obstacle,
  warning,
  onPress,
  children,
}: Props): ReactElement {
  const enabled = useOnline() && !obstacle;
  const caution = obstacle ?? warning;
  return (
    <Pressable
      role="button"
      disabled={!enabled}
      onPress={onPress}
      className={`flex-row flex-wrap items-center gap-3 rounded-lg border border-line px-4 py-3 active:bg-muted ${enabled ? 'bg-card' : 'border-dashed'}`}
    >
      {!isTextLarge && <Avatar name={name} tone={enabled ? 'brand' : 'grey'} />}
      <View className={`gap-0.5 ${isTextLarge ? 'w-full' : 'flex-1'}`}>
        <Text variant="label" tone={enabled ? 'ink' : 'secondary'} numberOfLines={2}>
          {name}
        </Text>
        <Text variant="small" tone="secondary">
          {detail}
        </Text>
        {outlook ? (
          <Text variant="small" tone="secondary" numberOfLines={2}>
            {outlook}
          </Text>
        ) : null}
        {caution ? (
          <Text variant="smallLabel" tone="amber">
            {caution}
          </Text>
        ) : null}
      </View>
      {children}
    </Pressable>
  );
}
