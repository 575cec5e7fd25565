import { judgeBillAction, judgeTokenSending, type BillPaymentDetail } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { useStaff } from '../../store/session';
import { askToConfirm } from '../actions/action';
import { ActionBar } from '../actions/ActionBar';
import { useToastedSend } from '../actions/use-send';
import { useMoneyFormat } from '../numbers/use-money-format';
import { attemptCount } from './BillRow';
import { RetryWarnings } from './RetryWarnings';

export function BillActions({ bill }: { bill: BillPaymentDetail }): ReactElement {
  const { role } = useStaff();
  const amount = useMoneyFormat()(bill.amount);
  const { send, busy } = useToastedSend();
  const params = { id: bill.id };
  const asSeen = { params, body: { version: bill.version } };
  const nextAttempt = attemptCount(bill.attempts + 1);

  const retry = () =>
    askToConfirm({
      title: `Retry ${amount}?`,
      message: `${nextAttempt} goes to ${bill.billerName} for ${bill.customerRef}.`,
      body: <RetryWarnings bills={[bill]} />,
      label: 'Retry',
      send: async (write) => {
        await write('retryBillPayment', asSeen);
        return `${nextAttempt} sent`;
      },
    });

  const refund = () =>
    askToConfirm({
      title: `Refund ${amount} to ${bill.customerName}?`,
      message: 'The full amount goes to their wallet. The bill cannot be retried afterwards.',
      label: 'Refund',
      send: async (write) => {
        await write('refundBillPayment', asSeen);
        return `${amount} refunded to ${bill.customerName}`;
      },
    });

  const sendToken = () =>
    askToConfirm({
      title: `Send ${bill.customerName} the token again?`,
      message: 'The platform sends the same token. Nothing is paid again.',
      label: 'Send',
      send: async (write) => {
        await write('sendBillToken', { params, body: {} });
        return 'The platform was asked to send the token';
      },
    });

  const check = () =>
    send(async (write) => (await write('checkBillPayment', { params, body: {} })).finding);

  return (
    <ActionBar
      actions={[
        {
          label: 'Retry',
          icon: 'refresh-outline',
          verdict: judgeBillAction('retry', bill, role),
          onPress: retry,
        },
        {
          label: 'Refund to wallet',
          icon: 'wallet-outline',
          verdict: judgeBillAction('refund', bill, role),
          onPress: refund,
        },
        {
          label: 'Send token again',
          icon: 'paper-plane-outline',
          verdict: judgeTokenSending(bill),
          onPress: sendToken,
        },
        { label: 'Check now', icon: 'sync-outline', busy, onPress: check },
      ]}
    />
  );
}
