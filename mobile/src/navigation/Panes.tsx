import {
  NavigationContext,
  useIsFocused,
  type StackNavigationState,
} from '@react-navigation/native';
import { createContext, type ComponentProps, type ComponentType, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Boundary } from '../components/Boundary';
import { IconSquare } from '../components/Icon';
import { Text } from '../components/Text';
import { TopBar } from '../components/TopBar';
import { OpenRecordId } from '../features/loading/open-record';
import { useTakesFocus } from '../services/keyboard';
import { useIsWide } from '../theme/use-is-wide';
import type { ScreenParams } from '../types/screens';
import { lists, overviews, type Companion } from './lists';
import { screens } from './screens';

/** True for a list that stays in sight beside the screen that it opened. */
export const IsSideList = createContext(false);

interface Scene {
  render: () => ReactElement;
  navigation: ComponentProps<typeof NavigationContext>['value'];
}

interface Props {
  state: StackNavigationState<ScreenParams>;
  descriptors: Record<string, Scene>;
}

const places = {
  list: 'w-[420px] border-r border-line',
  main: 'flex-1',
  alone: 'mx-auto w-full max-w-[820px] border-x border-line',
  // Not collapsed: a list would lose its place and, finding that rows have no height, draw them all.
  covered:
    'pointer-events-none absolute inset-y-0 left-0 opacity-0 web:[content-visibility:hidden]',
};

/** Arranges a stack: its top screen and, in a wide window, the nearest list beneath it at its left. */
export function Panes({ state: { routes }, descriptors }: Props): ReactElement {
  const isWide = useIsWide();
  const isTabShown = useIsFocused();
  const top = routes.at(-1);
  const list = isWide ? routes.findLast(({ name }) => lists[name]) : undefined;
  const companion = list && list === top ? lists[list.name] : undefined;

  return (
    <View role="main" className="flex-1 flex-row bg-canvas">
      <OpenRecordId value={list && (top?.params as { id?: string } | undefined)?.id}>
        {routes.map((route, index) => {
          const isShown = route === list || route === top;
          const coveredWidth = isWide && lists[route.name] ? 'w-[420px]' : 'right-0';
          const isAlone = isWide && !list && !overviews.includes(route.name);
          const place = route === list ? places.list : places[isAlone ? 'alone' : 'main'];
          return (
            <Pane
              key={route.key}
              isOpened={index > 0}
              aria-hidden={!isShown}
              className={isShown ? place : `${places.covered} ${coveredWidth}`}
            >
              <IsSideList value={route === list && isTabShown}>
                {descriptors[route.key]?.render()}
              </IsSideList>
            </Pane>
          );
        })}
      </OpenRecordId>
      {list && companion && isTabShown && (
        <NavigationContext value={descriptors[list.key]?.navigation}>
          <CompanionPane companion={companion} />
        </NavigationContext>
      )}
    </View>
  );
}

function Pane({ isOpened, className, ...props }: ViewProps & { isOpened: boolean }): ReactElement {
  return (
    <View
      ref={useTakesFocus(isOpened)}
      tabIndex={-1}
      className={`web:outline-none ${className}`}
      {...props}
    />
  );
}

function CompanionPane({ companion }: { companion: Companion }): ReactElement {
  if ('hint' in companion) {
    return (
      <View className="flex-1 items-center justify-center gap-3">
        <IconSquare icon="arrow-back-outline" tone="grey" size={56} />
        <Text tone="secondary">{companion.hint}</Text>
      </View>
    );
  }
  const { title, component } = screens[companion.screen];
  const Screen = component as ComponentType;
  return (
    <View className="flex-1">
      <TopBar title={title} />
      <Boundary>
        <Screen />
      </Boundary>
    </View>
  );
}
