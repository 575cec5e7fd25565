import { can } from '@delivery-ops/domain';
import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { KeyboardAvoidingView, Platform } from 'react-native';
import { Boundary } from '../components/Boundary';
import { TopBar } from '../components/TopBar';
import { OfflineBanner } from '../features/loading/OfflineBanner';
import { useStaff } from '../store/session';
import type { ScreenName, ScreenParams } from '../types/screens';
import { screenNames, screens } from './screens';

const Stack = createNativeStackNavigator<ScreenParams>();

/** One tab's stack. It holds every screen that the role may see, so any tab can open any record. */
export function TabStack({ root }: { root: ScreenName }): ReactElement {
  const { role } = useStaff();
  // A browser only covers the other tabs, so the Tab key would still reach their buttons.
  const isCovered = !useIsFocused() && Platform.OS === 'web';
  return (
    <Stack.Navigator
      initialRouteName={root}
      screenOptions={{ headerShown: false, contentStyle: isCovered && { display: 'none' } }}
      screenLayout={({ route, navigation, options, children }) => {
        const { topRight: TopRight } = screens[route.name];
        const isFirst = (navigation.getState().routes[0]?.key ?? route.key) === route.key;
        return (
          <KeyboardAvoidingView role="main" behavior="padding" className="flex-1">
            <TopBar
              title={options.title ?? ''}
              onBack={isFirst ? undefined : navigation.goBack}
              right={TopRight && <TopRight />}
            />
            <OfflineBanner />
            <Boundary>{children}</Boundary>
          </KeyboardAvoidingView>
        );
      }}
    >
      {screenNames
        .filter((name) => can(role, screens[name].needs))
        .map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            component={screens[name].component as ComponentType}
            options={{ title: screens[name].title }}
          />
        ))}
    </Stack.Navigator>
  );
}
