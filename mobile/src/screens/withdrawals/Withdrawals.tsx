import { withdrawalStatuses, withdrawalStatusLabels } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { useList } from '../../api/reads';
import { FilterBar } from '../../components/FilterBar';
import { FilterPills } from '../../components/FilterPills';
import { RecordList } from '../../features/loading/RecordList';
import { WithdrawalCard } from '../../features/withdrawals/WithdrawalCard';
import type { ScreenProps } from '../../types/screens';

const choices = withdrawalStatuses.map((value) => ({
  value,
  label: withdrawalStatusLabels[value],
}));

export function Withdrawals({ route, navigation }: ScreenProps<'Withdrawals'>): ReactElement {
  const status = withdrawalStatuses.find((known) => known === route.params?.status) ?? 'pending';
  const withdrawals = useList('listWithdrawals', { query: { status } });
  return (
    <>
      <FilterBar>
        <FilterPills
          label="Status"
          choices={choices}
          value={status}
          onChange={(chosen) => navigation.setParams({ status: chosen })}
        />
      </FilterBar>
      <RecordList
        list={withdrawals}
        renderRow={(withdrawal) => <WithdrawalCard withdrawal={withdrawal} />}
        empty={{
          icon: 'cash-outline',
          title: `No ${status} withdrawals`,
          message:
            status === 'pending'
              ? 'Requests from stores and riders appear here as they arrive.'
              : 'Choose another status to see the rest.',
        }}
      />
    </>
  );
}
