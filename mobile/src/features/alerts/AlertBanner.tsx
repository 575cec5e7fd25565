import { SECOND } from '@delivery-ops/domain';
import { useEffect, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconSquare } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useIsToasting } from '../../components/Toasts';
import { closeBanner, useBanner } from '../../services/push/banner';

const SHOWN_FOR_MS = 8 * SECOND;

/** A browser's notification. It floats at the foot of the screen, clear of any pinned actions. */
export function AlertBanner({ above }: { above: number }): ReactElement | null {
  const isToasting = useIsToasting();
  const item = useBanner(({ queue }) => queue[0]);
  const id = item?.id;
  useEffect(() => {
    if (!id || isToasting) return;
    const timer = setTimeout(() => closeBanner(id), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [id, isToasting]);
  if (!item) return null;

  return (
    <View
      role="status"
      aria-label="New alert"
      className="absolute right-0 w-full max-w-column p-2"
      style={{ bottom: above }}
    >
      <Card floating className="flex-row items-center">
        <Pressable
          role="link"
          onPress={() => {
            useBanner.setState({ tapped: { ...item } });
            closeBanner(item.id);
          }}
          className="min-h-[52px] flex-1 flex-row items-center gap-3 py-2 pl-3 active:opacity-70"
        >
          <IconSquare icon="notifications-outline" size={36} />
          <View className="flex-1">
            <Text variant="smallLabel">{item.title}</Text>
            <Text variant="small" tone="secondary" numberOfLines={2}>
              {item.body}
            </Text>
          </View>
        </Pressable>
        <IconButton
          icon="close"
          label="Dismiss alert"
          size={18}
          onPress={() => closeBanner(item.id)}
        />
      </Card>
    </View>
  );
}
