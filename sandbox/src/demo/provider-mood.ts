import type { OperationRequest } from '@delivery-ops/backend/providers/payments';
import type { Outcome } from '../payments/provider';

export const TROUBLED_BILLER = 'Lagoon Electric';
export const DEMO_FLOAT = '48500000.00';

/** Mostly healthy, with one biller having a bad day. */
export function demoOutcomeOf({ destination }: OperationRequest): Outcome {
  const isTroubled = 'billerName' in destination && destination.billerName === TROUBLED_BILLER;
  const roll = Math.random();
  if (roll < (isTroubled ? 0.5 : 0.02)) return 'fail';
  return roll > 0.96 ? 'deliverSilently' : 'deliver';
}
