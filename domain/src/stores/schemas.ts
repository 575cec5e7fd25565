export const reviewStatuses = [
  'pendingReview',
  'changesRequested',
  'active',
  'rejected',
  'suspended',
] as const;
