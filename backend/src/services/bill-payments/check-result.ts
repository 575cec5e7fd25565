import type { AttemptState, BillPaymentDetail } from '@delivery-ops/domain';
import type { Answer } from '../payments/questions';

/** The first state that any of the bill's attempts has at the provider. */
const wording: [AttemptState, string][] = [
  ['delivered', 'The provider has delivered it.'],
  ['open', 'The provider is still working on it.'],
  ['failed', 'The provider says that it failed.'],
  ['reversed', 'The provider has reversed it.'],
];

/** What Check now found, for the person who asked. It may differ from the bill's own status. */
export function describeCheck(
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
  const states = answers.map(({ operation }) => operation?.state);
  const [, said = 'The provider has no record of it.'] =
    wording.find(([state]) => states.includes(state)) ?? [];
  return after.version === before.version ? `No change. ${said}` : said;
}
