import { Platform } from 'react-native';
import { endSession } from '../../api/client';

export function signOut(): void {
  // The next person starts at the dashboard, not at the last one's address.
  if (Platform.OS === 'web') window.history.replaceState(null, '', '/');
  endSession();
}
