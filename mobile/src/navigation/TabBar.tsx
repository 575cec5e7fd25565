import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { screens, tabRoute, tabs } from './screens';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  function choose({ key, name }: { key: string; name: string }): void {
    // A stack hears this event, and returns to its first screen if its tab was chosen already.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      className="flex-row border-t border-line bg-card px-1"
      style={{ paddingBottom: insets.bottom }}
    >
      {tabs.map(({ root, icon, chosenIcon }) => {
        const route = state.routes.find(({ name }) => name === tabRoute(root));
        if (!route) return null;
        const chosen = route === state.routes[state.index];
        const tone = chosen ? 'brand' : 'secondary';
        return (
          <Pressable
            key={root}
            role="tab"
            aria-selected={chosen}
            onPress={() => choose(route)}
            className="min-h-14 flex-1 items-center justify-center gap-1 py-1.5 active:opacity-60"
          >
            <Icon name={chosen ? chosenIcon : icon} size={22} tone={tone} />
            <Text variant="micro" tone={tone} maxFontSizeMultiplier={1.1}>
              {screens[root].title}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
