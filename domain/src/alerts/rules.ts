import { areaOfEntity, type EntityType } from '../audit/schemas';
import { areasOf, type Area, type Role } from '../permissions';
import { alertCategories, type AlertCategory } from './schemas';

export const alertKinds: Record<AlertCategory, { entityType: EntityType; title: string }> = {
  orderUnassigned: { entityType: 'order', title: 'Order unassigned' },
  riderOffline: { entityType: 'rider', title: 'Rider offline on an order' },
  storeSubmitted: { entityType: 'store', title: 'New store submission' },
  withdrawalRequested: { entityType: 'withdrawal', title: 'New withdrawal' },
  withdrawalCase: { entityType: 'withdrawal', title: 'Payout case opened' },
  billPaymentFailed: { entityType: 'billPayment', title: 'Bill payment failed' },
  billPaymentPending: { entityType: 'billPayment', title: 'Bill payment still pending' },
  billPaymentCase: { entityType: 'billPayment', title: 'Bill payment case opened' },
};

export function areaOfAlert(category: AlertCategory): Area {
  return areaOfEntity[alertKinds[category].entityType];
}

export function alertCategoriesOf(holder: Role): AlertCategory[] {
  return alertCategories.filter((category) => areasOf[holder].includes(areaOfAlert(category)));
}
