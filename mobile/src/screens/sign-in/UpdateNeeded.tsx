import { useEffect, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { loadStaff } from '../../api/client';
import { MessageCard } from '../../components/MessageCard';
import { APP_VERSION } from '../../config/settings';

const askServerAgain = (): void => void loadStaff().catch(() => undefined);

const remedy =
  Platform.OS === 'web'
    ? {
        advice: 'Reload to get the new one.',
        label: 'Reload',
        onPress: () => window.location.reload(),
      }
    : {
        advice: 'Install the latest from where you got it.',
        label: 'Check again',
        onPress: askServerAgain,
      };

/** Stands in for the whole app while the server will not have this version. */
export function UpdateNeeded(): ReactElement {
  const { advice, ...button } = remedy;
  useEffect(askServerAgain, []);
  return (
    <View role="main" className="flex-1 justify-center p-4">
      <MessageCard
        icon="arrow-up-circle-outline"
        title="Update the app"
        message={`Version ${APP_VERSION} is too old for your organisation's server. ${advice}`}
        button={button}
      />
    </View>
  );
}
