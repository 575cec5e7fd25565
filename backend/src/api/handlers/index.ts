import type { Routes } from '@delivery-ops/domain';
import { alertHandlers } from './alerts';
import { analyticsHandlers } from './analytics';
import { auditHandlers } from './audit';
import { billPaymentHandlers } from './bill-payments';
import { billerHandlers } from './billers';
import { bulkRunHandlers } from './bulk-runs';
import { changeFeedHandlers } from './change-feed';
import { dashboardHandlers } from './dashboard';
import { dispatchHandlers } from './dispatch';
import { financeHandlers } from './finance';
import { orderHandlers } from './orders';
import { paymentHandlers } from './payments';
import { providerHealthHandlers } from './provider-health';
import { riderHandlers } from './riders';
import { sessionHandlers } from './sessions';
import { signInHandlers } from './sign-in';
import { staffHandlers } from './staff';
import { storeHandlers } from './stores';
import type { HandlersOf } from './types';
import { withdrawalHandlers } from './withdrawals';

export const handlers: HandlersOf<Routes> = {
  ...signInHandlers,
  ...sessionHandlers,
  ...dashboardHandlers,
  ...analyticsHandlers,
  ...orderHandlers,
  ...dispatchHandlers,
  ...riderHandlers,
  ...storeHandlers,
  ...billPaymentHandlers,
  ...billerHandlers,
  ...bulkRunHandlers,
  ...providerHealthHandlers,
  ...paymentHandlers,
  ...withdrawalHandlers,
  ...financeHandlers,
  ...alertHandlers,
  ...auditHandlers,
  ...staffHandlers,
  ...changeFeedHandlers,
};
