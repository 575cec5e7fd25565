import { caseCauseLabels, caseOutcomeLabels, type PaymentCase } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import type { Look } from '../../components/Icon';
import { RecordCard, Remark } from '../../components/RecordCard';
import { useNavigator } from '../../services/navigation';
import { useAge } from '../time/hooks';
import { useMoneyFormat } from './wording';

export function caseLook({ outcome }: PaymentCase): Look {
  if (!outcome) return { label: 'Open case', icon: 'flag-outline', tone: 'red' };
  const tone = outcome === 'recovered' ? 'green' : 'grey';
  return { label: caseOutcomeLabels[outcome], icon: 'checkmark-outline', tone };
}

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
