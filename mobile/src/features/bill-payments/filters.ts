import {
  billCategories,
  billCategory,
  billCategoryLabels,
  billStatuses,
  billStatusLabels,
  businessDay,
  SECOND,
  type BillCategory,
  type RouteInput,
} from '@delivery-ops/domain';
import type { ScreenParams } from '../../types/screens';

/** Time alone makes a bill long pending, and moves an attempt out of the last hour. */
export const agePolling = { refetchInterval: 30 * SECOND };

export const billStatusChoices = [
  { value: undefined, label: 'All' },
  { value: 'attention', label: 'Needs attention' },
  ...billStatuses.map((value) => ({ value, label: billStatusLabels[value] })),
];

export const categoryChoices = [
  { value: undefined, label: 'All categories' },
  ...billCategories.map((value) => ({ value, label: billCategoryLabels[value] })),
];

type Params = NonNullable<ScreenParams['BillPayments']>;
type Filters = Params & { category?: BillCategory };
export type BillQuery = RouteInput<'exportBillPayments'>['query'];

/** Drops what a mistyped address holds. */
export function knownBillFilters(params: Params): Filters {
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
