import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { derivePayment } from '../src/payments/derivation';
import { isRepeat, stepsOf } from '../src/payments/observations';

const options = { seed: 1, numRuns: 300 };
const minute = (number) => new Date(Date.UTC(2030, 2, 15, 9, number)).toISOString();
const common = { id: 'one', amount: '120.00', currency: 'NGN', createdAt: minute(0) };
const bill = {
  ...common,
  ...{ entityType: 'billPayment', customerName: 'Ada', billerName: 'Power' },
  ...{ status: 'pending', attempts: 3, version: 1 },
};
const withdrawal = {
  ...common,
  entityType: 'withdrawal',
  ownerName: 'Musa',
  rejectionReason: null,
};

function observationsOf(refs) {
  const maybe = (...values) => fc.constantFrom(null, ...values);
  const word = fc.constantFrom(
    ...['open', 'failed', 'delivered', 'reversed', null].map((state) => ({ state })),
    { state: 'failed', contradicts: 'delivered' },
    { state: 'delivered', contradicts: 'reversed' },
    { state: 'failed', source: 'settlement', token: null },
    { state: 'reversed', source: 'correction', token: null },
  );
  const fields = fc.record({
    ref: fc.constantFrom(...refs),
    amount: maybe('120.00', '119.00', '121.00', '0.00'),
    providerRef: maybe('A', 'B'),
    reason: maybe('Down', 'Closed'),
    token: maybe('1234', '5678'),
    at: fc.integer({ min: 1, max: 4 }).map(minute),
  });
  const observation = fc
    .tuple(word, fields)
    .map(([said, rest]) => ({ source: 'provider', contradicts: null, ...rest, ...said }));
  // Each list comes with another that has the same observations, shuffled and some of them twice.
  return fc.array(observation, { minLength: 1, maxLength: 8 }).chain((told) =>
    fc
      .subarray(told)
      .map((repeats) => [...told, ...repeats])
      .chain((all) => fc.shuffledSubarray(all, { minLength: all.length }))
      .map((shuffled) => [told, shuffled]),
  );
}

describe.each([
  ['bill', bill, ['a', 'b', 'c'], { delivery: 1, reversal: -1 }, ['success']],
  ['payout', withdrawal, ['a'], { reserve: 1, debit: 1, release: -1 }, ['processing', 'paid']],
])('a %s', (_, record, refs, signs, spentStatuses) => {
  const attempts = refs.map((ref, place) => ({
    ...{ ref, number: place + 1 },
    ...{ staffId: 'finance', createdAt: minute(0) },
  }));
  const newHistory = (observations) => ({ attempts, observations, cases: [], ledger: [] });
  const forAll = (check) => fc.assert(fc.property(observationsOf(refs), check), options);

  /** As the backend does it: one at a time, each dated on arrival, and each answer stored. */
  function afterHearing(observations) {
    const history = newHistory([]);
    let derived;
    for (const [place, told] of observations.entries()) {
      const now = minute(place + 1);
      if (!isRepeat(told, history.observations)) history.observations.push({ ...told, at: now });
      derived = derivePayment(record, history, now);
      history.ledger.push(...derived.entries.map((kind) => ({ kind })));
      history.cases.push(...derived.cases.map((one) => ({ ...one, openedAt: now })));
      expect(derivePayment(record, history, now)).toMatchObject({ entries: [], cases: [] });
    }
    return {
      status: derived.record.status,
      states: derived.attempts.map(({ state }) => state),
      hasToken: derived.attempts.map(({ token }) => token !== null),
      timesSpent: history.ledger.reduce((sum, { kind }) => sum + (signs[kind] ?? 0), 0),
    };
  }

  test('is derived alike whatever the order and repetition of its observations', () => {
    forAll(([told, shuffled]) => {
      const from = (observations) => derivePayment(record, newHistory(observations), minute(20));
      expect(from(shuffled)).toEqual(from(told));
    });
  });

  test('ends with the same status and money, in whatever order they arrive', () => {
    forAll(([told, shuffled]) => {
      const ending = afterHearing(told);
      expect(afterHearing(shuffled)).toEqual(ending);
      expect(ending.timesSpent).toBe(Number(spentStatuses.includes(ending.status)));
      expect(ending.hasToken).toEqual(
        refs.map((ref) => told.some((one) => one.ref === ref && one.token !== null)),
      );
    });
  });
});

test("a later observation never rewrites an attempt's earlier steps", () => {
  const outline = (observations) => stepsOf(observations).map(({ state, at }) => [state, at]);
  const property = fc.property(observationsOf(['a']), ([told]) => {
    const earlier = outline(told.filter(({ at }) => at < minute(3)));
    expect(outline(told).slice(0, earlier.length)).toEqual(earlier);
  });
  fc.assert(property, options);
});
