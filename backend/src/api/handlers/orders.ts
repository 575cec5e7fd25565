import type { orderRoutes } from '@delivery-ops/domain';
import {
  actOnOrders,
  assignOrder,
  handOverOrder,
  transitionOrder,
} from '../../services/orders/actions';
import { amendOrder } from '../../services/orders/amendment';
import { listBookings, listReservableRiders, reserveOrder } from '../../services/orders/bookings';
import { receiveOrder } from '../../services/orders/intake';
import { addOrderNote } from '../../services/orders/notes';
import { listOrders, readOrder, readOrderAs } from '../../services/orders/queries';
import {
  reportOrderDecline,
  reportOrderPayment,
  reportOrderStatus,
} from '../../services/orders/reports';
import type { HandlersOf } from './types';

export const orderHandlers: HandlersOf<typeof orderRoutes> = {
  listOrders: (context, { actor, query }) => listOrders(context, actor.staff.role, query),
  getOrder: ({ database }, { actor, params }) =>
    readOrderAs(database.db, actor.staff.role, params.id),
  transitionOrder: (context, { actor, params, body }) =>
    transitionOrder(context, actor, params.id, body),
  assignOrder: (context, { actor, params, body }) => assignOrder(context, actor, params.id, body),
  handOverOrder: (context, { actor, params, body }) =>
    handOverOrder(context, actor, params.id, body),
  reserveOrder: (context, { actor, params, body }) =>
    reserveOrder(context, actor, params.id, body.riderId),
  listBookings: (context, { query }) => listBookings(context, query.at),
  listReservableRiders: (context, { query }) => listReservableRiders(context, query.vertical),
  actOnOrders: (context, { actor, body }) => actOnOrders(context, actor, body),
  addOrderNote: (context, { actor, params, body }) => addOrderNote(context, actor, params.id, body),
  receiveOrder: (context, { body }) => receiveOrder(context, body),
  getPlatformOrder: ({ database }, { params }) => readOrder(database.db, params.id),
  amendOrder: (context, { params, body }) => amendOrder(context, params.id, body),
  reportOrderStatus: (context, { params, body }) => reportOrderStatus(context, params.id, body),
  reportOrderDecline: (context, { params, body }) => reportOrderDecline(context, params.id, body),
  reportOrderPayment: (context, { params, body }) =>
    reportOrderPayment(context, params.id, body.paymentState),
};
