import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, IconSquare } from '../components/Icon';
import { Text } from '../components/Text';
import { useIsWide } from '../theme/use-is-wide';
import { screens } from './screens';
import { tabRoute, tabs } from './tabs';

/** Along the bottom of a phone, and down the side of a wide window. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const isRail = useIsWide();

  function choose({ key, name }: { key: string; name: string }): void {
    // A stack hears this event, and returns to its first screen if its tab was chosen already.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  const buttons = tabs.map(({ root, icon, chosenIcon }) => {
    const route = state.routes.find(({ name }) => name === tabRoute(root));
    if (!route) return null;
    const chosen = route === state.routes[state.index];
    const tone = chosen ? 'brand' : 'secondary';
    const shape = isRail
      ? `min-h-11 flex-row gap-3 rounded-md px-3 ${chosen ? 'bg-muted' : ''}`
      : 'min-h-14 grow justify-center gap-1 py-1.5';
    return (
      <Pressable
        key={root}
        role="tab"
        aria-selected={chosen}
        onPress={() => choose(route)}
        className={`min-w-11 items-center active:opacity-60 ${shape}`}
      >
        <Icon name={chosen ? chosenIcon : icon} size={22} tone={tone} />
        <Text
          variant={isRail ? 'label' : 'micro'}
          tone={tone}
          maxFontSizeMultiplier={isRail ? 2 : 1.2}
        >
          {screens[root].title}
        </Text>
      </Pressable>
    );
  });

  if (!isRail) {
    return (
      <View
        role="tablist"
        className="flex-row border-t border-line bg-card px-1"
        style={{ paddingBottom: insets.bottom }}
      >
        {buttons}
      </View>
    );
  }
  return (
    <View
      className="min-w-[200px] gap-2 border-r border-line bg-card px-3"
      style={{ paddingTop: insets.top }}
    >
      <View className="min-h-14 flex-row items-center gap-2.5 px-1.5">
        <IconSquare icon="navigate" size={32} />
        <Text variant="heading">
          Delivery{' '}
          <Text variant="heading" tone="brand">
            Ops
          </Text>
        </Text>
      </View>
      <View role="tablist" className="gap-1">
        {buttons}
      </View>
    </View>
  );
}
