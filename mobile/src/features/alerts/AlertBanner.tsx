import { SECOND } from '@delivery-ops/domain';
import { useEffect, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconSquare } from '../../components/Icon';
import { Text } from '../../components/Text';
import { closeBanner, useBanner } from '../../services/push/banner';

const SHOWN_FOR_MS = 8 * SECOND;

/** A browser's notification. It lies over the title and leaves the top bar's buttons in reach. */
export function AlertBanner(): ReactElement | null {
  const item = useBanner(({ queue }) => queue[0]);
  const id = item?.id;
  useEffect(() => {
    if (!id) return;
    const timer = setTimeout(() => closeBanner(id), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [id]);
  if (!item) return null;

  return (
    <View
      role="status"
      aria-label="New alert"
      className="absolute left-[52px] right-[52px] top-0.5"
    >
      <Card className="flex-row items-center">
        <Pressable
          role="link"
          onPress={() => {
            useBanner.setState({ tapped: { ...item } });
            closeBanner(item.id);
          }}
          className="min-h-[52px] flex-1 flex-row items-center gap-2 py-1 pl-2 active:opacity-70"
        >
          <IconSquare icon="notifications-outline" size={28} />
          <View className="flex-1">
            <Text variant="smallLabel">{item.title}</Text>
            <Text variant="micro" tone="secondary" numberOfLines={2}>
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
