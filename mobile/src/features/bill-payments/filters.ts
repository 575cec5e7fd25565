import {
  billCategories,
  billCategory,
  billCategoryLabels,
  billStatusLabels,
  businessDay,
  SECOND,
  type BillCategory,
  type BillStatus,
  type RouteInput,
} from '@delivery-ops/domain';
import type { ScreenParams } from '../../types/screens';

/** Time alone makes a bill long pending, and moves an attempt out of the last hour. */
export const billPolling = { refetchInterval: 30 * SECOND };

const statusChoice = (value: BillStatus) => ({ value, label: billStatusLabels[value] });

/** What finance acts on comes first, to be in sight on a narrow phone. */
export const billStatusChoices = [
  { value: undefined, label: 'All' },
  statusChoice('failed'),
  { value: 'attention', label: 'Needs attention' },
  ...(['pending', 'success', 'refunded'] as const).map(statusChoice),
];

export const categoryChoices = [
  { value: undefined, label: 'All categories' },
  ...billCategories.map((value) => ({ value, label: billCategoryLabels[value] })),
];

export type BillParams = NonNullable<ScreenParams['BillPayments']>;
type Filters = BillParams & { category?: BillCategory };
export type BillQuery = RouteInput<'exportBillPayments'>['query'];

/** Drops what a mistyped address holds. */
export function knownBillFilters(params: BillParams): Filters {
  return {
    status: billStatusChoices.find(({ value }) => value === params.status)?.value,
    category: billCategory.safeParse(params.category).data,
    date: businessDay.safeParse(params.date).data,
    billerName: params.billerName || undefined,
    q: params.q,
  };
}

export function billQuery({ status, q, ...others }: Filters): BillQuery {
  const query = { ...others, q: q?.trim() || undefined };
  return status === 'attention' ? { ...query, attention: true } : { ...query, status };
}
