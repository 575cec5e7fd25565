import { inPlainWords, withFallback, type BillAction, type BulkRun } from '@delivery-ops/domain';
import { counted } from '../numbers/counted';

type Wording = Record<'label' | 'doing' | 'done' | 'effect', string>;

const knownWording: Record<BillAction, Wording> = {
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

export const bulkWording = withFallback(knownWording, (action) => {
  const label = inPlainWords(action);
  return { label, doing: label, done: `${label} done for`, effect: '' };
});

export function describeRun({ action, done, total, succeeded, refused }: BulkRun): string {
  const words = bulkWording[action];
  const ofAll = (count: number) => `${count.toLocaleString('en')} of ${counted(total, 'bill')}`;
  return done
    ? `${words.done} ${ofAll(succeeded)}`
    : `${words.doing}: ${ofAll(succeeded + refused)}`;
}
