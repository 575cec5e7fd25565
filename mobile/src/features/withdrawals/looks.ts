import {
  withdrawalStatusLabels,
  type OwnerType,
  type WithdrawalStatus,
} from '@delivery-ops/domain';
import type { Look } from '../../components/Icon';
import { lookTable, markTable } from '../../components/looks';

const statusMarks = markTable<WithdrawalStatus>({
  pending: { icon: 'time-outline', tone: 'amber' },
  processing: { icon: 'sync-outline', tone: 'blue' },
  paid: { icon: 'checkmark-circle-outline', tone: 'green' },
  failed: { icon: 'alert-circle-outline', tone: 'red' },
  rejected: { icon: 'close-circle-outline', tone: 'grey' },
});

export function withdrawalStatusLook(status: WithdrawalStatus): Look {
  return { ...statusMarks[status], label: withdrawalStatusLabels[status] };
}

export const ownerLooks = lookTable<OwnerType>({
  store: { label: 'Store', icon: 'storefront-outline', tone: 'violet' },
  rider: { label: 'Rider', icon: 'bicycle-outline', tone: 'cyan' },
});
