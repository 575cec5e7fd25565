import { exceeds, formatMoney, type Money } from '../money';
import { labelTable } from '../newer-values';
import { can } from '../permissions';
import type { StaffMember } from '../staff/schemas';
import { DAY, shift, type Instant } from '../time';
import { allow, refuse, roleForbids, type Verdict } from '../verdict';
import type { Withdrawal, WithdrawalStatus } from './schemas';

type Approver = Pick<StaffMember, 'role' | 'withdrawalLimit'>;

export const NEEDS_SUPER_ADMIN = 'Needs super admin';

export const withdrawalStatusLabels = labelTable<WithdrawalStatus>({
  pending: 'Pending',
  processing: 'Processing',
  paid: 'Paid',
  failed: 'Failed',
  rejected: 'Rejected',
});

export function isOverLimit(amount: Money, { role, withdrawalLimit }: Approver): boolean {
  return role !== 'superAdmin' && exceeds(amount, withdrawalLimit);
}

export function judgeWithdrawalRejection(
  { status }: Pick<Withdrawal, 'status'>,
  { role }: Approver,
): Verdict {
  if (!can(role, 'withdrawals.manage')) return roleForbids;
  if (status === 'pending') return allow;
  const decision = status === 'rejected' ? 'rejected' : 'approved';
  return refuse('wrong_state', `This withdrawal was already ${decision}`);
}

export function judgeWithdrawalApproval(request: Withdrawal, staff: Approver): Verdict {
  const { amount, availableBalance, currency, ownerName } = request;
  const mayDecide = judgeWithdrawalRejection(request, staff);
  if (!mayDecide.allowed) return mayDecide;
  if (isOverLimit(amount, staff)) return refuse('over_limit', NEEDS_SUPER_ADMIN);
  if (request.ownerHasOpenCase) {
    return refuse('blocked', `Close the open payout case of ${ownerName} first`);
  }
  if (exceeds(amount, availableBalance)) {
    const available = formatMoney(availableBalance, currency);
    return refuse('blocked', `${ownerName} has only ${available} available`);
  }
  return allow;
}

/** A new account just before a withdrawal is how a stolen login is cashed out. */
export function hasNewAccount({ bankChangedAt }: Withdrawal, now: Instant): boolean {
  return bankChangedAt !== null && now < shift(bankChangedAt, 7 * DAY);
}

/** Why a pending withdrawal needs a look of its own, rather than approval among many. */
export function concernsAbout(request: Withdrawal, staff: Approver, now: Instant): string[] {
  if (request.status !== 'pending') return [];
  return [
    isOverLimit(request.amount, staff) && NEEDS_SUPER_ADMIN,
    exceeds(request.amount, request.availableBalance) && 'Over the balance',
    hasNewAccount(request, now) && 'Account replaced',
    request.ownerIsSuspended && 'Owner suspended',
    request.ownerHasOpenCase && 'Open payout case',
  ].filter((concern) => concern !== false);
}
