import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Notice } from '../../components/Notice';
import { POLL_SECONDS, useFreshness } from '../../store/connectivity';

const notices = {
  offline: { icon: 'cloud-offline-outline', message: 'Offline — showing last data' },
  polling: {
    icon: 'sync-outline',
    tone: 'grey',
    message: `No live updates — refreshing every ${POLL_SECONDS} seconds`,
  },
} as const;

export function OfflineBanner(): ReactElement | null {
  const freshness = useFreshness();
  if (freshness === 'live') return null;
  return (
    <View className="px-4 pb-1.5 pt-2">
      <Notice {...notices[freshness]} />
    </View>
  );
}
