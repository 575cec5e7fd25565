import type { EntityType } from '@delivery-ops/domain';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** Params also arrive from typed addresses, so each is a string, and a screen checks what it gets. */
export type ScreenParams = {
  Dashboard: undefined;
  Analytics: { days?: string } | undefined;
  Alerts: undefined;

  /** `of` names the store or rider whose orders these are. */
  Orders:
    | Partial<Record<'status' | 'vertical' | 'date' | 'q' | 'storeId' | 'riderId' | 'of', string>>
    | undefined;
  OrderDetail: { id: string };
  AssignRider: { id: string; replaces?: string; to?: string };
  Dispatch: undefined;

  Riders: { status?: string; q?: string } | undefined;
  RidersMap: undefined;
  RiderDetail: { id: string };

  Finance: undefined;
  BillPayments:
    | { status?: string; category?: string; date?: string; billerName?: string; q?: string }
    | undefined;
  BillPaymentDetail: { id: string };
  BulkRunDetail: { id: string };
  Billers: undefined;
  Report: { from?: string; to?: string; by?: string } | undefined;
  Statements: undefined;
  StatementFile: { id: string };
  RefundsDue: undefined;
  PaymentCases: { status?: string } | undefined;
  PaymentCaseDetail: { id: string };

  Stores: { status?: string; q?: string } | undefined;
  NewStore: undefined;
  StoreDetail: { id: string };
  EditStore: { id: string };

  Withdrawals: { status?: string; q?: string } | undefined;
  WithdrawalDetail: { id: string };

  More: undefined;
  Staff: undefined;
  InviteStaff: undefined;
  StaffDetail: { id: string; mail?: string };
  AuditEntries:
    { area?: string; staffId?: string; q?: string; from?: string; to?: string } | undefined;
  NotificationSettings: undefined;
};

export type ScreenName = keyof ScreenParams;
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<ScreenParams, Name>;

/** The screen that shows each kind of record, for alerts and audit entries. */
export const recordScreens: Partial<Record<EntityType, ScreenName>> = {
  order: 'OrderDetail',
  rider: 'RiderDetail',
  staff: 'StaffDetail',
  withdrawal: 'WithdrawalDetail',
  store: 'StoreDetail',
  billPayment: 'BillPaymentDetail',
  biller: 'Billers',
  bulkRun: 'BulkRunDetail',
  paymentCase: 'PaymentCaseDetail',
  reconciliation: 'Statements',
  statementFile: 'StatementFile',
};
