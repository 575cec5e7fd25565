import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { AppState, Linking } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { tray } from '../../services/push/tray';

/** Shown while the system withholds notifications. It looks again on return from the settings. */
export function PermissionNotice(): ReactElement | null {
  const [denied, setDenied] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const look = () => void tray.isDenied().then(setDenied);
      const foreground = AppState.addEventListener('change', look);
      look();
      return () => foreground.remove();
    }, []),
  );
  if (!denied) return null;
  return (
    <Notice
      icon="notifications-off-outline"
      message="Notifications are off. Alerts show only under the bell."
    >
      <Button
        compact
        kind="outline"
        label="Open settings"
        onPress={() => void Linking.openSettings()}
      />
    </Notice>
  );
}
