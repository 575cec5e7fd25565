import type { Money } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { useRead } from '../../api/reads';
import type { Mark } from '../../components/Icon';
import { Row, RowGroup } from '../../components/RowGroup';
import { useNavigator } from '../../services/navigation';
import { billPolling } from '../bill-payments/filters';
import { LoadPlaceholder, StaleDataNotice } from '../loading/Loaded';
import { counted } from '../numbers/counted';
import { useMoneyFormat } from '../numbers/use-money-format';

interface Task extends Mark {
  waiting?: { count: number; amount: Money };
  label: (count: number) => string;
  /** Follows the amount. */
  remark: string;
  open: () => void;
}

/** What waits for a person. `isCalm` is false while trouble elsewhere forbids an all-clear. */
export function ToDo({ isCalm }: { isCalm: boolean }): ReactElement {
  const { navigate } = useNavigator();
  const money = useMoneyFormat();
  const bills = useRead('getBillAttention', {}, billPolling);
  const withdrawals = useRead('getPendingWithdrawalTotal', {});
  const refunds = useRead('getRefundsDueTotal', {}, billPolling);

  const tasks: Task[] = [
    {
      icon: 'alert-circle-outline',
      tone: 'red',
      waiting: bills.data,
      label: (count) => `Resolve ${counted(count, 'bill')}`,
      remark: 'at stake',
      open: () => navigate('BillPayments', { status: 'attention' }),
    },
    {
      icon: 'flag-outline',
      tone: 'violet',
      waiting: bills.data && { count: bills.data.openCases, amount: bills.data.amountInCases },
      label: (count) => `Close ${counted(count, 'case')}`,
      remark: 'at risk',
      open: () => navigate('PaymentCases'),
    },
    {
      icon: 'wallet-outline',
      tone: 'blue',
      waiting: withdrawals.data,
      label: (count) => `Decide ${counted(count, 'withdrawal')}`,
      remark: 'requested',
      open: () => navigate('Withdrawals'),
    },
    {
      icon: 'return-down-back-outline',
      tone: 'amber',
      waiting: refunds.data,
      label: (count) => `Follow up ${counted(count, 'order refund')}`,
      remark: 'due',
      open: () => navigate('RefundsDue'),
    },
  ];
  const rows = tasks.flatMap(({ waiting, label, remark, open, ...mark }) =>
    waiting?.count ? (
      <Row
        key={remark}
        {...mark}
        label={label(waiting.count)}
        detail={`${money(waiting.amount)} ${remark}`}
        onPress={open}
      />
    ) : (
      []
    ),
  );

  const doubtful = [bills, withdrawals, refunds].find(({ data, error }) => !data || error);
  return (
    <>
      <RowGroup caption="To do">
        {rows}
        {rows.length === 0 && isCalm && !doubtful && (
          <Row icon="checkmark-done-outline" tone="green" label="Nothing needs you now" />
        )}
      </RowGroup>
      {doubtful &&
        (doubtful.data ? <StaleDataNotice read={doubtful} /> : <LoadPlaceholder read={doubtful} />)}
    </>
  );
}
