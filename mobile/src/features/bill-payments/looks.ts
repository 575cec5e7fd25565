import {
  billCategoryLabels,
  billStatusLabels,
  labelTable,
  type BillCategory,
  type BillStatus,
} from '@delivery-ops/domain';
import type { Look } from '../../components/Icon';
import { markTable } from '../../components/looks';

const categoryMarks = markTable<BillCategory>({
  airtime: { icon: 'call-outline', tone: 'green' },
  data: { icon: 'wifi-outline', tone: 'blue' },
  electricity: { icon: 'flash-outline', tone: 'amber' },
  tv: { icon: 'tv-outline', tone: 'violet' },
  water: { icon: 'water-outline', tone: 'cyan' },
});

export function billCategoryLook(category: BillCategory): Look {
  return { ...categoryMarks[category], label: billCategoryLabels[category] };
}

const statusMarks = markTable<BillStatus>({
  pending: { icon: 'time-outline', tone: 'amber' },
  success: { icon: 'checkmark-circle-outline', tone: 'green' },
  failed: { icon: 'close-circle-outline', tone: 'red' },
  refunded: { icon: 'arrow-undo-outline', tone: 'blue' },
});

export function billStatusLook(status: BillStatus): Look {
  return { ...statusMarks[status], label: billStatusLabels[status] };
}

export const customerRefLabels = labelTable<BillCategory>({
  airtime: 'Phone number',
  data: 'Phone number',
  electricity: 'Meter number',
  tv: 'Smartcard number',
  water: 'Account number',
});
