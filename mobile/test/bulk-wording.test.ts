import { describeRun } from '../src/features/bulk-runs/wording';

test.each([
  ['refund', true, 'Refunded 2 of 5 bills'],
  ['writeOff', false, 'Write off: 3 of 5 bills'],
  ['writeOff', true, 'Write off done for 2 of 5 bills'],
])(
  'a run is described even if only a newer server has its action: %s, done %s',
  (action, done, words) => {
    expect(describeRun({ id: 'run', action, done, total: 5, succeeded: 2, refused: 1 })).toBe(
      words,
    );
  },
);
