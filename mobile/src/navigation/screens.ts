import type { Permission } from '@delivery-ops/domain';
import { lazy, type ComponentType } from 'react';
import { DispatchIcon } from '../features/dispatch/DispatchButtons';
import { Alerts } from '../screens/alerts/Alerts';
import { NotificationSettings } from '../screens/alerts/NotificationSettings';
import { AuditEntries } from '../screens/audit/AuditEntries';
import { BillPaymentDetail } from '../screens/bill-payments/BillPaymentDetail';
import { BillPayments } from '../screens/bill-payments/BillPayments';
import { Billers } from '../screens/billers/Billers';
import { BulkRunDetail } from '../screens/bulk-runs/BulkRunDetail';
import { Dashboard } from '../screens/dashboard/Dashboard';
import { Dispatch } from '../screens/dispatch/Dispatch';
import { Finance } from '../screens/finance/Finance';
import { RefundsDue } from '../screens/finance/RefundsDue';
import { Report } from '../screens/finance/Report';
import { StatementFile } from '../screens/finance/StatementFile';
import { Statements } from '../screens/finance/Statements';
import { More } from '../screens/more/More';
import { AssignRider } from '../screens/orders/AssignRider';
import { OrderDetail } from '../screens/orders/OrderDetail';
import { Orders } from '../screens/orders/Orders';
import { PaymentCaseDetail } from '../screens/payments/PaymentCaseDetail';
import { PaymentCases } from '../screens/payments/PaymentCases';
import { RiderDetail } from '../screens/riders/RiderDetail';
import { Riders } from '../screens/riders/Riders';
import { InviteStaff } from '../screens/staff/InviteStaff';
import { Staff } from '../screens/staff/Staff';
import { StaffDetail } from '../screens/staff/StaffDetail';
import { EditStore, NewStore } from '../screens/stores/EditStore';
import { StoreDetail } from '../screens/stores/StoreDetail';
import { NewStoreButton, Stores } from '../screens/stores/Stores';
import { WithdrawalDetail } from '../screens/withdrawals/WithdrawalDetail';
import { Withdrawals } from '../screens/withdrawals/Withdrawals';
import type { ScreenName, ScreenProps } from '../types/screens';

interface ScreenEntry<Name extends ScreenName> {
  title: string;
  /** Its deep link. Params that the path does not name go in the query string. */
  path: string;
  /** The tab that a deep link opens it in, named by that tab's first screen. */
  tab: ScreenName;
  needs: Permission;
  component: ComponentType<ScreenProps<Name>>;
  /** The right-hand slot of its top bar. */
  topRight?: ComponentType;
}

