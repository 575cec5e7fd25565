import type { paymentRoutes } from '@delivery-ops/domain';
import { closeCase, settleAttempt } from '../../services/payments/actions';
import { handleCallback } from '../../services/payments/callbacks';
import { listCases, readCase } from '../../services/payments/cases';
import type { HandlersOf } from './types';

export const paymentHandlers: HandlersOf<typeof paymentRoutes> = {
  listPaymentCases: (context, { query }) => listCases(context, query),
  getPaymentCase: ({ database }, { params }) => readCase(database.db, params.id),
  closePaymentCase: (context, { actor, params, body }) =>
    closeCase(context, actor, params.id, body),
  settlePaymentAttempt: (context, { actor, params, body }) =>
    settleAttempt(context, actor, params.ref, body),
  async receiveProviderCallback(context, { body, request }) {
    const headers = request.headers as Record<string, string>;
    await handleCallback(context, body.ref, { body: request.rawBody, headers });
    return {};
  },
};
