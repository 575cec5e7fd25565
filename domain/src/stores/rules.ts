import { labelTable } from '../newer-values';
import { allow, refuse, type Verdict } from '../verdict';
import type { ReviewStatus, Store } from './schemas';

export const reviewStatusLabels = labelTable<ReviewStatus>({
  pendingReview: 'Pending review',
  changesRequested: 'Changes requested',
  active: 'Active',
  rejected: 'Rejected',
  suspended: 'Suspended',
});

export const statusesUnderReview: readonly ReviewStatus[] = ['pendingReview', 'changesRequested'];

export const reviewDecisions = [
  'approve',
  'requestChanges',
  'reject',
  'suspend',
  'reinstate',
] as const;
export type ReviewDecision = (typeof reviewDecisions)[number];

interface ReviewStep {
  from: readonly ReviewStatus[];
  to: ReviewStatus;
  needsNote: boolean;
  /** Followed by the store's name, it reports the decision. */
  done: string;
}

export const reviewSteps: Record<ReviewDecision, ReviewStep> = {
  approve: { from: statusesUnderReview, to: 'active', needsNote: false, done: 'Approved' },
  requestChanges: {
    from: statusesUnderReview,
    to: 'changesRequested',
    needsNote: true,
    done: 'Requested changes from',
  },
  reject: { from: statusesUnderReview, to: 'rejected', needsNote: true, done: 'Rejected' },
  suspend: { from: ['active'], to: 'suspended', needsNote: true, done: 'Suspended' },
  reinstate: { from: ['suspended'], to: 'active', needsNote: false, done: 'Reinstated' },
};

type Essentials = Pick<Store, 'verticals' | 'hours' | 'payoutRecipientRef'>;

export function missingForApproval(store: Essentials): { field: string; message: string }[] {
  return [
    store.verticals.length === 0 && { field: 'verticals', message: 'at least one vertical' },
    store.hours.length === 0 && { field: 'hours', message: 'opening hours' },
    !store.payoutRecipientRef && { field: 'bank', message: 'bank details' },
  ].filter((gap) => gap !== false);
}

export function judgeReview(decision: ReviewDecision, store: Store): Verdict {
  if (!reviewSteps[decision].from.includes(store.reviewStatus)) {
    const status = reviewStatusLabels[store.reviewStatus];
    return refuse('wrong_state', `Not possible while the store's status is ${status}`);
  }
  return decision === 'approve' ? judgeComplete(store, 'Cannot be approved yet. Missing') : allow;
}

/** An approved store keeps all that its approval needed. */
export function judgeEditedStore(store: Essentials & Pick<Store, 'reviewStatus'>): Verdict {
  const isApproved = store.reviewStatus === 'active' || store.reviewStatus === 'suspended';
  return isApproved ? judgeComplete(store, 'An approved store must keep') : allow;
}

function judgeComplete(store: Essentials, refusal: string): Verdict {
  const missing = missingForApproval(store);
  if (missing.length === 0) return allow;
  const list = missing.map(({ message }) => message).join(', ');
  return refuse('blocked', `${refusal}: ${list}`, missing);
}
