import type { BillPaymentDetail, BillStatus } from '@delivery-ops/domain';
import type { Answer } from '../payments/questions';

const whatItShows: Record<BillStatus, string> = {
  success: 'The provider has delivered it.',
  pending: 'The provider is still working on it.',
  failed: 'The provider says that it failed.',
  refunded: 'The provider has not delivered it.',
};

/** What Check now found, for the person who asked. */
export function describeFinding(
  before: BillPaymentDetail,
  after: BillPaymentDetail,
  answers: Answer[],
): string {
  const newCase = after.cases[before.cases.length];
  if (newCase) return `A case is now open. ${newCase.summary}`;

  const isUnreceived = ({ attempt, operation }: Answer): boolean =>
    attempt.state === 'open' && !attempt.acknowledged && !operation;
  if (after.status === 'pending' && answers.some(isUnreceived)) {
    return 'The provider has not received it. It is being sent again.';
  }
  const isDelivered = answers.some(({ operation }) => operation?.state === 'delivered');
  const isDisputed = after.status === 'success' && !isDelivered;
  const shown = isDisputed
    ? 'The provider shows no delivery.'
    : whatItShows[isDelivered ? 'success' : after.status];
  return after.version === before.version ? `No change. ${shown}` : shown;
}
