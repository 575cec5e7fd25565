import { labelTable } from '../newer-values';
import { distanceKm, type Coordinates } from '../places';
import { nationalPart, searchTermsOf } from '../search';
import { allow, judgeVersion, refuse, type Verdict } from '../verdict';
import type { ReviewStatus, Store, StoreProfile } from './schemas';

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

type ApprovalFields = Pick<Store, 'verticals' | 'hours' | 'payoutRecipientRef'>;

export function missingForApproval(store: ApprovalFields): { field: string; message: string }[] {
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
export function judgeEditedStore(store: ApprovalFields & Pick<Store, 'reviewStatus'>): Verdict {
  const isApproved = store.reviewStatus === 'active' || store.reviewStatus === 'suspended';
  return isApproved ? judgeComplete(store, 'An approved store must keep') : allow;
}

function judgeComplete(store: ApprovalFields, refusal: string): Verdict {
  const missing = missingForApproval(store);
  if (missing.length === 0) return allow;
  const list = missing.map(({ message }) => message).join(', ');
  return refuse('blocked', `${refusal}: ${list}`, missing);
}

export function judgeStoreVersion(store: Store, seen: number | undefined): Verdict {
  return judgeVersion(store, seen, `${store.name} has changed since you opened it. Look again`);
}

export const storeFieldLabels: Record<keyof StoreProfile, string> = {
  name: 'name',
  verticals: 'verticals',
  address: 'address',
  phone: 'phone',
  commissionPct: 'commission',
  hours: 'opening hours',
  documents: 'documents',
  bank: 'bank details',
};

export type StoreIdentity = Pick<Store, 'name' | 'phone'> & Coordinates;
export const likenesses = ['phone', 'nameAndPlace'] as const;
export type Likeness = (typeof likenesses)[number];

/** Two people's pins for one door differ by less, and two branches of a chain by more. */
const SAME_PLACE_KM = 0.2;

function wordsOf(name: string): string {
  return searchTermsOf(name)
    .map(({ text }) => text)
    .sort()
    .join();
}

/** What makes two stores likely to be one, if anything does. */
export function likenessOf(one: StoreIdentity, other: StoreIdentity): Likeness | undefined {
  if (nationalPart(one.phone) === nationalPart(other.phone)) return 'phone';
  const isSame =
    wordsOf(one.name) === wordsOf(other.name) && distanceKm(one, other) <= SAME_PLACE_KM;
  return isSame ? 'nameAndPlace' : undefined;
}
