import type { orderRoutes } from '@delivery-ops/domain';
import { addOrderNote, assignOrder, transitionOrder } from '../../services/orders/actions';
import { receiveOrder, reportOrderPayment, reportOrderStatus } from '../../services/orders/intake';
import { getOrder, listOrders } from '../../services/orders/queries';
import type { HandlersOf } from './types';

export const orderHandlers: HandlersOf<typeof orderRoutes> = {
  listOrders: (context, { query }) => listOrders(context, query),
  getOrder: (context, { actor, params }) => getOrder(context, actor.staff.role, params.id),
  transitionOrder: (context, { actor, params, body }) =>
    transitionOrder(context, actor, params.id, body),
  assignOrder: (context, { actor, params, body }) => assignOrder(context, actor, params.id, body),
  addOrderNote: (context, { actor, params, body }) =>
    addOrderNote(context, actor, params.id, body.text),
  receiveOrder: (context, { body }) => receiveOrder(context, body),
  reportOrderStatus: (context, { params, body }) => reportOrderStatus(context, params.id, body),
  reportOrderPayment: (context, { params, body }) =>
    reportOrderPayment(context, params.id, body.paymentState),
};
