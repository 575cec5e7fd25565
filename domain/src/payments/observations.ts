import type { Money } from '../money';
import { DAY, shift, type Instant } from '../time';
import { attemptStates, type AttemptState, type AttemptStep } from './schemas';

/** A settlement ends an attempt that stayed open. A correction takes back a delivery. */
export const observationSources = ['provider', 'settlement', 'correction'] as const;

/** One thing that we were told about a ref. A null field says nothing. */
export interface Observation {
  ref: string;
  source: (typeof observationSources)[number];
  /** Null when the provider has lost its record. */
  state: AttemptState | null;
  /**
   * The higher state that the attempt already had when we asked. It tells a provider that goes back
   * on its word from a slow reply that a newer one overtook.
   */
  contradicts: AttemptState | null;
  amount: Money | null;
  providerRef: string | null;
  reason: string | null;
  token: string | null;
  at: Instant;
}

export interface AttemptOutcome extends Pick<Observation, 'providerRef' | 'reason' | 'token'> {
  state: AttemptState;
  /** Whether the provider has ever shown a record of the ref. */
  acknowledged: boolean;
  settledAt: Instant | null;
}

function contentOf(observation: Observation): string {
  const { ref, source, state, contradicts, amount, providerRef, reason, token } = observation;
  return JSON.stringify([ref, source, state, contradicts, amount, providerRef, reason, token]);
}

export function isRepeat(observation: Observation, known: readonly Observation[]): boolean {
  return known.map(contentOf).includes(contentOf(observation));
}

export const isDeliveredAgain = ({ state, contradicts }: Observation): boolean =>
  state === 'delivered' && contradicts === 'reversed';

/**
 * Whether the provider took up again, within the last day, an attempt that it had ended. One that was
 * settled by hand does not count, since the provider never ended it.
 */
export function isNewlyReopened(observations: readonly Observation[], now: Instant): boolean {
  if (observations.some(({ source }) => source === 'settlement')) return false;
  return observations.some(
    ({ state, contradicts, at }) => state === 'open' && contradicts && now <= shift(at, DAY),
  );
}

/** Weakest first: by state, then by time. A correction lapses once the provider insists. */
function byWeight(observations: readonly Observation[]): Observation[] {
  const weightOf = (observation: Observation): string =>
    attemptStates.indexOf(observation.state ?? 'open') + observation.at + contentOf(observation);
  return observations
    .filter(({ source }) => source !== 'correction' || !observations.some(isDeliveredAgain))
    .sort((one, other) => (weightOf(one) < weightOf(other) ? -1 : 1));
}

/** Every state that one attempt has reached, oldest first. Later observations only add to it. */
export function stepsOf(observations: readonly Observation[]): AttemptStep[] {
  const steps: AttemptStep[] = [];
  for (const at of observations.map((observation) => observation.at).sort()) {
    const known = byWeight(observations.filter((observation) => observation.at <= at));
    const state = known.at(-1)?.state ?? 'open';
    const reason =
      known.findLast((observation) => observation.state === state && observation.reason)?.reason ??
      null;
    const last = steps.at(-1);
    if (last?.state === state) last.reason = reason;
    else if (state !== 'open') steps.push({ state, reason, at });
  }
  return steps;
}

export function outcomeOf(observations: readonly Observation[]): AttemptOutcome {
  const { state = 'open', reason = null, at = null } = stepsOf(observations).at(-1) ?? {};
  const best = (field: 'providerRef' | 'token'): string | null =>
    byWeight(observations).findLast((observation) => observation[field])?.[field] ?? null;
  return {
    state,
    reason,
    settledAt: at,
    providerRef: best('providerRef'),
    token: best('token'),
    acknowledged: observations.some(({ source }) => source === 'provider'),
  };
}
