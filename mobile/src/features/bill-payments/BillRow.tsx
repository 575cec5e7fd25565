import { MAX_BILL_ATTEMPTS, needsAttention, type BillPayment } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { RecordCard, Remark } from '../../components/RecordCard';
import { useNavigator } from '../../services/navigation';
import { useClock } from '../../store/clock';
import { useMoneyFormat } from '../numbers/use-money-format';
import type { RowChoice } from '../selection/use-selection';
import { formatDuration } from '../time/format';
import { useAge } from '../time/hooks';
import { billCategoryLook, billStatusLook } from './looks';

/** How long a bill that needs attention has waited, kept ticking. */
export function useWaitingFor(bill: BillPayment): string | undefined {
  return useClock((now) =>
    bill.waitingSince && needsAttention(bill, now)
      ? formatDuration(bill.waitingSince, now)
      : undefined,
  );
}

export function attemptCount(number: number): string {
  return `Attempt ${number} of ${MAX_BILL_ATTEMPTS}`;
}

interface Props {
  bill: BillPayment;
  choice?: RowChoice;
}

export function BillRow({ bill, choice }: Props): ReactElement {
  const navigator = useNavigator();
  const money = useMoneyFormat();
  const age = useAge(bill.createdAt);
  const waitingFor = useWaitingFor(bill);
  const about = `${bill.billerName} · ${bill.customerName}`;
  return (
    <RecordCard
      mark={
        choice
          ? { icon: choice.chosen ? 'checkbox' : 'square-outline', tone: 'brand' }
          : billCategoryLook(bill.category)
      }
      title={money(bill.amount)}
      subtitle={bill.status === 'failed' && bill.reason ? `${about}\n${bill.reason}` : about}
      status={billStatusLook(bill.status)}
      checked={choice?.chosen}
      onPress={choice?.toggle ?? (() => navigator.navigate('BillPaymentDetail', { id: bill.id }))}
    >
      {bill.hasOpenCase ? (
        <Remark icon="flag-outline" tone="red" text="Open case" />
      ) : (
        <Remark icon="repeat-outline" text={attemptCount(bill.attempts)} />
      )}
      {waitingFor ? (
        <Remark icon="alert-circle-outline" tone="red" text={`Waiting ${waitingFor}`} />
      ) : (
        <Remark icon="time-outline" text={age} />
      )}
    </RecordCard>
  );
}
