import { alertRoutes } from './alerts/routes';
import { analyticsRoutes } from './analytics/routes';
import { auditRoutes } from './audit/routes';
import { billPaymentRoutes } from './bill-payments/routes';
import { billerRoutes } from './billers/routes';
import { bulkRunRoutes } from './bulk-runs/routes';
import { changeFeedRoutes } from './change-feed/routes';
import { dashboardRoutes } from './dashboard/routes';
import { dispatchRoutes } from './dispatch/routes';
import { financeRoutes } from './finance/routes';
import { orderRoutes } from './orders/routes';
import { paymentRoutes } from './payments/routes';
import { providerHealthRoutes } from './provider-health/routes';
import { riderRoutes } from './riders/routes';
import type { ReplyOf, SentTo } from './route-spec';
import { sessionRoutes, signInRoutes } from './sign-in/routes';
import { staffRoutes } from './staff/routes';
import { storeRoutes } from './stores/routes';
import { withdrawalRoutes } from './withdrawals/routes';

/** The whole API. The server registers from it, OpenAPI is made from it, the app is typed by it. */
export const routes = {
  ...signInRoutes,
  ...sessionRoutes,
  ...dashboardRoutes,
  ...analyticsRoutes,
  ...orderRoutes,
  ...dispatchRoutes,
  ...riderRoutes,
  ...storeRoutes,
  ...billPaymentRoutes,
  ...billerRoutes,
  ...bulkRunRoutes,
  ...providerHealthRoutes,
  ...paymentRoutes,
  ...withdrawalRoutes,
  ...financeRoutes,
  ...alertRoutes,
  ...auditRoutes,
  ...staffRoutes,
  ...changeFeedRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;
export type RouteInput<Name extends RouteName> = SentTo<Routes[Name]>;
export type RouteReply<Name extends RouteName> = ReplyOf<Routes[Name]>;
