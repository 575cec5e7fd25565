import type { ReactElement } from 'react';
import { useList } from '../../api/reads';
import { FilterBar } from '../../components/FilterBar';
import { FilterPills } from '../../components/FilterPills';
import { RecordList } from '../../features/loading/RecordList';
import { CaseRow } from '../../features/payments/CaseRow';
import type { ScreenProps } from '../../types/screens';

const statuses = [
  { value: 'open', label: 'Open' },
  { value: 'closed', label: 'Closed' },
];

const whenEmpty = {
  open: "One opens here when the provider's records disagree with ours.",
  closed: 'A case moves here with its outcome.',
};

export function PaymentCases({ route, navigation }: ScreenProps<'PaymentCases'>): ReactElement {
  const status = route.params?.status === 'closed' ? 'closed' : 'open';
  return (
    <>
      <FilterBar>
        <FilterPills
          label="Status"
          choices={statuses}
          value={status}
          onChange={(chosen) => navigation.setParams({ status: chosen })}
        />
      </FilterBar>
      <RecordList
        list={useList('listPaymentCases', { query: { status } })}
        renderRow={(paymentCase) => <CaseRow paymentCase={paymentCase} />}
        empty={{ icon: 'flag-outline', title: `No ${status} cases`, message: whenEmpty[status] }}
      />
    </>
  );
}
