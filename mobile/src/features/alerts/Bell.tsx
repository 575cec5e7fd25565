import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Text } from '../../components/Text';
import { useNavigator } from '../../services/navigation';
import { useCan } from '../../store/session';
import { MOST_COUNTED, useOpenAlerts } from './open-alerts';

export function Bell(): ReactElement | null {
  const navigator = useNavigator();
  const count = useOpenAlerts()?.length ?? 0;
  if (!useCan('alerts.receive')) return null;
  const figure = count > MOST_COUNTED ? `${MOST_COUNTED}+` : String(count);
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={count > 0 ? `Alerts, ${figure} open` : 'Alerts'}
        onPress={() => navigator.navigate('Alerts')}
      />
      {count > 0 && (
        <View
          aria-hidden
          pointerEvents="none"
          className="absolute right-0 top-1 min-w-[18px] items-center rounded-full bg-danger px-1 py-px"
        >
          <Text variant="micro" tone="inverse" maxFontSizeMultiplier={1.2}>
            {figure}
          </Text>
        </View>
      )}
    </View>
  );
}
