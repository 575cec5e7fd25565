import {
  formatMoney,
  judgeWithdrawalApproval,
  judgeWithdrawalRejection,
  REASON_REQUIRED,
  type StaffMember,
  type WithdrawalDetail,
} from '@delivery-ops/domain';
import { askToConfirm, type Action } from '../actions/action';
import { OwnerWarnings } from './WithdrawalCards';

export function withdrawalActions(withdrawal: WithdrawalDetail, staff: StaffMember): Action[] {
  const { id, ownerName, accountLast4 } = withdrawal;
  const amount = formatMoney(withdrawal.amount, withdrawal.currency);

  const askToApprove = () =>
    askToConfirm({
      title: `Approve ${amount}?`,
      message: `It is paid to ${ownerName}, account ending ${accountLast4}. This cannot be undone.`,
      body: <OwnerWarnings withdrawal={withdrawal} />,
      label: 'Approve',
      send: async (write) => {
        await write('approveWithdrawal', { params: { id }, body: {} });
        return `Approved ${amount} for ${ownerName}`;
      },
    });

  const askToReject = () =>
    askToConfirm({
      title: `Reject ${amount}?`,
      about: id,
      message: `The balance of ${ownerName} stays as it is.`,
      text: { label: 'Reason', placeholder: 'Why is it rejected?', whenEmpty: REASON_REQUIRED },
      label: 'Reject',
      destructive: true,
      send: async (write, reason) => {
        await write('rejectWithdrawal', { params: { id }, body: { reason } });
        return 'Withdrawal rejected';
      },
    });

  return [
    {
      label: 'Approve',
      icon: 'checkmark',
      verdict: judgeWithdrawalApproval(withdrawal, staff),
      onPress: askToApprove,
    },
    {
      label: 'Reject',
      destructive: true,
      verdict: judgeWithdrawalRejection(withdrawal, staff),
      onPress: askToReject,
    },
  ];
}
