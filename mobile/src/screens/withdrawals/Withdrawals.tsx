import {
  judgeWithdrawalApproval,
  withdrawalStatuses,
  withdrawalStatusLabels,
} from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useList, useRead } from '../../api/reads';
import { FilterBar } from '../../components/FilterBar';
import { FilterPills } from '../../components/FilterPills';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { ActionTrigger } from '../../features/actions/ActionBar';
import { RecordList } from '../../features/loading/RecordList';
import { useMoneyFormat } from '../../features/numbers/use-money-format';
import { BulkResults } from '../../features/selection/BulkResults';
import { useSelection } from '../../features/selection/use-selection';
import { WithdrawalRow } from '../../features/withdrawals/WithdrawalRow';
import { WithdrawalSelectionBar } from '../../features/withdrawals/WithdrawalSelectionBar';
import { useStaff } from '../../store/session';
import type { ScreenProps } from '../../types/screens';

const choices = withdrawalStatuses.map((value) => ({
  value,
  label: withdrawalStatusLabels[value],
}));

function PendingTotal(): ReactElement | null {
  const money = useMoneyFormat();
  const { data } = useRead('getPendingWithdrawalTotal', {});
  if (!data) return null;
  return (
    <Text variant="label">{`${data.count.toLocaleString('en')} pending · ${money(data.amount)}`}</Text>
  );
}

export function Withdrawals({ route, navigation }: ScreenProps<'Withdrawals'>): ReactElement {
  const staff = useStaff();
  const status = withdrawalStatuses.find((known) => known === route.params?.status) ?? 'pending';
  const q = route.params?.q || undefined;
  const isPending = status === 'pending';
  const query = { status, q, oldestFirst: isPending };
  const withdrawals = useList('listWithdrawals', { query });
  const selection = useSelection(withdrawals, (one) => judgeWithdrawalApproval(one, staff).allowed);

  if (selection.outcome) {
    const open = (id: string) => navigation.navigate('WithdrawalDetail', { id });
    return <BulkResults {...selection.outcome} onOpen={open} onDone={selection.end} />;
  }

  const header = (
    <View className="-mt-2 min-h-11 flex-row items-center gap-2">
      <View className="flex-1">
        {!q && <PendingTotal />}
        <Text variant="caption">Oldest first</Text>
      </View>
      {!selection.chosen && (
        <ActionTrigger compact kind="soft" label="Select" onPress={() => selection.choose([])} />
      )}
    </View>
  );
  const advice = isPending
    ? 'Requests from stores and riders appear here as they arrive.'
    : 'Choose another status to see the rest.';
  return (
    <>
      <FilterBar>
        <SearchField
          placeholder="Store or rider"
          value={q}
          onSearch={(typed) => navigation.setParams({ q: typed })}
        />
        <FilterPills
          label="Status"
          choices={choices}
          value={status}
          onChange={(chosen) => navigation.setParams({ status: chosen })}
        />
      </FilterBar>
      <RecordList
        list={withdrawals}
        header={isPending && withdrawals.data?.length ? header : undefined}
        renderRow={(one) => <WithdrawalRow withdrawal={one} choice={selection.choiceOf(one)} />}
        empty={{
          icon: 'cash-outline',
          title: q ? `No ${status} withdrawals match` : `No ${status} withdrawals`,
          message: q ? 'Try another name or status.' : advice,
        }}
      />
      <WithdrawalSelectionBar selection={selection} query={query} />
    </>
  );
}
