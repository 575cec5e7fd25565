import {
  reviewStatusLabels,
  verticalLabels,
  type ReviewStatus,
  type Store,
} from '@delivery-ops/domain';
import type { Look } from '../../components/Icon';
import { markTable } from '../../components/looks';

const statusMarks = markTable<ReviewStatus>({
  pendingReview: { icon: 'time-outline', tone: 'amber' },
  changesRequested: { icon: 'create-outline', tone: 'violet' },
  active: { icon: 'checkmark-circle-outline', tone: 'green' },
  rejected: { icon: 'close-circle-outline', tone: 'grey' },
  suspended: { icon: 'pause-circle-outline', tone: 'red' },
});

export function reviewStatusLook(status: ReviewStatus): Look {
  return { ...statusMarks[status], label: reviewStatusLabels[status] };
}

export function verticalsOf({ verticals }: Store): string {
  return verticals.map((kind) => verticalLabels[kind]).join(', ') || 'No vertical';
}
