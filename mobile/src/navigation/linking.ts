import { can, type Role } from '@delivery-ops/domain';
import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { isWide } from '../theme/use-is-wide';
import type { ScreenName } from '../types/screens';
import { lists } from './lists';
import { screenNames, screens } from './screens';
import { tabRoute, tabs } from './tabs';

const paths = {
  screens: Object.fromEntries(screenNames.map((name) => [name, screens[name].path])),
};

function listsHolding(screen: ScreenName): ScreenName[] {
  return screenNames.filter(
    (name) => lists[name] && screens[screen].path.startsWith(`${screens[name].path}/`),
  );
}

interface ScreenRoute {
  name: ScreenName;
  params?: object;
}

function routeAt(path: string, role: Role): ScreenRoute | undefined {
  const route = getStateFromPath(path, paths)?.routes[0] as ScreenRoute | undefined;
  return route && can(role, screens[route.name].needs) ? route : undefined;
}

function pathOf({ name, params = {} }: ScreenRoute): string {
  const given = Object.entries(params).filter(([, value]) => value !== undefined);
  return getPathFromState({ routes: [{ name, params: Object.fromEntries(given) }] }, paths);
}

/** What Back leads through from a screen that was opened by its address. */
function routesBeneath(screen: ScreenName): ScreenRoute[] {
  const names = new Set([screens[screen].tab, ...(isWide() ? listsHolding(screen) : [])]);
  names.delete(screen);
  return Array.from(names, (name) => ({ name }));
}

/** The address of the list in sight beside a screen, unless that is its usual list, unfiltered. */
function pathBeside({ name }: ScreenRoute, stack: ScreenRoute[]): string | undefined {
  if (!isWide() || lists[name]) return undefined;
  const [shown, usual] = [stack, routesBeneath(name)]
    .map((routes) => routes.findLast((route) => lists[route.name]))
    .map((list) => list && pathOf(list));
  return shown === usual ? undefined : shown;
}

/** An address names one screen, whichever tab it is in. Opening it puts that screen's tab beneath. */
export function linkingFor(role: Role): LinkingOptions<ParamListBase> {
  return {
    prefixes: [createURL('/'), 'deliveryops://'],

    getStateFromPath(path) {
      const route = routeAt(path, role);
      if (!route) return undefined;
      const { beside, ...params } = (route.params ?? {}) as { beside?: unknown };
      const list = typeof beside === 'string' ? routeAt(beside, role) : undefined;
      const { name } = list ?? route;
      const routes = [
        ...routesBeneath(name),
        ...(list ? [list, { name: route.name, params }] : [route]),
      ];
      return {
        routes: [
          { name: tabRoute(screens[name].tab), state: { index: routes.length - 1, routes } },
        ],
      };
    },

    getPathFromState(state) {
      const route = findFocusedRoute(state) as ScreenRoute;
      // A tab that has only just opened has no stack to look into yet.
      const opened = tabs.find(({ root }) => tabRoute(root) === route.name);
      if (opened) return pathOf({ name: opened.root });
      const stack = (state.routes[state.index ?? 0]?.state?.routes ?? []) as ScreenRoute[];
      return pathOf({ ...route, params: { ...route.params, beside: pathBeside(route, stack) } });
    },
  };
}
