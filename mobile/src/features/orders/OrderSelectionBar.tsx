import { judgeOrderAction, openOrderStatuses, type Order } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { call } from '../../api/client';
import { useStaff } from '../../store/session';
import type { Confirmation } from '../actions/action';
import { counted } from '../numbers/counted';
import { batchSender } from '../selection/batch-sender';
import { bulkOutcome } from '../selection/bulk-outcome';
import { everyRow } from '../selection/every-row';
import { SelectionBar, type BulkAction } from '../selection/SelectionBar';
import type { Selection } from '../selection/use-selection';
import type { OrderQuery } from './filters';
import { cancelReasonField } from './transitions';
import { SuspendedStoreWarning } from './warnings';

interface Props {
  selection: Selection<Order>;
  /** The list's own, for Select all. */
  query: OrderQuery;
}

export function OrderSelectionBar({ selection, query }: Props): ReactElement {
  const { role } = useStaff();

  function sender(
    action: 'accept' | 'cancel',
    done: string,
    orders: readonly Order[],
  ): Confirmation['send'] {
    const send = batchSender(orders.map(({ id, version }) => ({ id, version })));
    return async (write, reason) => {
      const results = await send((items) =>
        write('actOnOrders', { body: { action, reason, items } }),
      );
      return selection.finish(
        bulkOutcome(orders, results, { done, noun: 'order', nameOf: ({ code }) => code }),
      );
    };
  }

  const accept: BulkAction<Order> = {
    label: 'Accept',
    judge: (order) => judgeOrderAction('accept', order, role),
    confirm(orders) {
      const oneOfEachStore = new Map(orders.map((order) => [order.storeId, order]));
      return {
        title: `Accept ${counted(orders.length, 'order')}?`,
        message: 'Each then waits for a rider.',
        body: [...oneOfEachStore.values()].map((order) => (
          <SuspendedStoreWarning key={order.id} order={order} />
        )),
        label: 'Accept',
        send: sender('accept', 'Accepted', orders),
      };
    },
  };
  const cancel: BulkAction<Order> = {
    label: 'Cancel',
    destructive: true,
    judge: (order) => judgeOrderAction('cancel', order, role),
    confirm(orders) {
      const paid = orders.filter(({ paymentState }) => paymentState === 'paid').length;
      return {
        title: `Cancel ${counted(orders.length, 'order')}?`,
        message: `This is final.${paid > 0 ? ` ${counted(paid, 'refund')} will be due.` : ''}`,
        text: cancelReasonField,
        label: 'Cancel orders',
        send: sender('cancel', 'Cancelled', orders),
      };
    },
  };

  // Closed orders cannot be chosen, and would use up the rows that one call takes.
  const status = query.status ?? openOrderStatuses.join();
  const allOpen = () =>
    everyRow((page) => call('listOrders', { query: { ...query, status, ...page } }));

  return (
    <SelectionBar selection={selection} noun="order" actions={[accept, cancel]} all={allOpen} />
  );
}
