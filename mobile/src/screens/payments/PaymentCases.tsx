import type { ReactElement } from 'react';
import { useList } from '../../api/reads';
import { RecordList } from '../../features/loading/RecordList';
import { CaseRow } from '../../features/payments/CaseRow';

export function PaymentCases(): ReactElement {
  return (
    <RecordList
      list={useList('listPaymentCases', { query: {} })}
      renderRow={(paymentCase) => <CaseRow paymentCase={paymentCase} />}
      empty={{
        icon: 'flag-outline',
        title: 'No open cases',
        message: "One opens here when the provider's records disagree with ours.",
      }}
    />
  );
}
