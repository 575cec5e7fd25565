import type { Routes } from '@delivery-ops/domain';
import { auditHandlers } from './audit';
import { changeFeedHandlers } from './change-feed';
import { dashboardHandlers } from './dashboard';
import { orderHandlers } from './orders';
import { riderHandlers } from './riders';
import { sessionHandlers } from './sessions';
import type { HandlersOf } from './types';

export const handlers: HandlersOf<
  Omit<Routes, 'authorize' | 'finishAuthorizing' | 'exchangeCode'>
> = {
  ...sessionHandlers,
  ...dashboardHandlers,
  ...orderHandlers,
  ...riderHandlers,
  ...auditHandlers,
  ...changeFeedHandlers,
};
