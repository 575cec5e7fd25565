import {
  attemptStates,
  exceeds,
  formatMoney,
  isUndone,
  subtractMoney,
  sumMoney,
  type AttemptState,
  type Money,
  type StatementDifference,
} from '@delivery-ops/domain';
import type { OurOperation } from '../../../repositories/statements';
import { sizeOf } from './cells';
import type { Leg } from './operations';

/** An operation as the file has it, as we have it, or both. */
export interface OperationPair {
  reference: string;
  legs?: Leg[];
  ours?: OurOperation;
  /** Why the file may rightly lack our operation. */
  noCaseReason?: string;
}

export type Difference = Pick<StatementDifference, 'kind' | 'summary' | 'amount'> & {
  needsCase: boolean;
};

export function differenceIn(
  { reference, legs, ours, noCaseReason }: OperationPair,
  currency: string,
): Difference | undefined {
  const shown = (amount: Money): string => formatMoney(amount, currency);
  const amount = legs && amountOf(legs, ours?.amount);
  const state = legs && stateOf(legs, amount);

  if (!ours) {
    if (!amount || legs.every((leg) => leg.mayBeTotal)) return undefined;
    const isCredit = legs.every((leg) => leg.isCredit);
    const needsCase = !isCredit && amount !== '0.00' && !isUndone(state);
    const remark = needsCase
      ? ''
      : isCredit
        ? ' It is money in, such as a top-up.'
        : ' No money moved.';
    const summary = `The vendor's file has operation ${reference} of ${shown(amount)}, which we never sent.${remark}`;
    return { kind: 'notOurs', summary, amount, needsCase };
  }

  const differs = (kind: Difference['kind'], words: string, atRisk = ours.amount): Difference => {
    const payment = `${ours.entityType === 'withdrawal' ? 'Payout' : 'Bill'} ${ours.entityId}`;
    return {
      kind,
      summary: `${payment} of ${shown(ours.amount)} ${words}.`,
      amount: atRisk,
      needsCase: true,
    };
  };
  if (!legs) {
    if (ours.state !== 'delivered') return undefined;
    const missing = "was delivered, but is not in the vendor's file";
    return noCaseReason
      ? {
          ...differs('notInFile', `${missing}. It has no case, because ${noCaseReason}`),
          needsCase: false,
        }
      : differs('notInFile', missing);
  }
  if (isUndone(state) && isUndone(ours.state)) return undefined;
  // A file that says "pending" is only older than what we know.
  if (state && state !== 'open' && state !== ours.state) {
    // The bill itself may be a success by another attempt.
    const is = ours.entityType === 'billPayment' ? `has attempt ${ours.number}` : 'is';
    return differs(
      'state',
      `${is} ${state} in the vendor's file, and ${ours.state} in our records`,
    );
  }
  if (!amount || amount === ours.amount || isUndone(ours.state)) return undefined;
  return differs(
    'amount',
    `is ${shown(amount)} in the vendor's file`,
    sizeOf(subtractMoney(amount, ours.amount)),
  );
}

/** Ours if one leg is that or all add up to it, and else the largest: the others are fees. */
function amountOf(legs: Leg[], ours?: Money): Money | undefined {
  const amounts = legs.flatMap(({ amount }) => amount ?? []);
  if (amounts.length <= 1) return amounts[0];
  if (ours && (amounts.includes(ours) || sumMoney(amounts) === ours)) return ours;
  return amounts.reduce((largest, other) => (exceeds(other, largest) ? other : largest));
}

/** The furthest state of the payment's own legs, whatever became of its fees. */
function stateOf(legs: Leg[], paid?: Money): AttemptState | undefined {
  const hasWholeLeg = legs.some(({ amount }) => amount === paid);
  const states = legs
    .filter(({ amount }) => !hasWholeLeg || amount === paid || !amount)
    .map(({ state }) => state);
  // With no states to go by, a second leg of the same size may or may not undo the first.
  if (states.length === 1 && states[0] === 'charged')
    return paid && paid !== '0.00' ? 'delivered' : undefined;
  return attemptStates.findLast((state) => states.includes(state));
}
