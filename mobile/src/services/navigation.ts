import type { EntityType } from '@delivery-ops/domain';
import {
  createNavigationContainerRef,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { recordScreens, type ScreenParams } from '../types/screens';

export type Navigator = NativeStackNavigationProp<ScreenParams>;

export const navigationRef = createNavigationContainerRef<ScreenParams>();

/** Every tab's stack holds every screen, so Back always returns to where the person was. */
export function useNavigator(): Navigator {
  return useNavigation<Navigator>();
}

/** Opens a record over whatever is showing. It works outside screens too. */
export function openRecord(type: EntityType, id: string): void {
  const screen = recordScreens[type];
  const params = type === 'reconciliation' ? undefined : { id };
  if (screen) navigationRef.dispatch(StackActions.push(screen, params));
}
