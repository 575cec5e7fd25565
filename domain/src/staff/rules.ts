import { roleLabels } from '../permissions';
import { allow, refuse, type Verdict } from '../verdict';
import type { StaffMember } from './schemas';

/** An invitation that nobody has taken up does not count, since its address may be wrong. */
function canAdminister({ role, active, authSubject }: StaffMember): boolean {
  return role === 'superAdmin' && active && authSubject !== null;
}

export function judgeStaffChange(
  before: StaffMember,
  after: StaffMember,
  others: readonly StaffMember[],
): Verdict {
  return canAdminister(before) && ![after, ...others].some(canAdminister)
    ? refuse('blocked', `${before.displayName} is the last super admin who can sign in`)
    : allow;
}

export function judgeInvitationWithdrawal({ displayName, authSubject }: StaffMember): Verdict {
  return authSubject === null
    ? allow
    : refuse('wrong_state', `${displayName} has already signed in. Disable them instead`);
}

export function invitationText({ email, role }: StaffMember, address: string): string {
  return `You are invited to Delivery Ops as ${roleLabels[role].toLowerCase()}. Open ${address} and sign in with ${email}.`;
}
