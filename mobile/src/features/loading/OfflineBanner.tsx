import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Notice } from '../../components/Notice';
import { useOnline } from '../../store/connectivity';

export function OfflineBanner(): ReactElement | null {
  if (useOnline()) return null;
  return (
    <View className="px-4 pb-1.5 pt-2">
      <Notice icon="cloud-offline-outline" message="Offline — showing last data" />
    </View>
  );
}
