import {
  caseOutcomeLabels,
  correctsDelivery,
  type CaseOutcome,
  type PaymentCase,
} from '@delivery-ops/domain';
import { askToConfirm, type Action } from '../actions/action';

function effectOf(paymentCase: PaymentCase, outcome: CaseOutcome): string {
  if (!correctsDelivery(paymentCase)) return 'This records the outcome. It moves no money.';
  if (outcome !== 'corrected') {
    return 'The payment stays delivered for good. If it really failed, mark the case corrected instead.';
  }
  return paymentCase.entityType === 'withdrawal'
    ? 'The payout then counts as failed, and its amount returns to the balance.'
    : 'The delivery then no longer counts, so the bill can be retried or refunded.';
}

export function closingAction(
  paymentCase: PaymentCase,
  amount: string,
  outcome: CaseOutcome,
): Action {
  const { id } = paymentCase;
  const words = caseOutcomeLabels[outcome].toLowerCase();
  return {
    label: `Mark ${words}`,
    destructive: outcome === 'writtenOff',
    onPress: () =>
      askToConfirm({
        title: `Close ${amount} as ${words}?`,
        about: id,
        message: effectOf(paymentCase, outcome),
        label: 'Close case',
        text: { label: 'Note', whenEmpty: 'Say how the case ended' },
        send: async (write, note) => {
          await write('closePaymentCase', { params: { id }, body: { outcome, note } });
          return `Case closed as ${words}`;
        },
      }),
  };
}
