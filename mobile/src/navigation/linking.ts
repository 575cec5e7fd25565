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
import { screenNames, screens, tabRoute, tabs } from './screens';

const paths = {
  screens: Object.fromEntries(screenNames.map((name) => [name, screens[name].path])),
};

function listsHolding(screen: ScreenName): ScreenName[] {
  return screenNames.filter(
    (name) => lists[name] && screens[screen].path.startsWith(`${screens[name].path}/`),
  );
}

/** An address names one screen, whichever tab it is in. Opening it puts that screen's tab beneath. */
export function linkingFor(role: Role): LinkingOptions<ParamListBase> {
  return {
    prefixes: [createURL('/'), 'deliveryops://'],

    getStateFromPath(path) {
      const route = getStateFromPath(path, paths)?.routes[0];
      if (!route) return undefined;
      const { tab, needs } = screens[route.name as ScreenName];
      if (!can(role, needs)) return undefined;
      const beneath = new Set(isWide() ? [tab, ...listsHolding(route.name as ScreenName)] : [tab]);
      beneath.delete(route.name as ScreenName);
      const routes = [...Array.from(beneath, (name) => ({ name })), route];
      return { routes: [{ name: tabRoute(tab), state: { index: routes.length - 1, routes } }] };
    },

    getPathFromState(state) {
      const { name = '', params = {} } = findFocusedRoute(state) ?? {};
      // A tab that has only just opened has no stack to look into yet.
      const opened = tabs.find(({ root }) => tabRoute(root) === name);
      const given = Object.entries(params).filter(([, value]) => value !== undefined);
      const route = opened ? { name: opened.root } : { name, params: Object.fromEntries(given) };
      return getPathFromState({ routes: [route] }, paths);
    },
  };
}
