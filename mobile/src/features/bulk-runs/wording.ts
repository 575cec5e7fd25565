import type { BillAction, BulkRun } from '@delivery-ops/domain';
import { counted } from '../numbers/counted';

export const bulkWording: Record<
  BillAction,
  Record<'label' | 'doing' | 'done' | 'effect', string>
> = {
  retry: {
    label: 'Retry',
    doing: 'Retrying',
    done: 'Retried',
    effect: 'Each goes to its biller again and uses one attempt.',
  },
  refund: {
    label: 'Refund',
    doing: 'Refunding',
    done: 'Refunded',
    effect: "Each goes to its customer's wallet. This is final.",
  },
};

export function describeRun({ action, done, total, succeeded, refused }: BulkRun): string {
  const words = bulkWording[action];
  const ofAll = (count: number) => `${count.toLocaleString('en')} of ${counted(total, 'bill')}`;
  return done
    ? `${words.done} ${ofAll(succeeded)}`
    : `${words.doing}: ${ofAll(succeeded + refused)}`;
}
