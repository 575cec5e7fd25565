import { billCategoryLabels, type BillerHealth } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { RecordCard, Remark } from '../../components/RecordCard';
import { useNavigator } from '../../services/navigation';
import { billCategoryLook } from '../bill-payments/looks';
import { counted } from '../numbers/counted';
import { useMoneyFormat } from '../numbers/use-money-format';
import { billerHealthLook, describeAttempts } from './looks';

export function BillerRow({ biller }: { biller: BillerHealth }): ReactElement {
  const navigator = useNavigator();
  const money = useMoneyFormat();
  const { billerName, category, hanging, owedCount, owedAmount, pausedAt } = biller;
  const status = owedCount > 0 ? 'failed' : hanging > 0 ? 'pending' : undefined;
  return (
    <RecordCard
      mark={billCategoryLook(category)}
      title={billerName}
      subtitle={`${billCategoryLabels[category]} · ${describeAttempts(biller)}`}
      status={billerHealthLook(biller)}
      onPress={() => navigator.navigate('BillPayments', { billerName, category, status })}
    >
      {(owedCount > 0 || pausedAt) && (
        <>
          {owedCount > 0 && (
            <Remark
              icon="alert-circle-outline"
              tone="red"
              text={`${money(owedAmount)} owed on ${counted(owedCount, 'failed bill')}`}
            />
          )}
          {pausedAt && <Remark icon="pause-circle-outline" tone="amber" text="Paused" />}
        </>
      )}
    </RecordCard>
  );
}
