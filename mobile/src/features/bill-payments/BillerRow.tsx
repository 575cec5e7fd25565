import type { BillerHealth } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import type { Look } from '../../components/Icon';
import { RecordCard, Remark } from '../../components/RecordCard';
import { useNavigator } from '../../services/navigation';
import { counted, useMoneyFormat } from '../payments/wording';
import { billCategoryLook } from './looks';

const HEALTHY_RATE = 0.9;
const FAILING_RATE = 0.5;

function healthLook(rate: number | null): Look {
  if (rate === null) return { label: 'No results', icon: 'remove-outline', tone: 'grey' };
  const label = `${Math.floor(rate * 100)}% success`;
  if (rate >= HEALTHY_RATE) return { label, icon: 'checkmark-circle-outline', tone: 'green' };
  return { label, icon: 'trending-down-outline', tone: rate < FAILING_RATE ? 'red' : 'amber' };
}

export function BillerRow({ biller }: { biller: BillerHealth }): ReactElement {
  const navigator = useNavigator();
  const money = useMoneyFormat();
  const { billerName, failed, delivered, open, owedCount, owedAmount } = biller;
  const status = owedCount > 0 ? 'failed' : undefined;
  return (
    <RecordCard
      mark={billCategoryLook(biller.category)}
      title={billerName}
      subtitle={`Last hour: ${failed} failed · ${delivered}\u00A0delivered · ${open}\u00A0open`}
      status={healthLook(biller.successRate)}
      onPress={() => navigator.navigate('BillPayments', { billerName, status })}
    >
      {owedCount > 0 && (
        <Remark
          icon="alert-circle-outline"
          tone="red"
          text={`${money(owedAmount)} owed on ${counted(owedCount, 'failed bill')}`}
        />
      )}
    </RecordCard>
  );
}
