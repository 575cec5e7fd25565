import { type DispatchPlan, type PlannedOrder } from '@delivery-ops/domain';
import { Notice } from '../../components/Notice';
import { askToConfirm, type Confirmation } from '../actions/action';
import { counted } from '../numbers/counted';
import { batchSender } from '../selection/batch-sender';
import { bulkOutcome, type BulkOutcome } from '../selection/bulk-outcome';

/** Gives the toast, if there is to be one. */
type Finish = (outcome: BulkOutcome) => string | undefined;

function sendAll(
  action: 'accept' | 'assign',
  rows: readonly (PlannedOrder & { riderId?: string })[],
  finish: Finish,
): Confirmation['send'] {
  const orders = rows.map((row) => ({ ...row, id: row.orderId }));
  const done = action === 'accept' ? 'Accepted' : 'Assigned';
  const send = batchSender(orders.map(({ id, version, riderId }) => ({ id, version, riderId })));
  return async (write) => {
    const results = await send((items) => write('actOnOrders', { body: { action, items } }));
    return finish(
      bulkOutcome(orders, results, { done, noun: 'order', nameOf: ({ code }) => code }),
    );
  };
}

export function askToAssignAll(rows: DispatchPlan['assignments'], finish: Finish): void {
  const riders = new Set(rows.map(({ riderId }) => riderId));
  askToConfirm({
    title: `Assign ${counted(rows.length, 'order')}?`,
    message: `To ${counted(riders.size, 'rider')}, as shown.`,
    label: 'Assign',
    send: sendAll('assign', rows, finish),
  });
}

export function askToAcceptAll(rows: DispatchPlan['pending'], finish: Finish): void {
  const suspended = new Set(rows.filter((row) => row.storeSuspended).map(({ from }) => from));
  askToConfirm({
    title: `Accept ${counted(rows.length, 'order')}?`,
    message: 'The plan then suggests riders.',
    body: [...suspended].map((store) => (
      <Notice key={store} icon="ban-outline" message={`${store} is suspended.`} />
    )),
    label: 'Accept',
    send: sendAll('accept', rows, finish),
  });
}
