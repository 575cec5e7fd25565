import type { Dashboard, Permission } from '@delivery-ops/domain';
import type { Look } from '../../components/Icon';
import type { Navigator } from '../../services/navigation';

export interface Tile extends Look {
  /** Without it, the figure is shown but opens nothing. */
  needs: Permission;
  /** Opens the list that holds exactly what the tile counted. */
  opens: (navigator: Navigator) => void;
}

export type TileCounts = Omit<Dashboard, 'ordersToday' | 'waitingOrders' | 'followUpOrders'> & {
  ordersToday: number;
};

export const tiles: Record<keyof TileCounts, Tile> = {
  ordersToday: {
    label: 'Orders today',
    icon: 'receipt-outline',
    tone: 'brand',
    needs: 'orders.read',
    opens: (navigator) => navigator.navigate('Orders', { date: 'today' }),
  },
  stuckOrders: {
    label: 'Stuck orders',
    icon: 'hourglass-outline',
    tone: 'red',
    needs: 'orders.read',
    opens: (navigator) => navigator.navigate('Orders', { status: 'stuck' }),
  },
  lateOrders: {
    label: 'Late orders',
    icon: 'alarm-outline',
    tone: 'red',
    needs: 'orders.read',
    opens: (navigator) => navigator.navigate('Orders', { status: 'late' }),
  },
  onlineRiders: {
    label: 'Online riders',
    icon: 'bicycle-outline',
    tone: 'green',
    needs: 'riders.manage',
    opens: (navigator) => navigator.navigate('Riders', { status: 'online' }),
  },
  pendingStores: {
    label: 'Pending store reviews',
    icon: 'storefront-outline',
    tone: 'cyan',
    needs: 'stores.manage',
    opens: (navigator) => navigator.navigate('Stores', { status: 'pendingReview' }),
  },
  pendingWithdrawals: {
    label: 'Pending withdrawals',
    icon: 'wallet-outline',
    tone: 'blue',
    needs: 'withdrawals.manage',
    opens: (navigator) => navigator.navigate('Withdrawals', { status: 'pending' }),
  },
  failedBillPayments: {
    label: 'Failed bill payments',
    icon: 'flash-off-outline',
    tone: 'red',
    needs: 'billPayments.manage',
    opens: (navigator) => navigator.navigate('BillPayments', { status: 'failed' }),
  },
};