export const screens: { [Name in ScreenName]: ScreenEntry<Name> } = {
  Dashboard: {
    title: 'Dashboard',
    path: '',
    tab: 'Dashboard',
    needs: 'overview.read',
    component: Dashboard,
  },
  Alerts: {
    title: 'Alerts',
    path: 'alerts',
    tab: 'Dashboard',
    needs: 'alerts.receive',
    component: Alerts,
  },
  Analytics: {
    title: 'Analytics',
    path: 'analytics',
    tab: 'Dashboard',
    needs: 'overview.read',
    component: lazy(async () => ({
      default: (await import('../screens/analytics/Analytics')).Analytics,
    })),
  },

  Orders: {
    title: 'Orders',
    path: 'orders',
    tab: 'Orders',
    needs: 'orders.read',
    component: Orders,
    topRight: DispatchIcon,
  },
  OrderDetail: {
    title: 'Order',
    path: 'orders/:id',
    tab: 'Orders',
    needs: 'orders.read',
    component: OrderDetail,
  },
  AssignRider: {
    title: 'Assign rider',
    path: 'orders/:id/assign',
    tab: 'Orders',
    needs: 'orders.manage',
    component: AssignRider,
  },
  Dispatch: {
    title: 'Dispatch',
    path: 'dispatch',
    tab: 'Orders',
    needs: 'orders.manage',
    component: Dispatch,
  },

  Riders: {
    title: 'Riders',
    path: 'riders',
    tab: 'Riders',
    needs: 'riders.manage',
    component: Riders,
  },
  RidersMap: {
    title: 'Riders map',
    path: 'riders/map',
    tab: 'Riders',
    needs: 'riders.manage',
    component: lazy(async () => ({
      default: (await import('../screens/riders/RidersMap')).RidersMap,
    })),
  },
  RiderDetail: {
    title: 'Rider',
    path: 'riders/:id',
    tab: 'Riders',
    needs: 'riders.manage',
    component: RiderDetail,
  },

  Finance: {
    title: 'Finance',
    path: 'finance',
    tab: 'Finance',
    needs: 'billPayments.manage',
    component: Finance,
  },
  BillPayments: {
    title: 'Bill payments',
    path: 'bill-payments',
    tab: 'Finance',
    needs: 'billPayments.manage',
    component: BillPayments,
  },
  BillPaymentDetail: {
    title: 'Bill payment',
    path: 'bill-payments/:id',
    tab: 'Finance',
    needs: 'billPayments.manage',
    component: BillPaymentDetail,
  },
  BulkRunDetail: {
    title: 'Bulk run',
    path: 'bulk-runs/:id',
    tab: 'Finance',
    needs: 'billPayments.manage',
    component: BulkRunDetail,
  },
  Billers: {
    title: 'Biller health',
    path: 'billers',
    tab: 'Finance',
    needs: 'billPayments.manage',
    component: Billers,
  },
  Report: {
    title: 'Report',
    path: 'report',
    tab: 'Finance',
    needs: 'billPayments.manage',
    component: Report,
  },
  Statements: {
    title: 'Statements',
    path: 'statements',
    tab: 'Finance',
    needs: 'billPayments.manage',
    component: Statements,
  },
  StatementFile: {
    title: 'Statement',
    path: 'statements/:id',
    tab: 'Finance',
    needs: 'billPayments.manage',
    component: StatementFile,
  },
  RefundsDue: {
    title: 'Refunds due',
    path: 'refunds-due',
    tab: 'Finance',
    needs: 'billPayments.manage',
    component: RefundsDue,
  },
  PaymentCases: {
    title: 'Cases',
    path: 'payment-cases',
    tab: 'Finance',
    needs: 'billPayments.manage',
    component: PaymentCases,
  },
  PaymentCaseDetail: {
    title: 'Case',
    path: 'payment-cases/:id',
    tab: 'Finance',
    needs: 'billPayments.manage',
    component: PaymentCaseDetail,
  },

  Stores: {
    title: 'Stores',
    path: 'stores',
    tab: 'Stores',
    needs: 'stores.manage',
    component: Stores,
    topRight: NewStoreButton,
  },
  NewStore: {
    title: 'New store',
    path: 'new-store',
    tab: 'Stores',
    needs: 'stores.manage',
    component: NewStore,
  },
  StoreDetail: {
    title: 'Store',
    path: 'stores/:id',
    tab: 'Stores',
    needs: 'stores.manage',
    component: StoreDetail,
  },
  EditStore: {
    title: 'Edit store',
    path: 'stores/:id/edit',
    tab: 'Stores',
    needs: 'stores.manage',
    component: EditStore,
  },

  Withdrawals: {
    title: 'Withdrawals',
    path: 'withdrawals',
    tab: 'Finance',
    needs: 'withdrawals.manage',
    component: Withdrawals,
  },
  WithdrawalDetail: {
    title: 'Withdrawal',
    path: 'withdrawals/:id',
    tab: 'Finance',
    needs: 'withdrawals.manage',
    component: WithdrawalDetail,
  },

  More: { title: 'More', path: 'more', tab: 'More', needs: 'overview.read', component: More },
  Staff: {
    title: 'Staff and roles',
    path: 'staff',
    tab: 'More',
    needs: 'staff.manage',
    component: Staff,
  },
  InviteStaff: {
    title: 'Invite a colleague',
    path: 'staff/invite',
    tab: 'More',
    needs: 'staff.manage',
    component: InviteStaff,
  },
  StaffDetail: {
    title: 'Staff member',
    path: 'staff/:id',
    tab: 'More',
    needs: 'staff.manage',
    component: StaffDetail,
  },
  AuditEntries: {
    title: 'Audit log',
    path: 'audit',
    tab: 'More',
    needs: 'audit.read',
    component: AuditEntries,
  },
  NotificationSettings: {
    title: 'Notification settings',
    path: 'more/notifications',
    tab: 'More',
    needs: 'alerts.receive',
    component: NotificationSettings,
  },
};

export const screenNames = Object.keys(screens) as ScreenName[];
