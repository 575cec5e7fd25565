import {
  formatMoney,
  judgeInvitationWithdrawal,
  roleLabels,
  typedAmount,
  type Role,
  type StaffChange,
  type StaffMember,
} from '@delivery-ops/domain';
import { askToConfirm, type Action, type Confirmation } from '../actions/action';

function askToChange(
  { id, displayName }: StaffMember,
  wording: Omit<Confirmation, 'send'>,
  change: (typed: string) => StaffChange,
): void {
  askToConfirm({
    ...wording,
    send: async (write, typed) => {
      await write('changeStaffMember', { params: { id }, body: change(typed) });
      return `${displayName} updated`;
    },
  });
}

export function askForRole(member: StaffMember, role: Role, ownId: string): void {
  if (role === member.role) return;
  const wording =
    member.id === ownId
      ? {
          title: 'Give up your own role?',
          message: `You become ${roleLabels[role]} at once, and can no longer manage staff. Only another super admin can undo it.`,
          destructive: true,
        }
      : {
          title: 'Change the role?',
          message: `${member.displayName} goes from ${roleLabels[member.role]} to ${roleLabels[role]} at once.`,
        };
  askToChange(member, { ...wording, label: 'Change role' }, () => ({ role }));
}

export function askForLimit(member: StaffMember, currency: string): void {
  askToChange(
    member,
    {
      title: `${member.displayName}'s withdrawal limit`,
      message: `It is ${formatMoney(member.withdrawalLimit, currency)} now. Larger withdrawals need a super admin.`,
      text: {
        label: 'Limit',
        placeholder: '50,000.00',
        whenEmpty: 'Limit required',
        figure: typedAmount(currency),
      },
      label: 'Set limit',
    },
    (withdrawalLimit) => ({ withdrawalLimit }),
  );
}

export function accessAction(member: StaffMember, ownId: string): Action {
  const { active, displayName } = member;
  const label = active ? 'Disable' : 'Enable';
  const signingOut =
    member.id === ownId
      ? 'This is your own account. You are signed out at once, and cannot undo it yourself.'
      : 'They are signed out at once.';
  const message = active ? signingOut : 'They can sign in again.';
  const wording = { title: `${label} ${displayName}?`, message, label, destructive: active };
  return {
    label,
    destructive: active,
    onPress: () => askToChange(member, wording, () => ({ active: !active })),
  };
}

export function signOutAction({ id, displayName }: StaffMember): Action {
  return {
    label: 'Sign out everywhere',
    destructive: true,
    onPress: () =>
      askToConfirm({
        title: `Sign ${displayName} out everywhere?`,
        message: 'Every phone and browser is cut off at once. They can sign in again.',
        label: 'Sign out',
        send: async (write) => {
          await write('signOutEverywhere', { params: { id }, body: {} });
          return `${displayName} signed out`;
        },
      }),
  };
}

export function withdrawAction(member: StaffMember, onWithdrawn: () => void): Action {
  return {
    label: 'Withdraw invitation',
    destructive: true,
    verdict: judgeInvitationWithdrawal(member),
    onPress: () =>
      askToConfirm({
        title: 'Withdraw the invitation?',
        message: `${member.email} leaves the staff list, and cannot sign in.`,
        label: 'Withdraw',
        destructive: true,
        send: async (write) => {
          await write('withdrawInvitation', { params: { id: member.id }, body: {} });
          onWithdrawn();
          return 'Invitation withdrawn';
        },
      }),
  };
}
