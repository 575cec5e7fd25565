import { can } from '@delivery-ops/domain';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useMemo, type ReactElement } from 'react';
import { queryClient, savedReadsOf } from '../api/cache';
import { stayLive } from '../api/live';
import { Confirmations } from '../features/actions/Confirmations';
import { AlertDelivery } from '../features/alerts/AlertDelivery';
import { navigationRef } from '../services/navigation';
import { useStaff } from '../store/session';
import { palettes, type Palette } from '../theme/tokens';
import { useIsWide } from '../theme/use-is-wide';
import { usePalette } from '../theme/use-palette';
import { linkingFor } from './linking';
import { screens } from './screens';
import { tabRoute, tabs } from './tabs';
import { TabBar } from './TabBar';
import { TabStack } from './TabStack';

const Tabs = createBottomTabNavigator();

function navigationTheme(palette: Palette): Theme {
  const { brand, canvas, card, ink, line, danger } = palette.colors;
  return {
    ...DefaultTheme,
    dark: palette === palettes.dark,
    colors: {
      primary: brand,
      background: canvas,
      card,
      text: ink,
      border: line,
      notification: danger,
    },
  };
}

/** Everything behind sign-in. `cacheKey` says whose saved lists may be shown. */
export function Shell({ cacheKey }: { cacheKey: string }): ReactElement {
  const { role } = useStaff();
  const palette = usePalette();
  const isWide = useIsWide();
  const linking = useMemo(() => linkingFor(role), [role]);
  useEffect(() => stayLive(), []);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={savedReadsOf(cacheKey)}>
      <NavigationContainer
        ref={navigationRef}
        linking={linking}
        theme={navigationTheme(palette)}
        documentTitle={{ formatter: (options) => `${options?.title ?? 'Staff'} · Delivery Ops` }}
      >
        <Tabs.Navigator
          backBehavior="history"
          screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
          tabBar={(props) => <TabBar {...props} />}
        >
          {tabs
            .filter(({ root }) => can(role, screens[root].needs))
            .map(({ root }) => (
              <Tabs.Screen key={root} name={tabRoute(root)}>
                {() => <TabStack root={root} />}
              </Tabs.Screen>
            ))}
        </Tabs.Navigator>
        <Confirmations />
        {can(role, 'alerts.receive') && <AlertDelivery />}
      </NavigationContainer>
    </PersistQueryClientProvider>
  );
}
