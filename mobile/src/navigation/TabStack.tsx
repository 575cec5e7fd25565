import { can } from '@delivery-ops/domain';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { Platform } from 'react-native';
import { TopBar } from '../components/TopBar';
import { Bell } from '../features/alerts/Bell';
import { useStaff } from '../store/session';
import { canBecomeWide, useIsWide } from '../theme/use-is-wide';
import type { ScreenName, ScreenParams } from '../types/screens';
import { closeBesideList } from './lists';
import { Panes } from './Panes';
import { ScreenFrame } from './ScreenFrame';
import { screenNames, screens } from './screens';

const Stack = createNativeStackNavigator<ScreenParams>();

/** One tab's stack. It holds every screen that the role may see, so any tab can open any record. */
export function TabStack({ root }: { root: ScreenName }): ReactElement {
  const { role } = useStaff();
  // A change of layout starts the screens afresh, so a tablet keeps one whichever way it is held.
  const isNativeStack = !useIsWide() && !canBecomeWide() && Platform.OS !== 'web';
  return (
    <Stack.Navigator
      initialRouteName={root}
      screenOptions={{ headerShown: false }}
      UNSTABLE_router={closeBesideList}
      layout={isNativeStack ? undefined : (stack) => <Panes {...stack} />}
      screenLayout={({ route, navigation, options, children }) => {
        const { topRight: TopRight } = screens[route.name];
        const isFirst = (navigation.getState().routes[0]?.key ?? route.key) === route.key;
        const topBar = (
          <TopBar
            title={options.title ?? ''}
            onBack={isFirst ? undefined : navigation.goBack}
            right={
              <>
                {TopRight && <TopRight />}
                {isFirst && <Bell />}
              </>
            }
          />
        );
        return <ScreenFrame topBar={topBar}>{children}</ScreenFrame>;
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
