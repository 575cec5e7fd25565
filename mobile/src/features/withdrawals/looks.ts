import {
  withdrawalStatusLabels,
  type OwnerType,
  type WithdrawalStatus,
} from '@delivery-ops/domain';
import type { Look, Mark } from '../../components/Icon';

const statusMarks: Record<WithdrawalStatus, Mark> = {
  pending: { icon: 'time-outline', tone: 'amber' },
  processing: { icon: 'sync-outline', tone: 'blue' },
  paid: { icon: 'checkmark-circle-outline', tone: 'green' },
  failed: { icon: 'alert-circle-outline', tone: 'red' },
  rejected: { icon: 'close-circle-outline', tone: 'grey' },
};

export function withdrawalStatusLook(status: WithdrawalStatus): Look {
  return { ...statusMarks[status], label: withdrawalStatusLabels[status] };
}

export const ownerLooks: Record<OwnerType, Look> = {
  store: { label: 'Store', icon: 'storefront-outline', tone: 'violet' },
  rider: { label: 'Rider', icon: 'bicycle-outline', tone: 'cyan' },
};
