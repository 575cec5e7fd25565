import { can, type Dashboard } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { useStaff } from '../../store/session';
import { ToDo } from '../finance/ToDo';
import { StoresToReview } from './StoresToReview';
import { UrgentOrders } from './UrgentOrders';

/** The work that waits for this role. A super admin gets the orders, which are the most pressing. */
export function NextSteps(counts: Partial<Dashboard>): ReactElement | null {
  const { role } = useStaff();
  if (can(role, 'orders.read')) return <UrgentOrders {...counts} />;
  if (can(role, 'billPayments.manage')) return <ToDo isCalm={false} />;
  return can(role, 'stores.manage') ? <StoresToReview /> : null;
}
