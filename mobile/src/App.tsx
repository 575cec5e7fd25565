import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { lazy, useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { keepSendingSignOuts } from './api/sign-outs';
import { Boundary } from './components/Boundary';
import { Toasts } from './components/Toasts';
import { needsNewerApp } from './features/sign-in/app-version';
import { SignIn } from './screens/sign-in/SignIn';
import { UpdateNeeded } from './screens/sign-in/UpdateNeeded';
import { restoreSession, useSession } from './store/session';
import { fontAssets } from './theme/fonts';
import { useIsWide } from './theme/use-is-wide';

// A browser fetches everything behind sign-in only once someone has signed in.
const Shell = lazy(async () => ({ default: (await import('./navigation/Shell')).Shell }));

export function App(): ReactElement {
  const [fontsLoaded, fontError] = useFonts(fontAssets);
  const restored = useSession((session) => session.restored);
  // Another person, or another role, gets a shell that holds nothing of the last one's.
  const cacheKey = useSession(({ staff }) => staff && `${staff.id} ${staff.role}`);
  const isTooOld = useSession(({ staff }) => staff && needsNewerApp(staff));
  const isWide = useIsWide();
  useEffect(() => void restoreSession(), []);
  useEffect(() => (restored ? keepSendingSignOuts() : undefined), [restored]);

  const ready = restored && (fontsLoaded || fontError !== null);
  const signedIn =
    cacheKey && (isTooOld ? <UpdateNeeded /> : <Shell key={cacheKey} cacheKey={cacheKey} />);
  return (
    <SafeAreaProvider>
      <StatusBar style="auto" />
      <View className="flex-1 items-center bg-canvas">
        <View
          className={`w-full flex-1 ${cacheKey && isWide ? '' : 'max-w-column border-line sm:border-x'}`}
        >
          <Boundary>{ready && (signedIn ?? <SignIn />)}</Boundary>
          <Toasts key={cacheKey} />
        </View>
      </View>
    </SafeAreaProvider>
  );
}
