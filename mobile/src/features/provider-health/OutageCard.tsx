import type { ProviderOutage } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { RecordCard, Remark } from '../../components/RecordCard';
import { useNavigator } from '../../services/navigation';
import { useClock } from '../../store/clock';
import { counted } from '../numbers/counted';
import { useMoneyFormat } from '../numbers/use-money-format';
import { formatDuration } from '../time/format';
import { useMomentFormat } from '../time/hooks';

export function OutageCard({ outage }: { outage: ProviderOutage }): ReactElement {
  const { since, bills, payouts, amount } = outage;
  const navigator = useNavigator();
  const money = useMoneyFormat();
  const formatMoment = useMomentFormat();
  const lasted = useClock((now) => formatDuration(since, now));
  const waiting = [bills > 0 && counted(bills, 'bill'), payouts > 0 && counted(payouts, 'payout')]
    .filter(Boolean)
    .join(' and ');
  return (
    <RecordCard
      mark={{ icon: 'cloud-offline-outline', tone: 'red' }}
      title="Provider not answering"
      subtitle={`Began: ${formatMoment(since)}. What waits is sent when it is back.`}
      status={{ label: lasted, icon: 'time-outline', tone: 'red' }}
      onPress={() => navigator.navigate('BillPayments', { status: 'pending' })}
    >
      {waiting && (
        <Remark
          icon="hourglass-outline"
          tone="red"
          text={`${money(amount)} waiting in ${waiting}`}
        />
      )}
    </RecordCard>
  );
}
