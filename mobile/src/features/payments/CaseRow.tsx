import { caseCauseLabels, type PaymentCase } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { RecordCard, Remark } from '../../components/RecordCard';
import { useNavigator } from '../../services/navigation';
import { useMoneyFormat } from '../numbers/use-money-format';
import { useAge } from '../time/hooks';
import { caseLook } from './looks';

export function CaseRow({ paymentCase }: { paymentCase: PaymentCase }): ReactElement {
  const navigator = useNavigator();
  const money = useMoneyFormat();
  const age = useAge(paymentCase.closedAt ?? paymentCase.openedAt);
  const look = caseLook(paymentCase);
  return (
    <RecordCard
      mark={look}
      title={money(paymentCase.amount)}
      subtitle={paymentCase.summary}
      status={look}
      onPress={() => navigator.navigate('PaymentCaseDetail', { id: paymentCase.id })}
    >
      <Remark icon="help-circle-outline" text={caseCauseLabels[paymentCase.cause]} />
      <Remark icon="time-outline" text={age} />
    </RecordCard>
  );
}
