import { alertCategoriesOf, type AlertCategory, type Role } from '@delivery-ops/domain';
import { StackActions } from '@react-navigation/native';
import { navigationRef, openRecord } from '../../services/navigation';
import type { PushTarget } from '../../services/push/types';
import { recordScreens, type ScreenName, type ScreenParams } from '../../types/screens';

type Destination = { [Name in ScreenName]: [Name, ScreenParams[Name]?] }[ScreenName];

/** Where an alert leads when it is about several records, or about none. */
const destinations: Partial<Record<AlertCategory, (group?: string) => Destination>> = {
  billPaymentFailed: (billerName) => ['BillPayments', { status: 'failed', billerName }],
  billPaymentPending: (billerName) => ['BillPayments', { status: 'pending', billerName }],
  providerDown: () => ['Finance'],
  floatLow: () => ['Finance'],
  reconciliationFailed: () => ['Statements'],
  billPaymentCase: () => ['PaymentCases'],
};

/** What a tap on an alert does, if it leads anywhere. */
export function openerOf(role: Role, target: PushTarget): (() => void) | undefined {
  const { category, entityType, entityId, group } = target;
  // A notification may have been meant for whoever was signed in before.
  if (!category || !alertCategoriesOf(role).includes(category)) return undefined;
  if (entityType && entityId && recordScreens[entityType]) {
    return () => openRecord(entityType, entityId);
  }
  const [screen, params] = destinations[category]?.(group ?? undefined) ?? [];
  return screen && (() => navigationRef.dispatch(StackActions.push(screen, params)));
}
